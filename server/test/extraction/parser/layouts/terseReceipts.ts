import type {Layout} from './layout.ts';

export const TERSE_RECEIPTS: Layout[] = [
  {
    name: 'cash register without labels for its items',
    summary: 'SUNRISE DONUTS | 2025-10-03 | USD | - | - | 7.25',
    text: `
      SUNRISE DONUTS
      (626) 555-0148
      10/03/2025  6:41AM   01
      000000#2231   CLERK01
      DEPT.01          $4.50
      DEPT.02          $2.75
      ITEMS       2Q
      CASH          $7.25`,
  },
  {
    name: 'pharmacy with a number as part of its name',
    summary: '24/7 Pharmacy | 2025-01-12 | USD | 8.99 | 0.81 | 9.80',
    text: `
      24/7 Pharmacy
      2200 Sunset Blvd
      Los Angeles CA
      REG#03 TRN#9921 CSHR#0000097 STR#9661
      1 COUGH DROPS     8.99T
      SUBTOTAL          8.99
      CA 9.0% TAX        .81
      TOTAL             9.80
      CHARGE            9.80
      CHANGE             .00
      Returns with receipt, subject to
      Return Policy, thru 03/13/2025
      JANUARY 12, 2025     3:41 PM`,
  },
  {
    name: 'warehouse club with instant savings',
    summary: 'BULKWAY WHOLESALE | 2025-06-07 | USD | 38.48 | 1.68 | 40.16',
    itemAmounts: '17.49 24.99 -4.00',
    text: `
      BULKWAY
      WHOLESALE
      Tukwila #06
      400 Andover Park, Tukwila, WA 98188
      Member 111800000000
      E  1234567 ORG EGGS     17.49
         7654321 DETERGENT    24.99 A
         0000331 /7654321      4.00-A
           SUBTOTAL           38.48
           TAX                 1.68
      **** TOTAL              40.16
      AMOUNT: $40.16
           Visa               40.16
      INSTANT SAVINGS        $ 4.00
      06/07/2025 11:02 6 9 114 22`,
  },
  {
    name: 'Irish café',
    summary: 'Liffey Coffee | 2025-08-01 | EUR | 7.05 | 0.95 | 8.00',
    text: `
      Liffey Coffee
      3 Dame St, Dublin 2
      01 Aug 2025 09:14
      2 Americano       8.00
      Total             8.00
      Card              8.00
      VAT 13.5% on 7.05   0.95`,
  },
  {
    name: 'South African shop',
    summary: 'Karoo Foods (Pty) Ltd | 2025-05-20 | ZAR | 100.00 | 15.00 | 115.00',
    text: `
      Karoo Foods (Pty) Ltd
      Long Street, Cape Town
      TAX INVOICE  VAT NO 4123456789
      BILTONG            R115.00
      TOTAL              R115.00
      CARD               R115.00
      RATE     TAX     GROSS    NET
      15%    15.00    115.00   100.00
      20.05.25 14:12`,
  },
  {
    name: 'Hong Kong restaurant with one decimal',
    summary: 'Lucky Noodle | 2025-02-02 | HKD | 140.80 | - | 140.80',
    text: `
      Lucky Noodle
      12 Nathan Road, Kowloon
      2025-02-02 13:05
      2 Wonton Noodle      128.0
      Subtotal             128.0
      Service 10%           12.8
      Total               $140.8`,
  },
  {
    name: 'German drugstore with a payment above its tax table',
    summary: 'Drogerie Sonnig | 2025-12-09 | EUR | 4.54 | 0.86 | 5.40',
    text: `
      Drogerie Sonnig
      Markt 3
      06108 Halle
      09.12.2025  17:02  0412/2  123456/1
      Shampoo 300ml           2,95  1
      Zahnpasta               2,45  1
      Zwischensumme           5,40
      SUMME EUR               5,40
      KARTENZAHLUNG EUR      -5,40
      MwSt-Satz   Brutto   Netto   MwSt
      1=19,00%      5,40    4,54   0,86
      Ihr Punktestand: 1.240
      TSE-Start: 2025-12-09T16:01:58.000Z`,
  },
  {
    name: 'restaurant check split between two cards',
    summary: 'Marina Oyster Bar | 2025-09-13 | USD | 92.00 | 8.00 | 100.00',
    text: `
      Marina Oyster Bar
      5 Pier Way, Tampa, FL 33602
      9/13/25 7:55 PM
      2 Oyster Platter       92.00
      Subtotal               92.00
      Tax                     8.00
      Total                 100.00
      Visa 1111              50.00
      Amex 2222              50.00
      Balance Due             0.00`,
  },
  {
    name: 'restaurant check with a tip under the card payment',
    summary: 'Elm Street Bistro | 2025-09-14 | USD | 48.00 | 3.20 | 51.20',
    text: `
      Elm Street Bistro
      9 Elm St, Dallas, TX 75202
      9/14/25 1:15 PM
      2 Lunch Special        40.00
      Subtotal               40.00
      Tax                     3.20
      Total                  43.20
      Visa 4242              43.20
      Tip                     8.00
      Total Paid             51.20`,
  },
  {
    name: 'Indonesian receipt with quantities in decimals',
    summary: 'Warung Rasa | 2025-04-21 | IDR | - | - | 60000.00',
    text: `
      Warung Rasa
      Jl. Braga 10, Bandung
      21-04-2025 12:01
      Nasi Goreng   2.00   25,000   50,000
      Es Teh        2.00    5,000   10,000
      TOTAL                         60,000
      CASH                         100,000
      CHANGE                        40,000`,
  },
];
