import type {Layout} from './layout.ts';

export const IRREGULAR_INVOICES: Layout[] = [
  {
    name: 'invoice with a picture as letterhead and an unlabelled buyer',
    summary: 'Nordlicht Medien GmbH | 2025-01-15 | EUR | 500.00 | 95.00 | 595.00',
    fields: {invoiceNumber: '2025-004', vendorTaxId: 'DE136695976'},
    text: `
      Beispiel Kunde AG
      Hauptstraße 1
      10115 Berlin
                                                    Hamburg, 15.01.2025
      Rechnung 2025-004
      Pos  Leistung                     Menge    Preis       Gesamt
      1    Webhosting 01.01.2025 - 31.12.2025   1   500,00   500,00
                                        Zwischensumme      500,00 €
                                        Umsatzsteuer 19%    95,00 €
                                        Gesamt             595,00 €

      Nordlicht Medien GmbH     Tel. 040 5550123       USt-ID DE136695976
      Elbchaussee 5             Fax 040 5550124        HRB 4411
      22765 Hamburg`,
  },
  {
    name: 'marketplace invoice with the seller beside the buyer',
    summary: 'Riverbend Trading S.à r.l. | 2025-11-06 | GBP | 20.82 | 4.16 | 24.98',
    fields: {invoiceNumber: 'GB51X2ABEI', vendorTaxId: 'GB727255821'},
    text: `
      Invoice                            Paid
                                         Payment reference ID 3HxT9q
                                         Sold by Riverbend Trading S.à r.l.
      DEMO OWNER                         VAT # GB727255821
      1 STATION ROAD
      LEEDS, LS1 4AP                     Invoice date / Delivery date   06.11.2025
      GB                                 Invoice #                      GB51X2ABEI
                                         Total payable                  £24.98
      Order information
      Order date       04.11.2025
      Order #          203-1234567-7654321
      Description       Qty   Unit price    VAT rate   Unit price    Item subtotal
                              (excl. VAT)              (incl. VAT)   (incl. VAT)
      USB-C cable         2      £10.41        20%        £12.49          £24.98
      Shipping Charges            £0.00                    £0.00           £0.00
                                         Invoice total                    £24.98
                              VAT rate    Item subtotal (excl. VAT)   VAT subtotal
                              20%                    £20.82                £4.16
                              Total                  £20.82                £4.16`,
  },
  {
    name: 'cloud invoice with a summary above its details',
    summary: 'Stratus Cloud EMEA Limited | 2025-05-31 | EUR | 69.00 | 0.00 | 69.00',
    fields: {invoiceNumber: '5261880042', vendorTaxId: 'IE6388047V'},
    text: `
                                               Stratus Cloud EMEA Limited
      Invoice                                  70 Quay Street
      Invoice number: 5261880042               Dublin 2, Ireland
                                               VAT number: IE 6388047V
      Bill to
      Beispiel Kunde AG
      10115 Berlin, Germany
      VAT number: DE136695976

      Details                                  Workspace
      Invoice number ........ 5261880042       Total in EUR             €69.00
      Invoice date .......... May 31, 2025     Summary for May 1, 2025 - May 31, 2025
      Billing ID ............ 1234-5678-9012   Subtotal in EUR          €69.00
                                               VAT (0%)                  €0.00
                                               Total in EUR             €69.00
      Services subject to the reverse charge.`,
  },
  {
    name: 'payment receipt with a discount and a converted tax amount',
    summary: 'Quillbase Inc | 2025-02-11 | USD | 80.00 | 16.00 | 96.00',
    fields: {invoiceNumber: 'AB12CD34-0003'},
    text: `
      Receipt
      Invoice number    AB12CD34-0003
      Receipt number    2291-4410
      Date paid         February 11, 2025
      Payment method    Visa - 4242

      Quillbase Inc                       Bill to
      2261 Market Street                  Example Buyer Ltd
      San Francisco, CA 94114             Leeds LS1 4AP
      support@quillbase.example           United Kingdom

      $96.00 paid on February 11, 2025
      Description                Qty    Unit price    Tax     Amount
      Pro plan                     1       $100.00    20%    $100.00
                                 Subtotal                    $100.00
                                 Launch offer (20% off)      -$20.00
                                 Total excluding tax          $80.00
                                 VAT (20% on $80.00)          $16.00
                                                            (£12.90)
                                 Total                        $96.00
                                 Amount paid                  $96.00`,
  },
  {
    name: 'airline receipt',
    summary: 'Aerolinea Azul S.A. | 2025-03-18 | EUR | - | - | 187.43',
    text: `
      Aerolinea Azul S.A.                         Electronic ticket receipt
      Calle Aeropuerto 1, 28042 Madrid            Booking reference: X7K2PQ
      Tel. +34 915 550 100                        Issue date: 18MAR2025
      Passenger: DEMO/OWNER
      From         To           Flight     Departure
      MADRID       LONDON       AZ3170     02APR2025 09:15
      LONDON       MADRID       AZ3177     05APR2025 19:40
      Fare                         EUR 132.00
      Carrier surcharge            EUR 55.43
      Total amount                 EUR 187.43`,
  },
  {
    name: 'Indian tax invoice',
    summary: 'Kaveri Electronics Pvt Ltd | 2025-04-12 | INR | 125000.00 | 22500.00 | 147500.00',
    fields: {invoiceNumber: 'KE/25-26/0042', vendorTaxId: '29ABCDE1234F1Z5'},
    text: `
                               TAX INVOICE
      Kaveri Electronics Pvt Ltd            Invoice No.        Dated
      8 Residency Road, Bengaluru           KE/25-26/0042      12-Apr-25
      GSTIN/UIN: 29ABCDE1234F1Z5

      Buyer (Bill to)
      Example Buyer Pvt Ltd
      GSTIN/UIN: 27PQRSX6789K1Z2

      Sl  Description of Goods   HSN/SAC   Quantity    Rate          Amount
      1   Laptop                 8471      2 Nos       62,500.00     1,25,000.00
                       CGST                                            11,250.00
                       SGST                                            11,250.00
                       Total               2 Nos                   ₹ 1,47,500.00
      HSN/SAC   Taxable Value   Rate   Amount      Rate   Amount      Total Tax
      8471      1,25,000.00     9%     11,250.00   9%     11,250.00   22,500.00`,
  },
  {
    name: 'German utility bill with instalments',
    summary: 'Stadtwerke Talheim GmbH | 2025-01-22 | EUR | 1000.00 | 190.00 | 1190.00',
    fields: {dueDate: '2025-02-07', paymentIban: null},
    text: `
      Stadtwerke Talheim GmbH, Werkstraße 2, 74388 Talheim
      Herrn
      Demo Owner                        Vertragskonto     20044411
      Hauptstraße 1                     Rechnungsnummer   880012345
      74388 Talheim                     Datum             22. Januar 2025

      Ihre Jahresabrechnung Strom vom 01.01.2024 bis 31.12.2024
                              Verbrauch       Netto       USt        Brutto
      Strom                   3.200 kWh    1.000,00    190,00      1.190,00 €
      Rechnungsbetrag                                              1.190,00 €
      abzüglich geleistete Zahlungen                              -1.080,00 €
      Zu zahlender Betrag                                            110,00 €
      Der Betrag ist am 07.02.2025 fällig und wird von Ihrem Konto
      DE89 3704 0044 0532 0130 00 abgebucht.
      Ihr neuer monatlicher Abschlag beträgt 99,00 €.`,
  },
  {
    name: 'German small business without VAT',
    summary: 'Demo Fotografie | 2025-06-03 | EUR | - | - | 450.00',
    fields: {vendorTaxId: '12/345/67890'},
    text: `
      Demo Fotografie | Gartenweg 3 | 04109 Leipzig

      Beispiel Kunde AG
      Hauptstraße 1
      10115 Berlin
      Rechnungsnummer     Kundennummer     Rechnungsdatum
      2025-31             1007             03.06.2025
      Beschreibung                                  Betrag
      Portraitserie                               450,00 €
      Gesamtbetrag                                450,00 €
      Gemäß § 19 UStG wird keine Umsatzsteuer berechnet.
      Steuernummer: 12/345/67890`,
  },
  {
    name: 'Spanish professional with income tax withheld',
    summary: 'Estudio Demo | 2025-10-01 | EUR | 850.00 | 210.00 | 1060.00',
    text: `
      Estudio Demo                                 FACTURA
      Calle Luna 7, 46001 Valencia                 Número: 2025-19
      NIF: 12345678Z                               Fecha: 1 de octubre de 2025

      Facturar a:
      Ejemplo Comprador S.A.
      Calle Sol 4, 28013 Madrid

      Concepto                                     Importe
      Diseño de catálogo                        1.000,00 €
                            Base imponible      1.000,00 €
                            IVA 21%               210,00 €
                            IRPF -15%            -150,00 €
                            TOTAL               1.060,00 €`,
  },
  {
    name: 'Belgian invoice with a structured communication',
    summary: 'Garage Peeters BV | 2025-03-07 | EUR | 240.00 | 50.40 | 290.40',
    fields: {
      vendorTaxId: 'BE0123456749',
      paymentReference: '+++090/9337/55493+++',
      dueDate: '2025-04-06',
    },
    text: `
      Garage Peeters BV
      Stationsstraat 12, 9000 Gent
      BTW BE 0123.456.749
                                          Voorbeeld Klant NV
                                          Markt 1, 8000 Brugge
      FACTUUR      Datum         Vervaldag      Uw BTW-nummer
      250112       07/03/2025    06/04/2025     BE 0987.654.394
      Omschrijving                    Aantal     Prijs      Bedrag
      Onderhoud                            1    240,00      240,00
      Maatstaf      BTW %      BTW        Te betalen
      240,00        21         50,40      290,40 EUR
      Mededeling: +++090/9337/55493+++`,
  },
  {
    name: 'Italian professional with a pension contribution and stamp duty',
    summary: 'Studio Tecnico Demo | 2025-02-28 | EUR | 1040.00 | 228.80 | 1268.80',
    text: `
      Studio Tecnico Demo
      Via Dante 4, 40121 Bologna
      Partita IVA 01234567897
      Destinatario
      Esempio Cliente S.p.A.
      Corso Italia 2, 00198 Roma

      Tipo documento     Numero     Data
      Fattura            12         28/02/2025
      Descrizione                             Importo
      Consulenza tecnica                     1.000,00
      Cassa previdenza 4%                       40,00
      Totale imponibile                      1.040,00
      IVA 22%                                  228,80
      Totale documento                       1.268,80
      Ritenuta d'acconto 20%                  -200,00
      Netto a pagare                         1.068,80`,
  },
  {
    name: 'American invoice with headings above its values',
    summary: 'Summit Legal LLP | 2025-12-04 | USD | - | - | 2250.00',
    fields: {invoiceNumber: '3391', dueDate: '2026-01-03'},
    text: `
      Summit Legal LLP
      400 Pike St, Seattle, WA 98101
      (206) 555-0190

      Billed To             Date of Issue     Invoice Number     Amount Due (USD)
      Example Buyer LLC     12/04/2025        3391               $2,250.00
      9 Aspen Way
      Boulder, CO 80301     Due Date
                            01/03/2026

      Date         Description             Hours     Rate       Line Total
      11/03/2025   Contract review          3.00    $450.00      $1,350.00
      11/12/2025   Client call              2.00    $450.00        $900.00
                                           Total                 $2,250.00
                                           Amount Paid               $0.00
                                           Amount Due (USD)      $2,250.00`,
  },
  {
    name: 'car rental agreement',
    summary: 'Velocity Car Rental | 2025-07-21 | USD | 150.00 | 15.00 | 165.00',
    text: `
      Velocity Car Rental                    Rental Agreement # 55102931
      1 Airport Blvd, Orlando, FL 32827      Return date: 07/21/2025 10:15
      www.velocitycarrental.example          Pickup date: 07/18/2025 09:40
      Time 3 days @ 45.00                     135.00
      Concession recovery fee                  15.00
      Subtotal                                150.00
      Sales tax 10.00%                         15.00
      Total charges                      USD  165.00
      Charged to Visa 4242                   -165.00
      Amount due                         USD    0.00`,
  },
];
