import type {Layout} from './layout.ts';

export const ENGLISH_INVOICES: Layout[] = [
  {
    name: 'software subscription',
    summary: 'Nimbus Labs, Inc. | 2025-03-01 | USD | 1248.00 | 102.96 | 1350.96',
    fields: {invoiceNumber: '7F3A21C9-0012', dueDate: '2025-03-31', vendorTaxId: '12-3456789'},
    itemAmounts: '1200.00 48.00',
    text: `
      Invoice
      Invoice number   7F3A21C9-0012
      Date of issue    March 1, 2025
      Date due         March 31, 2025

      Nimbus Labs, Inc.                  Bill to
      548 Market Street                  Example Buyer Ltd
      San Francisco, California 94104    1 Station Road
      United States                      Leeds LS1 4AP
      billing@nimbuslabs.example         United Kingdom
      US EIN 12-3456789                  GB VAT GB123456789

      $1,350.96 USD due March 31, 2025

      Description                     Qty    Unit price       Amount
      Team plan                        12       $100.00    $1,200.00
      Mar 1 - Mar 31, 2025
      Extra storage                     4        $12.00       $48.00
                                      Subtotal             $1,248.00
                                      Total excluding tax  $1,248.00
                                      Sales tax (8.25%)      $102.96
                                      Total                $1,350.96
                                      Amount due       $1,350.96 USD`,
  },
  {
    name: 'American trade invoice with terms, shipping and a deposit',
    summary: 'Ridgeline Supply Co. | 2025-02-03 | USD | 925.00 | 63.00 | 988.00',
    fields: {invoiceNumber: '10482', dueDate: '2025-03-05'},
    itemAmounts: '600.00 300.00 25.00',
    text: `
      Ridgeline Supply Co.                                   INVOICE
      77 Quarry Road
      Denver, CO 80216                          DATE         INVOICE #
                                                2/3/2025     10482

      BILL TO                       SHIP TO
      Example Builders LLC          Example Builders LLC
      9 Aspen Way                   400 Site Road
      Boulder, CO 80301             Boulder, CO 80302

      P.O. NUMBER     TERMS      SHIP DATE     VIA
      PO-5521         Net 30     2/5/2025      Ground

      QUANTITY   DESCRIPTION               RATE        AMOUNT
      40         Cedar plank              15.00        600.00
      2          Site delivery crate     150.00        300.00
                                     Subtotal          900.00
                                     Shipping           25.00
                                     Sales Tax (7.0%)   63.00
                                     Total            $988.00
                                     Payments/Credits  -$200.00
                                     Balance Due      $788.00`,
  },
  {
    name: 'British consultancy with the buyer first and the seller in the footer',
    summary: 'Thornbury Design Ltd | 2025-04-07 | GBP | 1800.00 | 360.00 | 2160.00',
    fields: {
      invoiceNumber: 'INV-0231',
      dueDate: '2025-05-07',
      vendorTaxId: '987654321',
      paymentIban: 'GB82WEST12345698765432',
    },
    text: `
      TAX INVOICE                      Invoice Date       Thornbury Design Ltd
                                       7 Apr 2025         3 Canal Wharf
      Example Buyer Ltd                Invoice Number     Manchester
      1 Station Road                   INV-0231           M1 5AB
      Leeds LS1 4AP                    VAT Number
                                       987654321

      Description          Quantity    Unit Price    VAT     Amount GBP
      Brand workshop           2.00        900.00    20%       1,800.00
                                              Subtotal         1,800.00
                                              TOTAL VAT 20%      360.00
                                              TOTAL GBP        2,160.00
      Due Date: 7 May 2025
      IBAN: GB82 WEST 1234 5698 7654 32
      Company Registration No: 01234567. Registered Office: Thornbury Design Ltd, 3 Canal Wharf`,
  },
  {
    name: 'hotel folio with a zero balance',
    summary: 'Grand Meridian Hotel | 2025-05-14 | USD | 396.00 | 50.40 | 446.40',
    fields: {invoiceNumber: '884213'},
    text: `
                           Grand Meridian Hotel
                           500 Lakeshore Drive
                           Chicago, IL 60611
      Demo Guest                               Room No.    1204
      1 Example Street                         Arrival     05/12/25
      Austin, TX 78701                         Departure   05/14/25
                                               Folio No.   884213
      Date        Description                  Charges      Credits
      05/12/25    Room Charge                   180.00
      05/12/25    Occupancy Tax                  25.20
      05/13/25    Breakfast                      36.00
      05/13/25    Room Charge                   180.00
      05/13/25    Occupancy Tax                  25.20
      05/14/25    Visa                                       446.40
                                 Total          446.40       446.40
                                 Balance          0.00`,
  },
  {
    name: 'utility bill with an earlier balance',
    summary: 'Valley Power & Light | 2025-08-04 | USD | 118.40 | 7.10 | 125.50',
    fields: {dueDate: '2025-08-25'},
    text: `
      Valley Power & Light                    Account number   5521-0098-11
      PO Box 4100                             Statement date   08/04/2025
      Fresno, CA 93650                        Due date         08/25/2025
      www.valleypower.example

      Service address:
      Example Bakery LLC
      12 Oak Ave, Fresno, CA 93701

      Previous balance                        $142.10
      Payment received 07/18/2025            -$102.10
      Balance forward                          $40.00
      Billing period 07/01/2025 - 07/31/2025
      Electricity 740 kWh @ $0.16             $118.40
      Utility tax                               $7.10
      Total current charges                   $125.50
      Total amount due                        $165.50`,
  },
  {
    name: 'ride receipt',
    summary: 'Swiftride | 2025-09-09 | USD | 27.35 | - | 27.35',
    text: `
      Swiftride                                   September 9, 2025
      Thanks for riding, Demo
      Total                                       $27.35
      Trip fare                                   $20.10
      Subtotal                                    $20.10
      Booking Fee                                  $3.25
      Tip                                          $4.00
      Payments
      Visa ****4242                               $27.35
      9/9/25 6:40 PM
      6:12 PM | 1 Market St, San Francisco, CA 94105, US
      Visit www.swiftride.example for more information`,
  },
  {
    name: 'Australian trade invoice',
    summary: 'Southern Cross Plumbing Pty Ltd | 2025-06-02 | AUD | 450.00 | 45.00 | 495.00',
    fields: {invoiceNumber: '00001893', dueDate: '2025-06-16'},
    text: `
      Southern Cross Plumbing Pty Ltd                Tax Invoice
      ABN: 51 824 753 556                            Invoice No.: 00001893
      PO Box 12, Geelong VIC 3220                    Date: 2/06/2025

      To:
      Example Cafe Pty Ltd
      8 Moorabool St, Geelong VIC 3220

      Description                          Amount (ex GST)
      Replace mixer tap                           $450.00
                          Total ex GST            $450.00
                          GST                      $45.00
                          Total Inc GST           $495.00
                          Amount Applied            $0.00
                          Balance Due             $495.00
      Terms: Payment within 14 days`,
  },
  {
    name: 'invoice whose items continue on a second page',
    summary: 'Paperworks Limited | 2025-01-20 | EUR | 600.00 | 138.00 | 738.00',
    itemAmounts: '100.00 200.00 300.00',
    text: `
      Paperworks Limited
      5 Dock Road, Dublin 1, Ireland
      Invoice No: 5512          Invoice Date: 20/01/2025
      Description        Qty     Price      Total
      Copy paper          20      5.00     100.00
      Toner                4     50.00     200.00
      Carried forward                      300.00
      Page 1 of 2
      <page break>
      Description        Qty     Price      Total
      Brought forward                      300.00
      Office chair         2    150.00     300.00
                        Net Total         €600.00
                        VAT @ 23%         €138.00
                        Invoice Total     €738.00`,
  },
  {
    name: 'credit note with positive amounts',
    summary: 'Paperworks Limited | 2025-02-13 | GBP | -50.00 | -10.00 | -60.00',
    fields: {invoiceNumber: 'CN-0044'},
    itemAmounts: '-50.00',
    text: `
      Paperworks Limited                    CREDIT NOTE
      5 Dock Road, London E16 1AG
      Original invoice: INV-5512
      Credit note no: CN-0044
      Date: 13/02/2025
      Description        Qty     Price      Total
      Toner returned       1     50.00      50.00
                        Net                £50.00
                        VAT 20%            £10.00
                        Total              £60.00`,
  },
  {
    name: 'freelancer without tax',
    summary: 'Demo Illustrator | 2025-10-15 | USD | 1500.00 | - | 1500.00',
    fields: {invoiceNumber: '007', dueDate: '2025-10-15'},
    text: `
      INVOICE                                  # 007
      From:                         Bill To:
      Demo Illustrator              Example Press Inc.
      21 Birch Lane                 80 Broad Street
      Salem, OR 97301               Boston, MA 02110

      Date: Oct 15, 2025
      Terms: Due on receipt
      Item                  Quantity     Rate      Amount
      Cover artwork            1        $1,500     $1,500
                                    Subtotal:      $1,500
                                    Total:         $1,500`,
  },
];
