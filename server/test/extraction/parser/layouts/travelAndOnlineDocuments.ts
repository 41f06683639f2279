import type {Layout} from './layout.ts';

export const TRAVEL_AND_ONLINE_DOCUMENTS: Layout[] = [
  {
    name: 'rail ticket with a fare table',
    summary: 'Nordbahn Fernverkehr AG | 2025-02-10 | EUR | 74.67 | 5.23 | 79.90',
    text: `
      Online-Ticket
      ICE Fahrkarte
      Gültigkeit: 14.02.2025
      Hinfahrt: Hamburg - Köln, 2. Klasse
      Zahlungspositionen und Preis
      Positionen         Preis      MwSt (D) 19%     MwSt (D) 7%
      ICE Fahrkarte      60,00€                      3,93€
      Zuschlag           19,90€                      1,30€
      Summe              79,90€                      5,23€
      Kreditkartenzahlung
      Betrag 79,90€      Datum 10.02.2025
      Nordbahn Fernverkehr AG, Bahnhofplatz 1, 20099 Hamburg, USt-IdNr. DE136695976`,
  },
  {
    name: 'shop order confirmation printed from a browser',
    summary: 'Parcelhouse | 2025-03-02 | USD | 32.98 | 2.16 | 35.14',
    text: `
      Parcelhouse
      Final Details for Order #112-5550123-7766554
      Order Placed: March 2, 2025
      Order Total: $35.14
      Shipped on March 4, 2025
      Items Ordered                                   Price
      1 of: Desk lamp                                $26.99
      Shipping Address:
      Demo Owner
      1 EXAMPLE ST
      AUSTIN, TX 78701

      Payment information
                           Item(s) Subtotal:         $26.99
                           Shipping & Handling:       $5.99
                           Total before tax:         $32.98
                           Estimated tax to be collected:  $2.16
                           Grand Total:              $35.14
      © 1996-2025, Parcelhouse, Inc. or its affiliates`,
  },
  {
    name: 'sample invoice with several address blocks and an unpaid balance',
    summary: 'FABRIK LTD. | 2025-11-15 | USD | 100.00 | 10.00 | 110.00',
    fields: {invoiceNumber: 'INV-100', dueDate: '2025-12-15'},
    text: `
      FABRIK LTD.                                            INVOICE

      Fabrik Headquarters                           INVOICE: INV-100
      123 456th St                                  DATE: 11/15/2025
      New York, NY, 10001                           DUE DATE: 12/15/2025
                                                    CUSTOMER NAME: EXAMPLE CORPORATION
      Example Corp                                  CUSTOMER ID: CID-12345
      123 Other St,
      Redmond WA, 98052

      DATE         ITEM CODE    DESCRIPTION     QTY    PRICE     TAX      AMOUNT
      11/4/2025    A123         Consulting        2    $30.00    $6.00    $60.00
      11/5/2025    B456         Document fee      4    $10.00    $4.00    $40.00
                                           SUBTOTAL                      $100.00
                                           SALES TAX                      $10.00
                                           TOTAL                         $110.00
                                           PREVIOUS UNPAID BALANCE       $500.00
                                           AMOUNT DUE                    $610.00`,
  },
  {
    name: 'British hotel bill with a VAT analysis',
    summary: 'The Kingsgate Hotel | 2025-04-03 | GBP | 125.00 | 25.00 | 150.00',
    text: `
      The Kingsgate Hotel
      1 Castle Street, Edinburgh EH2 3AH
      Tel: 0131 555 0100

      Mr Demo Owner                    INVOICE
      1 Station Road                   Invoice No:   551207
      Leeds                            Arrival:      02/04/25
                                       Departure:    03/04/25
                                       Date:         03/04/25
      Date       Description              Debit GBP     Credit GBP
      02/04/25   Accommodation             132.00
      03/04/25   Breakfast                  18.00
      03/04/25   Mastercard                                150.00
                           Total           150.00          150.00
                           Balance Due       0.00
      VAT Rate     Net       VAT      Gross
      20%        125.00     25.00    150.00`,
  },
  {
    name: 'mobile phone bill',
    summary: 'Skylink Mobile Ltd | 2025-06-09 | GBP | 35.00 | 7.00 | 42.00',
    fields: {dueDate: '2025-06-23'},
    text: `
      Skylink                                   Account number 88120034
                                                Bill number    0091
      Example Buyer Ltd                         Bill date      9 June 2025
      1 Station Road
      Leeds LS1 4AP
      Hello, here's your bill
      Your last bill                 £39.60
      You paid                      -£39.60
      Plan charges                   £30.00
      Calls outside your plan         £5.00
      Total before VAT               £35.00
      VAT at 20%                      £7.00
      Total for this bill            £42.00
      We'll take this by Direct Debit on or after 23 June 2025
      Skylink Mobile Ltd, 2 Mast Way, Reading RG1 1AA. VAT no. GB123456789. skylink.co.uk`,
  },
  {
    name: 'food delivery receipt',
    summary: 'Dashbite | 2025-05-16 | USD | 29.49 | 1.86 | 31.35',
    text: `
      Dashbite
      May 16, 2025
      Thanks for your order, Demo
      Paid with Visa ending in 4242
      Total: $31.35
      1x Pad See Ew                 $15.00
      1x Spring rolls                $6.00
      Subtotal                      $21.00
      Taxes                          $1.86
      Delivery Fee                   $1.99
      Service Fee                    $3.50
      Tip                            $3.00
      Total Charged                 $31.35
      Dashbite, 303 2nd Street, San Francisco, CA 94107`,
  },
  {
    name: 'invoice in dollars from a European seller',
    summary: 'Vektor Software OÜ | 2025-04-08 | USD | 300.00 | 0.00 | 300.00',
    text: `
      Vektor Software OÜ                    Invoice no. 2025-77
      Narva mnt 5, Tallinn, Estonia         Date 08.04.2025
      VAT EE101234567
      Description                  Qty      Price        Sum
      Annual licence                 1     300.00     300.00
                                   Subtotal           300.00
                                   VAT 0%               0.00
                                   Total (USD)        300.00
      Exchange rate 1 EUR = 1.0950 USD. Total in EUR 273.97`,
  },
  {
    name: 'French invoice with its totals in a row',
    summary: 'Imprimerie Centrale | 2025-09-30 | EUR | 1250.00 | 250.00 | 1500.00',
    fields: {invoiceNumber: 'FC00912', dueDate: '2025-10-30'},
    text: `
      Imprimerie Centrale
      5 rue Gutenberg                           EXEMPLE CLIENT SAS
      21000 Dijon                               3 avenue Foch
      Tél. 03 80 55 01 00                       75016 PARIS

      Facture
      Numéro        Date          Code client     Échéance
      FC00912       30/09/2025    CL0042          30/10/2025
      Référence   Désignation        Quantité    P.U. HT    Montant HT
      BR16        Brochure 16 pages   1 000       1,25       1 250,00
      Total HT      Total TVA     Total TTC     Acompte     Net à payer
      1 250,00      250,00        1 500,00      0,00        1 500,00 €`,
  },
  {
    name: 'Dutch web shop invoice with inclusive prices and shipping',
    summary: 'Fietsplein B.V. | 2025-07-01 | EUR | 45.41 | 9.54 | 54.95',
    itemAmounts: '41.32 4.09',
    text: `
      Fietsplein B.V.
      Postbus 12, 5600 AA Eindhoven
      www.fietsplein.nl
      Factuur 700123
      Datum: 01-07-2025
      Omschrijving            Aantal     Prijs      Totaal
      Fietsslot                  1     € 50,00     € 50,00
      Subtotaal                                    € 50,00
      Verzendkosten                                 € 4,95
      Totaal                                       € 54,95
      Waarvan 21% btw                               € 9,54`,
  },
  {
    name: 'Spanish electricity bill',
    summary: 'Luzviva Energía S.A.U. | 2025-03-12 | EUR | 62.00 | 13.02 | 75.02',
    fields: {dueDate: '2025-03-19'},
    text: `
      Luzviva Energía S.A.U.                 DATOS DE LA FACTURA
      CIF A87654321                          Nº factura: PM2503N0412
      C/ Ribera 60, 28042 Madrid             Fecha emisión factura: 12/03/2025
                                             Periodo de facturación: del 05/02/2025 al 07/03/2025
                                             Fecha de cargo: 19 de marzo de 2025
      RESUMEN DE LA FACTURA
      Potencia                     14,00 €
      Energía                      44,00 €
      Impuesto electricidad         3,00 €
      Alquiler contador             1,00 €
      IVA 21% s/62,00              13,02 €
      TOTAL IMPORTE FACTURA        75,02 €`,
  },
];
