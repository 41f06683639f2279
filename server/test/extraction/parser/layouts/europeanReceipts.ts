import type {Layout} from './layout.ts';

export const EUROPEAN_RECEIPTS: Layout[] = [
  {
    name: 'German supermarket with two rates and a bottle deposit',
    summary: 'Frischmarkt Nord GmbH | 2025-03-04 | EUR | 7.65 | 1.05 | 8.70',
    itemAmounts: '2.32 1.11 4.01 0.21',
    text: `
      Frischmarkt Nord GmbH
      Hafenstraße 12
      24103 Kiel
      UID Nr.: DE136695976
                                EUR
      VOLLMILCH                2,48 B
        2 Stk x 1,24
      BANANEN                  1,19 B
      SPUELMITTEL              4,78 A
      PFAND 0,25               0,25 A
      SUMME          EUR       8,70
      Geg. BAR       EUR      10,00
      Rückgeld BAR   EUR       1,30
      Steuer %     Netto   Steuer   Brutto
      A= 19,0%      4,22     0,81     5,03
      B=  7,0%      3,43     0,24     3,67
      Gesamtbetrag  7,65     1,05     8,70
      04.03.2025  18:21   Bon-Nr.:4471`,
  },
  {
    name: 'German petrol station',
    summary: 'Tankstelle am Ring | 2025-10-11 | EUR | 59.31 | 11.27 | 70.58',
    text: `
      Tankstelle am Ring
      Kölner Str. 200
      41464 Neuss
      Beleg-Nr. 3321/002/00001  11.10.25 06:55
      *Super E10          70,58 EUR A*
      *Zp 04   40,82 l   1,729 EUR/l*
      Gesamtbetrag        70,58 EUR
      Typ       Netto    Mwst   Brutto
      A:19,00%  59,31   11,27    70,58
      girocard            70,58 EUR`,
  },
  {
    name: 'German taxi',
    summary: 'Taxi Sonnenberg | 2025-05-02 | EUR | 22.99 | 1.61 | 24.60',
    text: `
      Taxi Sonnenberg
      Lindenweg 3, 50667 Köln
      Quittung Nr. 20931
      Datum: 02.05.2025
      Stadtfahrt 8,20 km
      Fahrpreis            24,60 €
      inkl. 7% MwSt.        1,61 €`,
  },
  {
    name: 'Swiss restaurant',
    summary: 'Gasthaus Alpenblick | 2025-07-30 | CHF | 50.42 | 4.08 | 54.50',
    fields: {vendorTaxId: 'CHE-123.456.789'},
    text: `
      Gasthaus Alpenblick
      Dorfstrasse 7
      3818 Grindelwald
      Rech. Nr. 4572    30.07.2025/13:29:17
      2xLatte Macchiato  à  4.50     9.00
      1xRösti            à 45.50    45.50
      Total:                        54.50
      Inkl. 8.1% MwSt  54.50:        4.08
      MwSt Nr.: CHE-123.456.789`,
  },
  {
    name: 'French brasserie with two rates',
    summary: 'Brasserie du Marché | 2025-06-12 | EUR | 44.55 | 5.45 | 50.00',
    text: `
      Brasserie du Marché
      8 place des Halles
      69002 LYON
      Tél : 04 78 55 01 22
      TABLE 4      2 COUVERTS
      2 Plat du jour     19,00     38,00
      2 Verre de vin      6,00     12,00
      TOTAL TTC                    50,00
                 HT       TVA      TTC
      TVA 10%    34,55    3,45     38,00
      TVA 20%    10,00    2,00     12,00
      Total par couvert            25,00
      CB                           50,00
      Le 12/06/2025 à 13:45`,
  },
  {
    name: 'French supermarket',
    summary: 'SUPERFRAIS | 2025-01-08 | EUR | 7.87 | 0.43 | 8.30',
    text: `
      SUPERFRAIS
      14 AV JEAN JAURES
      75019 PARIS
      BAGUETTE                 1.20€
      COMTE 250G               7.10€
      2 ARTICLES  TOTAL A PAYER   8.30€
      ESPECES                 10.00€
      RENDU                    1.70€
      dont TVA 5,5%            0.43€
      08/01/25 19:02`,
  },
  {
    name: 'Spanish bar',
    summary: 'CAFETERIA LA PLAZA | 2025-09-05 | EUR | 12.27 | 1.23 | 13.50',
    fields: {vendorTaxId: 'B12345674', invoiceNumber: 'T001-48213'},
    itemAmounts: '3.18 9.09',
    text: `
      CAFETERIA LA PLAZA
      C/ Mayor, 21
      28013 MADRID
      CIF: B12345674
      FACTURA SIMPLIFICADA: T001-48213
      Fecha: 05/09/2025   Hora: 10:12
      UDS DESCRIPCION    PRECIO   IMPORTE
      2   CAFE CON LECHE   1,75      3,50
      1   TOSTADA JAMON   10,00     10,00
      BASE      % IVA     CUOTA
      12,27     10,00      1,23
      TOTAL (IVA INCLUIDO)          13,50
      ENTREGADO                     20,00
      CAMBIO                         6,50
      GRACIAS POR SU VISITA`,
  },
  {
    name: 'Mexican restaurant',
    summary: 'TAQUERIA EL SOL | 2025-03-02 | MXN | 250.00 | 40.00 | 290.00',
    text: `
      TAQUERIA EL SOL
      RFC: TSO120304AB1
      Av. Juárez 45, Guadalajara
      Fecha: 02/03/2025 14:30
      5 Tacos al pastor      $250.00
      Subtotal               $250.00
      IVA 16%                 $40.00
      Total                  $290.00
      Efectivo               $300.00
      Cambio                  $10.00`,
  },
  {
    name: 'Italian commercial document',
    summary: 'TRATTORIA DA LUCIA | 2025-04-10 | EUR | 30.00 | 3.00 | 33.00',
    fields: {vendorTaxId: '01234567897', invoiceNumber: '0412-0031'},
    itemAmounts: '21.81 3.64 4.55',
    text: `
      TRATTORIA DA LUCIA
      VIA ROMA 15
      50123 FIRENZE (FI)
      P.IVA 01234567897
      DOCUMENTO COMMERCIALE
      di vendita o prestazione
      DESCRIZIONE       IVA    PREZZO(€)
      PRIMI             10%        24,00
      COPERTO           10%         4,00
      ACQUA             10%         5,00
      TOTALE COMPLESSIVO           33,00
      di cui IVA                    3,00
      Pagamento elettronico        33,00
      Importo pagato               33,00
      10-04-2025 21:14
      DOCUMENTO N. 0412-0031`,
  },
  {
    name: 'Dutch supermarket with a discount',
    summary: 'Buurtsuper De Linde | 2025-11-03 | EUR | 6.88 | 0.62 | 7.50',
    text: `
      Buurtsuper De Linde
      Kerkstraat 40
      3511 LK Utrecht
      AANTAL OMSCHRIJVING  PRIJS  BEDRAG
      1   KAAS                     6,50
      2   YOGHURT          1,00    2,00
      3   SUBTOTAAL                8,50
      BONUS KAAS                  -1,00
      UW VOORDEEL                  1,00
      TOTAAL                       7,50
      BETAALD MET:
      PINNEN                       7,50
      BTW        OVER       EUR
      9%         6,88      0,62
      TOTAAL     6,88      0,62
      16:44                 3-11-2025`,
  },
];
