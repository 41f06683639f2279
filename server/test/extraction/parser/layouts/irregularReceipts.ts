import type {Layout} from './layout.ts';

export const IRREGULAR_RECEIPTS: Layout[] = [
  {
    name: 'receipt that opens with a survey invitation',
    summary: 'Valumart | 2025-04-19 | USD | 8.44 | 0.59 | 9.03',
    text: `
      Give us feedback @ survey.valumart.com
      Thank you! ID #:7QX1Z2
      Valumart
      Save more. Smile more.
      512-555-0161 Mgr:DEMO
      710 E BEN WHITE BLVD
      AUSTIN TX 78704
      ST# 01253 OP# 009044 TE# 44 TR# 01301
      BREAD      007225003712 F     2.88 N
      SOAP       003700012345       5.56 X
                   SUBTOTAL         8.44
          TAX 1    7.000 %          0.59
                      TOTAL         9.03
                 VISA  TEND         9.03
                 CHANGE DUE         0.00
      # ITEMS SOLD 2
      04/19/25     13:22:41`,
  },
  {
    name: 'fast food with an order number and an abbreviated total',
    summary: 'Burger Barn Restaurant | 2025-05-06 | USD | 9.58 | 0.79 | 10.37',
    text: `
      Your order number is
      245
      Burger Barn Restaurant #3321
      1800 MAIN ST
      DAYTON, OH 45402
      TEL# 937 555 0110
      KS# 2     05/06/2025 12:11 PM
      1 Double Meal           8.29
      1 Cookie                1.29
      Subtotal                9.58
      Tax                     0.79
      Take-Out Total         10.37
      Cashless               10.37
      Change                  0.00`,
  },
  {
    name: 'bar tab with category totals and an automatic gratuity',
    summary: 'Old Mill Tavern | 2025-03-08 | USD | 118.00 | 8.00 | 126.00',
    text: `
      Old Mill Tavern
      9 River Rd, Nashua, NH 03060
      Check 1182   Mar 08 25 10:41PM
      4 Burger                60.00
      5 Draft Beer            40.00
      Food Total              60.00
      Beer Total              40.00
      Sub Total              100.00
      Tax                      8.00
      18% Gratuity            18.00
      Total                  126.00`,
  },
  {
    name: 'receipt with a card price and a cash price',
    summary: "Nonna's Pizzeria | 2025-08-16 | USD | 20.80 | 1.40 | 22.20",
    text: `
      Nonna's Pizzeria
      31 Union Ave, Newark, NJ 07102
      8/16/2025 6:02 PM
      1 Large Pie             20.00
      Subtotal                20.00
      Non-cash adjustment      0.80
      Tax                      1.40
      Total                   22.20
      Amex                    22.20`,
  },
  {
    name: 'refund',
    summary: 'Harbor Hardware | 2025-02-18 | USD | -24.49 | -2.14 | -26.63',
    text: `
      Harbor Hardware
      900 Pine Rd, Mobile, AL 36602
      REFUND            02/18/2025 09:15
      CLAW HAMMER            -24.49
      SUBTOTAL               -24.49
      SALES TAX               -2.14
      TOTAL                  -26.63
      VISA                   -26.63`,
  },
  {
    name: 'card terminal slip',
    summary: 'BOULANGERIE DU PONT | 2025-09-02 | EUR | - | - | 12.40',
    text: `
      CARTE BANCAIRE
      SANS CONTACT
      A0000000421010
      CB
      le 02/09/25 a 08:12:44
      BOULANGERIE DU PONT
      33000 BORDEAUX
      1234567 30004
      MONTANT
      12,40 EUR
      DEBIT
      TICKET CLIENT
      A CONSERVER`,
  },
  {
    name: 'receipt whose labels and amounts are on separate rows',
    summary: 'Corner Deli | 2025-01-27 | USD | 11.00 | 0.98 | 11.98',
    text: `
      Corner Deli
      77 8th Ave, New York, NY 10014
      01/27/2025 12:30 PM
      Turkey Club
                        $11.00
      Subtotal
                        $11.00
      Tax
                         $0.98
      Total
                        $11.98`,
  },
  {
    name: 'Austrian bakery',
    summary: 'Bäckerei Morgenrot | 2025-11-05 | EUR | 7.00 | 0.80 | 7.80',
    text: `
      Bäckerei Morgenrot
      Neubaugasse 9, 1070 Wien
      ATU12345675
      Datum: 05.11.2025   Zeit: 07:48
      2 x Kipferl        B        6.60
      1 x Espresso       A        1.20
      ---------------------------------
      Summe             EUR       7.80
      =================================
      Gegeben Bankomat            7.80
      B: 10% MwSt von 6.00 =      0.60
      A: 20% MwSt von 1.00 =      0.20`,
  },
  {
    name: 'motorway toll',
    summary: 'Autoroutes du Centre | 2025-07-12 | EUR | 19.50 | 3.90 | 23.40',
    text: `
      Autoroutes du Centre
      BP 12, 45000 Orléans Cedex
      RECU
      Date 12/07/25   14:02
      Entrée: ORLEANS    Sortie: BOURGES
      Classe 1
      Prix HT....... 19,50 euros
      TVA 20,00%..... 3,90 euros
      Prix TTC...... 23,40 euros
      Paiement...... 23,40 euros CB`,
  },
  {
    name: 'Italian supermarket with a discount and cash',
    summary: 'SUPERMERCATI AURORA S.P.A. | 2025-01-04 | EUR | 8.18 | 0.82 | 9.00',
    text: `
      SUPERMERCATI AURORA S.P.A.
      VIALE EUROPA 120 - TORINO
      PARTITA IVA 01234567897
      PROSCIUTTO       10,00%      7,00
      PASTA            10,00%      3,00
      SCONTO           10,00%     -1,00
      SUBTOTALE                    9,00
      TOTALE EURO                  9,00
      DI CUI IVA                   0,82
      CONTANTI                    20,00
      RESTO                       11,00
      04/01/25 11:30       SF. 112`,
  },
  {
    name: 'Philippine restaurant',
    summary: 'Mabuhay Grill | 2025-02-09 | PHP | 500.00 | 60.00 | 560.00',
    text: `
      Mabuhay Grill
      Ayala Ave, Makati City
      VAT REG TIN 123-456-789-000
      02/09/2025 19:10      OR# 004411
      2 Chicken Inasal        560.00
      TOTAL DUE               560.00
      CASH                  1,000.00
      CHANGE                  440.00
      VATable Sales           500.00
      VAT Amount               60.00
      VAT Exempt Sales          0.00`,
  },
  {
    name: 'Thai restaurant with service and tax',
    summary: 'Baan Suan | 2025-12-14 | THB | 1100.00 | 77.00 | 1177.00',
    text: `
      Baan Suan
      88 Sukhumvit Road, Bangkok 10110
      Date 14/12/2025 20:15    Table 9
      2 Pad Thai              600.00
      2 Mango Rice            400.00
      Sub Total             1,000.00
      Service 10%             100.00
      Before VAT            1,100.00
      VAT 7%                   77.00
      Total                 1,177.00`,
  },
];
