import type {Layout} from './layout.ts';

export const COMMONWEALTH_AND_ASIAN_RECEIPTS: Layout[] = [
  {
    name: 'British supermarket with a loyalty price',
    summary: 'FAIRWAY FOODS | 2025-02-03 | GBP | - | - | 6.40',
    itemAmounts: '1.45 5.50 -0.55',
    text: `
      FAIRWAY FOODS
      12 High Street
      Leeds LS1 6AB
      VAT No: 220 4302 31
      Semi Skimmed Milk       £1.45
      Meal Deal               £5.50
      Member Price           -£0.55
      3 BALANCE DUE           £6.40
      Contactless             £6.40
      CHANGE                  £0.00
      Points balance            412
      03/02/2025 13:05  0412 005 1187`,
  },
  {
    name: 'British pub with included VAT and a service charge',
    summary: 'The Fox & Hounds | 2025-06-05 | GBP | 46.00 | 8.00 | 54.00',
    itemAmounts: '30.00 10.00 6.00',
    text: `
      The Fox & Hounds
      4 Mill Lane, London SW1A 2AA
      Table 6        05/06/2025 20:11
      2 Fish & Chips            36.00
      2 Pale Ale                12.00
      Subtotal                  48.00
      12.5% Service Charge       6.00
      Total                     54.00
      VAT 20% included           8.00
      VAT No 123 4567 89`,
  },
  {
    name: 'British fuel with a VAT table',
    summary: 'Moorside Service Station | 2025-03-11 | GBP | 52.46 | 10.12 | 62.58',
    text: `
      Moorside Service Station
      A38 Bristol Road
      Bristol BS48 3DY
      Pump 3 Diesel
      40.50 L @ 149.9 p/L       60.71 A
      Sandwich                   1.87 Z
      Total                GBP  62.58
      Mastercard                62.58
      Rate      Ex VAT    VAT     Inc VAT
      A 20.00%   50.59   10.12     60.71
      Z  0.00%    1.87    0.00      1.87
      11/03/25 08:15`,
  },
  {
    name: 'Australian shop with included GST',
    summary: 'Coastal Grocer | 2025-04-07 | AUD | 22.41 | 1.09 | 23.50',
    fields: {vendorTaxId: '51824753556'},
    text: `
      Coastal Grocer
      Shop 4, 18 Beach Rd Bondi NSW 2026
      TAX INVOICE - ABN 51 824 753 556
                                 $
      Sourdough Loaf           11.50
      * Dish Liquid            12.00
      2 SUBTOTAL              $23.50
      TOTAL                   $23.50
      EFTPOS                  $23.50
      * Taxable items
      TOTAL includes GST       $1.09
      07/04/2025 09:12`,
  },
  {
    name: 'New Zealand café',
    summary: 'Harbourview Espresso | 2025-12-01 | NZD | 10.00 | 1.50 | 11.50',
    text: `
      Harbourview Espresso
      22 Quay Street, Auckland
      GST No: 123-456-789
      Tax Invoice 004512
      1/12/2025 8:03 am
      2 x Flat White          $11.50
      Total (incl GST)        $11.50
      GST Amount               $1.50
      EFTPOS                  $11.50`,
  },
  {
    name: 'Singapore restaurant with service, GST and rounding',
    summary: 'JADE GARDEN PTE LTD | 2025-05-08 | SGD | 41.79 | 3.76 | 45.55',
    itemAmounts: '32.00 6.00 3.80 -0.01',
    text: `
      JADE GARDEN PTE LTD
      10 Bayfront Ave #B1-01
      Singapore 018956
      GST Reg No: 201234567K
      Rcpt#: A25000123   08/05/2025 19:45
      1 Roast Duck             $32.00
      2 Jasmine Tea             $6.00
      SUBTOTAL                 $38.00
      10% Svc Chg               $3.80
      9% GST                    $3.76
      Rounding                 -$0.01
      TOTAL                    $45.55
      NETS                     $45.55`,
  },
  {
    name: 'Indian restaurant with split GST and round-off',
    summary: 'Saffron House | 2025-01-09 | INR | 1190.50 | 59.50 | 1250.00',
    fields: {vendorTaxId: '29ABCDE1234F1Z5', invoiceNumber: '4821'},
    text: `
      Saffron House
      14 MG Road, Bengaluru 560001
      GSTIN: 29ABCDE1234F1Z5
      Date: 09/01/25        Bill No.: 4821
      Item           Qty   Price    Amount
      Paneer Tikka    2   350.00    700.00
      Veg Biryani     1   490.00    490.00
      Total Qty: 3     Sub Total   1190.00
                       CGST 2.5%     29.75
                       SGST 2.5%     29.75
                       Round off     +0.50
               Grand Total      Rs. 1,250.00`,
  },
  {
    name: 'Indonesian café in whole rupiah',
    summary: 'Kopi Senja | 2025-02-20 | IDR | 75000.00 | 7500.00 | 82500.00',
    itemAmounts: '50000.00 25000.00',
    text: `
      Kopi Senja
      Jl. Kemang Raya No. 8, Jakarta
      20/02/2025 14:02
      2 Es Kopi Susu           50.000
      1 Croissant              25.000
      Subtotal                 75.000
      PB1 10%                   7.500
      Total                    82.500
      Tunai                   100.000
      Kembali                  17.500`,
  },
  {
    name: 'Japanese shop in whole yen',
    summary: 'Sakura Mart | 2025-03-15 | JPY | 1200.00 | 120.00 | 1320.00',
    text: `
      Sakura Mart
      1-2-3 Shibuya, Tokyo
      TEL 03-5555-0100
      2025/03/15 18:22
      Umbrella          ¥1,200
      Subtotal          ¥1,200
      Tax 10%             ¥120
      Total             ¥1,320
      Cash              ¥2,000
      Change              ¥680`,
  },
  {
    name: 'Malaysian shop with cash rounding',
    summary: 'SERI MAJU TRADING SDN BHD | 2018-02-05 | MYR | 18.82 | 1.13 | 19.95',
    text: `
      SERI MAJU TRADING
      SDN BHD
      (123456-X)
      No 5, Jalan Mawar 2, 43000 Kajang
      TAX INVOICE
      Date: 05/02/2018 11:20
      Paint Brush   2   9.40    18.80 SR
      Total Excl. GST           18.80
      GST 6%                     1.13
      Total Incl. GST           19.93
      Rounding Adj               0.02
      Nett Total                19.95
      Cash                      50.00
      Change                    30.05`,
  },
];
