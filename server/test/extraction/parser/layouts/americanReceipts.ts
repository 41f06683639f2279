import type {Layout} from './layout.ts';

export const AMERICAN_RECEIPTS: Layout[] = [
  {
    name: 'supermarket with weighed goods, a coupon and savings',
    summary: 'GREENFIELD MARKET | 2025-03-04 | USD | 15.11 | 0.66 | 15.77',
    itemAmounts: '3.49 1.36 4.29 7.97 -2.00',
    text: `
              GREENFIELD MARKET
           Fresh food. Low prices.
              4410 N Harbor Ave
             Fullerton CA 92835
               (714) 555-0142
      MILK 2% GAL  004138700    3.49 F
      BANANAS
       2.31 lb @ 0.59 /lb       1.36 F
      TOTAL CEREAL 16OZ         4.29 F
      PAPER TOWELS              7.97 T
      COUPON                    2.00-
                SUBTOTAL       15.11
                TAX 1  8.250 %  0.66
           **** BALANCE        15.77
                DEBIT TEND     15.77
                CHANGE DUE      0.00
      TOTAL NUMBER OF ITEMS SOLD = 4
      YOU SAVED TODAY           2.00
      03/04/25 17:42:10  TR# 04411
      Return by 06/02/25`,
  },
  {
    name: 'restaurant card slip with a printed tip',
    summary: 'The Copper Kettle | 2025-07-09 | USD | 51.00 | 3.68 | 54.68',
    itemAmounts: '24.00 18.00 9.00',
    text: `
             The Copper Kettle
              88 Water Street
            Portland, ME 04101
      Server: Alex           7/9/25 8:14 PM
      Check #42                    Table 11
      2 Clam Chowder               $24.00
      1 Tri-Tip Sandwich           $18.00
      Subtotal                     $42.00
      Tax                           $3.68
      Amount                       $45.68
      + Tip:                        $9.00
      = Total:                     $54.68
      VISA xxxx4242                $54.68`,
  },
  {
    name: 'restaurant check with a tip guide',
    summary: 'Blue Heron Grill | 2024-11-02 | USD | 60.00 | 5.33 | 65.33',
    text: `
              Blue Heron Grill
           210 W 14th St New York, NY 10011
      11/02/2024                   9:05 PM
      1 Ribeye                       44.00
      2 House Red                    16.00
      Subtotal                       60.00
      Sales Tax                       5.33
      Total                         $65.33
      Suggested Tip:
      18%: (Tip $10.80 Total $76.13)
      20%: (Tip $12.00 Total $77.33)
      22%: (Tip $13.20 Total $78.53)
      Powered by Tillware Inc.`,
  },
  {
    name: 'fuel pump',
    summary: 'ROADSTAR FUEL | 2025-01-06 | USD | - | - | 41.86',
    text: `
      WELCOME TO
      ROADSTAR FUEL
      1200 HWY 6 SOUTH
      WACO TX 76706
      DATE 01/06/25 07:31
      TRAN# 9031877
      PUMP# 04
      PRODUCT: UNLEADED
      GALLONS:        13.508
      PRICE/G:        $3.099
      FUEL SALE       $41.86
      CREDIT          $41.86
      Auth #: 088211`,
  },
  {
    name: 'taxi with surcharges and a tip',
    summary: 'METRO YELLOW CAB | 2025-05-03 | USD | - | - | 28.20',
    text: `
      METRO YELLOW CAB
      NEW YORK, NY
      212-555-0177
      MED# 7K21   DRIVER 5512345
      05/03/25 22:10 - 22:31
      DISTANCE      3.40 mi
      FARE          $19.10
      EXTRA          $1.00
      STATE SRCHG    $0.50
      CONGESTION     $2.90
      TIP            $4.70
      TOTAL         $28.20
      MASTERCARD 4444`,
  },
  {
    name: 'shop with several taxes and cash',
    summary: 'HARBOR HARDWARE | 2025-02-14 | USD | 36.47 | 3.19 | 39.66',
    itemAmounts: '11.98 24.49',
    text: `
      HARBOR HARDWARE #0412
      900 Pine Rd, Mobile, AL 36602
      SALE              02/14/2025 10:02 AM
      049000 WOOD GLUE
         2 @ 5.99                11.98
      071234 CLAW HAMMER         24.49
      SUBTOTAL                   36.47
      STATE TAX 4%                1.46
      CITY TAX 4.75%              1.73
      TOTAL TAX                   3.19
      TOTAL                      39.66
      CASH                       50.00
      CHANGE                    -10.34
      POLICY ID 90 DAYS EXPIRES ON 05/15/2025`,
  },
  {
    name: 'purchase paid partly with a gift card',
    summary: 'Lantern Books | 2025-08-21 | USD | 40.00 | 3.20 | 43.20',
    text: `
      Lantern Books
      15 Elm Street
      Madison, WI 53703
      Aug 21, 2025 1:15 PM
      Atlas of Rivers          $40.00
      Subtotal                 $40.00
      Tax 8%                    $3.20
      Total                    $43.20
      Gift Card                $25.00
      Visa                     $18.20
      Gift card balance         $0.00`,
  },
  {
    name: 'Canadian café with two taxes',
    summary: 'Café du Vieux Port | 2025-04-03 | CAD | 20.00 | 3.00 | 23.00',
    text: `
      Café du Vieux Port
      120 rue Saint-Paul
      Montréal, QC H2Y 1G7
      2025-04-03 12:40
      2 Croque-monsieur        20,00 $
      Sous-total               20,00 $
      TPS 5%                    1,00 $
      TVQ 9,975%                2,00 $
      Total                    23,00 $
      INTERAC                  23,00 $`,
  },
  {
    name: 'Canadian shop',
    summary: 'NORTHERN OUTFITTERS | 2025-09-17 | CAD | 59.99 | 7.80 | 67.79',
    fields: {vendorTaxId: '123456789RT0001'},
    text: `
      NORTHERN OUTFITTERS
      55 King St W, Toronto ON M5K 1A1
      416-555-0133
      HST # 123456789 RT0001
      WOOL GLOVES           $59.99 H
      SUBTOTAL              $59.99
      HST 13%                $7.80
      TOTAL                 $67.79
      VISA                  $67.79
      09/17/2025 15:20`,
  },
  {
    name: 'car park ticket',
    summary: 'Lakeside Parking | 2025-10-07 | USD | - | - | 18.00',
    text: `
      Lakeside Parking
      300 E Randolph St
      Chicago, IL 60601
      Receipt 0451/0612
      Entry: 10/06/25 19:02
      Exit: 10/07/25 00:15
      Parking Fee        $18.00
      Total Paid         $18.00`,
  },
];
