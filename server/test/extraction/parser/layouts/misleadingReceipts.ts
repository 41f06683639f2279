import type {Layout} from './layout.ts';

/** Receipts with text that resembles the vendor, the date or another kind of document. */
export const MISLEADING_RECEIPTS: Layout[] = [
  {
    name: 'US card slip with a printed tip',
    summary: 'The Copper Kettle | 2025-02-09 | USD | - | - | 58.20',
    text: `
            The Copper Kettle
             41 Elm Street
           Portland, ME 04101
      Server: Dana        DOB: 02/09/2025
      07:41 PM                 02/09/2025
      Table 12/1                  3/30018
                    SALE
      VISA                        3145748
      Card #XXXXXXXXXXXX4242
      Card Entry Method: C
      Approval: 03551D
                        Amount:   $48.50
                         + Tip:    $9.70
                       = Total:   $58.20
         I agree to pay the above
       total amount according to the
          card issuer agreement.`,
  },
  {
    name: 'US fast food with a promotion first',
    summary: 'Burger Barn Restaurant | 2022-05-13 | USD | 11.48 | 0.95 | 12.43',
    text: `
      BUY ONE GET ONE FREE QUARTER POUNDER
      W/CHEESE OR EGG MUFFIN
      Go to www.barnvoice.com within 7 days
      and tell us about your visit.
      Validation Code:
      Expires 30 days after receipt date.
      Valid at participating US locations.
      Survey Code:
      04512-03310-51322-12104-00124-3
                    231
         Burger Barn Restaurant #4512
               1550 HIGH ST
             COLUMBUS, OH 43201
             TEL# 614 555 0144
      KS# 3           05/13/2022 12:10 PM
      Side1                      Order 31
      1 Double Meal                  8.99
      1 Apple Pie                    2.49
      Subtotal                      11.48
      Tax                            0.95
      Take-Out Total                12.43
      Cashless                      12.43
      Change                         0.00`,
  },
  {
    name: 'UK pub',
    summary: 'The Red Lion | 2025-03-07 | GBP | 31.50 | 5.60 | 37.10',
    text: `
               The Red Lion
          48 Parliament Street
                 London
                SW1A 2NH
           VAT No: 514 9182 46
      Till 2   Acc No 311   Table 9
      07 Mar 2025 20:14
      2 Pale Ale Pint         13.00
      1 Fish & Chips          20.60
      Product Group Summary
      Drink                   13.00
      Food                    20.60
      Sub Total               33.60
      Optional Service         3.50
      Total                  £37.10
      Rate    Net     VAT     Gross
      20%    28.00    5.60    33.60`,
  },
  {
    name: 'Italian commercial document',
    summary: 'PIZZERIA DA MARIO | 2024-07-20 | EUR | 24.55 | 2.45 | 27.00',
    text: `
            PIZZERIA DA MARIO
          di Rossi Mario & C. snc
             VIA ROMA 18
           50123 FIRENZE (FI)
           P.IVA 01234567897
          DOCUMENTO COMMERCIALE
         di vendita o prestazione
      DESCRIZIONE       IVA   Prezzo(€)
      COPERTO           10%      4,00
      PIZZA DIAVOLA     10%     18,00
      ACQUA             10%      5,00
      TOTALE COMPLESSIVO        27,00
      di cui IVA                 2,45
      Pagamento elettronico     27,00
      Importo pagato            27,00
      20-07-2024 21:33
      DOCUMENTO N. 0412-0077`,
  },
  {
    name: 'Norwegian kiosk',
    summary: 'Fjordkiosken AS | 2025-01-30 | NOK | 77.39 | 11.61 | 89.00',
    text: `
      Salgskvittering
      Fjordkiosken AS
      Storgata 5, 0155 Oslo
      Org.nr: 912 345 678 MVA
      Foretaksregisteret
      30.01.2025 07:55
      Baguette               89,00
      Sum 1 varer            89,00
      Bank                   89,00
      Mva%  Grunnlag   Mva   Totalt
      15      77,39  11,61    89,00`,
  },
  {
    name: 'Indian restaurant',
    summary: 'HOTEL ANNAPURNA | 2024-02-18 | INR | 470.50 | 23.50 | 494.00',
    text: `
            || Shree Ganesh ||
             HOTEL ANNAPURNA
                Pure Veg
        (A Unit of Sagar Foods Pvt Ltd)
        FC Road, Shivajinagar, Pune-411004
           GSTIN: 27AAAAA0000A1Z5
      Date: 18/02/24       Dine In: 7
      Cashier: biller      Bill No.: 4412
      Item          Qty.   Price   Amount
      Masala Dosa    2    120.00   240.00
      Paneer Tikka   1    230.00   230.00
        Total Qty: 3    Sub Total  470.00
                  CGST 2.5%         11.75
                  SGST 2.5%         11.75
                  Round off         +0.50
              Grand Total       ₹ 494.00
      FSSAI Lic No. 11521034000123`,
  },
];
