import type {Layout} from './layout.ts';

export const EUROPEAN_INVOICES: Layout[] = [
  {
    name: 'German business letter with a cash discount',
    summary: 'Holzwerk Brandt GmbH | 2025-03-10 | EUR | 1290.00 | 245.10 | 1535.10',
    fields: {
      invoiceNumber: 'RE-2025-0113',
      dueDate: '2025-04-09',
      vendorTaxId: 'DE136695976',
      paymentIban: 'DE89370400440532013000',
      paymentReference: 'RE-2025-0113',
    },
    itemAmounts: '1050.00 240.00',
    text: `
      Holzwerk Brandt GmbH · Am Sägewerk 4 · 79098 Freiburg

      Beispiel Kunde AG                      Rechnungs-Nr.:    RE-2025-0113
      Hauptstraße 1                          Kunden-Nr.:       10044
      10115 Berlin                           Rechnungsdatum:   10.03.2025
                                             Lieferdatum:      06.03.2025
      Rechnung
      Sehr geehrte Damen und Herren, wir berechnen Ihnen gemäß Angebot vom 12.02.2025:
      Pos.  Bezeichnung         Menge     Einzelpreis     Gesamtpreis
      1     Regal Eiche         3 Stk.       350,00 €      1.050,00 €
      2     Montage             4 Std.        60,00 €        240,00 €
                                Summe netto                1.290,00 €
                                zzgl. 19 % USt.              245,10 €
                                Rechnungsbetrag            1.535,10 €
      Zahlbar innerhalb von 10 Tagen mit 2 % Skonto (1.504,40 €) oder 30 Tagen netto.
      Bitte geben Sie als Verwendungszweck die Rechnungsnummer an.
      Holzwerk Brandt GmbH      Sparkasse Freiburg                   USt-IdNr.: DE136695976
      Am Sägewerk 4             IBAN DE89 3704 0044 0532 0130 00     Amtsgericht Freiburg HRB 1234`,
  },
  {
    name: 'German hotel with a payment',
    summary: 'Hotel Seeblick | 2025-09-18 | EUR | 231.96 | 20.04 | 252.00',
    text: `
      Hotel Seeblick
      Uferweg 2, 88131 Lindau

      Beispiel Kunde AG
      Hauptstraße 1
      10115 Berlin

      Rechnung Nr. 77812                         Datum: 18.09.2025
      Anreise: 16.09.2025    Abreise: 18.09.2025
      Anzahl   Leistung            MwSt     Einzelpreis    Betrag
      2        Übernachtung         7%         108,00      216,00
      2        Frühstück           19%          18,00       36,00
                                   Gesamt                  252,00
                                   Mastercard             -252,00
                                   Offener Betrag            0,00
      MwSt-Satz      Netto      MwSt      Brutto
      7%            201,71     14,29      216,00
      19%            30,25      5,75       36,00
      www.hotel-seeblick.example`,
  },
  {
    name: 'Swiss invoice with a payment part',
    summary: 'Bergwerk Informatik AG | 2025-05-06 | CHF | 2400.00 | 194.40 | 2594.40',
    fields: {
      paymentIban: 'CH4431999123000889012',
      paymentReference: '210000000003139471430009017',
      dueDate: '2025-06-05',
    },
    text: `
      Bergwerk Informatik AG
      Seestrasse 10
      8002 Zürich
                                          Beispiel Kunde GmbH
                                          Marktgasse 28
                                          9400 Rorschach
      Rechnung Nr. 2025-88                Zürich, 6. Mai 2025
      Beschreibung         Menge      Preis        Total
      Support               16       150.00     2'400.00
      MWST 8.1%                                   194.40
      Total CHF                                 2'594.40
      Zahlbar innert 30 Tagen
      Konto / Zahlbar an
      CH44 3199 9123 0008 8901 2
      Bergwerk Informatik AG
      Referenz
      21 00000 00003 13947 14300 09017
      Währung     Betrag
      CHF         2 594.40`,
  },
  {
    name: 'French invoice with a discount',
    summary: 'Atelier Lumière SARL | 2025-02-04 | EUR | 1800.00 | 360.00 | 2160.00',
    fields: {
      invoiceNumber: 'F2025-017',
      dueDate: '2025-03-06',
      vendorTaxId: 'FR40303265045',
      paymentIban: 'FR1420041010050500013M02606',
    },
    itemAmounts: '2000.00 -200.00',
    text: `
      Atelier Lumière SARL                       FACTURE N° F2025-017
      12 rue des Arts                            Date : 04/02/2025
      44000 Nantes
                                                 Client :
                                                 Exemple Client SAS
                                                 3 avenue Foch, 75016 Paris
                                                 N° TVA : FR83404833048

      Désignation             Qté     PU HT        Total HT
      Reportage photo          2    1 000,00 €    2 000,00 €
                              Sous-total          2 000,00 €
                              Remise 10 %          -200,00 €
                              Total HT            1 800,00 €
                              TVA 20 %              360,00 €
                              Total TTC           2 160,00 €
                              Acompte versé         500,00 €
                              Net à payer         1 660,00 €
      Conditions de paiement : 30 jours
      Indemnité forfaitaire pour frais de recouvrement : 40 €
      IBAN : FR14 2004 1010 0505 0001 3M02 606 - BIC : PSSTFRPP
      SARL au capital de 10 000 € - SIRET 303 265 045 00014 - TVA FR40303265045`,
  },
  {
    name: 'French telephone bill paid by direct debit',
    summary: 'Télénord SAS | 2025-07-03 | EUR | 33.32 | 6.67 | 39.99',
    fields: {invoiceNumber: '2507-889123', dueDate: '2025-07-15', paymentIban: null},
    text: `
      Télénord                                    Exemple Client
      Votre facture du 3 juillet 2025             3 avenue Foch
      N° de facture : 2507-889123                 75016 Paris
      Période du 01/06/2025 au 30/06/2025
      Forfait fibre                               33,32
      Montant HT                                  33,32 €
      TVA 20 %                                     6,67 €
      Montant TTC                                 39,99 €
      La somme de 39,99 € sera prélevée le 15/07/2025
      sur votre compte FR14 2004 1010 0505 0001 3M02 606
      Télénord SAS - 1 quai du Port - 59000 Lille - RCS Lille 123 456 789`,
  },
  {
    name: 'Spanish invoice with totals in columns',
    summary: 'Suministros Levante S.L. | 2025-04-02 | EUR | 820.00 | 172.20 | 992.20',
    fields: {
      invoiceNumber: 'A-2025/145',
      dueDate: '2025-05-02',
      vendorTaxId: 'B12345674',
      paymentIban: 'ES9121000418450200051332',
    },
    itemAmounts: '700.00 120.00',
    text: `
      Suministros Levante S.L.                  Cliente:
      Avda. del Puerto 88                       Ejemplo Comprador S.A.
      46023 Valencia                            Calle Sol 4, 28013 Madrid
      CIF: B12345674                            NIF: A87654321

      Nº Factura        Fecha           Vencimiento
      A-2025/145        02/04/2025      02/05/2025

      Concepto              Cantidad     Precio      Importe
      Mesa de oficina           2        350,00       700,00
      Lámpara                   3         40,00       120,00

      Base imponible     % IVA     Cuota IVA     Total factura
      820,00             21        172,20        992,20 €
      Forma de pago: transferencia ES91 2100 0418 4502 0005 1332`,
  },
  {
    name: 'Italian invoice',
    summary: 'Officina Verdi S.r.l. | 2025-06-11 | EUR | 1500.00 | 330.00 | 1830.00',
    fields: {
      invoiceNumber: '58/2025',
      dueDate: '2025-07-11',
      vendorTaxId: '01234567897',
      paymentIban: 'IT60X0542811101000000123456',
    },
    text: `
      Officina Verdi S.r.l.
      Via Garibaldi 9 - 20121 Milano
      P.IVA 01234567897
                                            Spett.le
                                            Esempio Cliente S.p.A.
                                            Corso Italia 2, 00198 Roma
                                            P.IVA 09876543217

      Fattura n. 58/2025 del 11/06/2025
      Descrizione            Q.tà     Prezzo      IVA     Importo
      Manutenzione impianto    1    1.500,00      22%    1.500,00
                                     Imponibile        € 1.500,00
                                     IVA 22%             € 330,00
                                     Totale fattura    € 1.830,00
      Scadenza: 11/07/2025
      IBAN IT60 X054 2811 1010 0000 0123 456`,
  },
  {
    name: 'Dutch invoice with two rates',
    summary: 'Drukkerij Van Dam B.V. | 2025-08-05 | EUR | 350.00 | 61.50 | 411.50',
    fields: {
      invoiceNumber: '20250871',
      dueDate: '2025-08-19',
      vendorTaxId: 'NL123456789B01',
      paymentIban: 'NL91ABNA0417164300',
      paymentReference: '20250871',
    },
    itemAmounts: '250.00 100.00',
    text: `
                                             Drukkerij Van Dam B.V.
                                             Havenweg 14
      Voorbeeld Klant B.V.                   3011 AA Rotterdam
      T.a.v. de administratie                KvK 12345678
      Dorpsstraat 1                          BTW NL123456789B01
      1011 AB Amsterdam                      IBAN NL91 ABNA 0417 1643 00

      Factuur
      Factuurnummer: 20250871        Factuurdatum: 5 augustus 2025
      Aantal   Omschrijving        Prijs      Btw      Totaal
      500      Flyers             € 0,50      21%    € 250,00
      10       Boeken            € 10,00       9%    € 100,00
                           Totaal excl. btw          € 350,00
                           Btw 21% over € 250,00      € 52,50
                           Btw 9% over € 100,00        € 9,00
                           Totaal incl. btw          € 411,50
      Gelieve binnen 14 dagen te betalen onder vermelding van factuurnummer 20250871.`,
  },
  {
    name: 'German credit note with negative amounts',
    summary: 'Holzwerk Brandt GmbH | 2025-03-20 | EUR | -350.00 | -66.50 | -416.50',
    fields: {invoiceNumber: 'GS-0009'},
    itemAmounts: '-350.00',
    text: `
      Holzwerk Brandt GmbH · Am Sägewerk 4 · 79098 Freiburg
      Beispiel Kunde AG
      Hauptstraße 1
      10115 Berlin
      Gutschrift Nr. GS-0009                    Datum: 20.03.2025
      zur Rechnung RE-2025-0113 vom 10.03.2025
      Pos.  Bezeichnung      Menge    Einzelpreis    Gesamtpreis
      1     Regal Eiche       -1         350,00 €      -350,00 €
                             Nettobetrag               -350,00 €
                             19 % MwSt.                 -66,50 €
                             Gesamtbetrag              -416,50 €`,
  },
];
