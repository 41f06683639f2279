import type {Layout} from './layout.ts';

/** Invoices with text that resembles the vendor, the date or another kind of document. */
export const MISLEADING_INVOICES: Layout[] = [
  {
    name: 'UK energy bill',
    summary: 'Brightside Energy Ltd | 2025-01-08 | GBP | 118.40 | 5.92 | 124.32',
    text: `
      Mr D Owner                                         Your account number: A-4412AB77
      12 High Street                                     Bill reference: 188204412
      Leeds                                              8 January 2025
      LS1 4AP

      Your energy bill
      1 December 2024 - 31 December 2024

      On 1 December 2024 your previous balance was                 £96.10
      Payment received 15 December 2024                           -£96.10
      Electricity                                                  £70.15
      Gas                                                          £48.25
      Total charges before VAT                                    £118.40
      VAT at 5%                                                     £5.92
      Total charges for this bill                                 £124.32
      Your estimated annual cost                                £1,420.55

      Questions? hello@brightside.energy     0808 555 0188
      Brightside Energy Ltd, registered in England No. 09263424. VAT No. 358672751`,
  },
  {
    name: 'German freelancer without VAT',
    summary: 'Erika Muster | 2025-02-03 | EUR | - | - | 640.00',
    text: `
      Erika Muster
      Grafikdesign
      Gartenweg 8
      04109 Leipzig

      Demo Studio GmbH
      Hochstraße 12
      60313 Frankfurt
                                                               Leipzig, 3. Februar 2025
      Rechnung Nr. 2025-004
      Sehr geehrte Damen und Herren,
      für meine Leistungen erlaube ich mir zu berechnen:
      Logoentwurf            8 Std.      80,00 €                   640,00 €
      Gesamtbetrag                                                 640,00 €
      Gemäß § 19 UStG wird keine Umsatzsteuer berechnet.
      Mit freundlichen Grüßen
      Erika Muster
      Steuernummer 231/244/01234      IBAN DE89 3704 0044 0532 0130 00`,
  },
  {
    name: 'Australian trade invoice',
    summary: 'Coastal Plumbing Pty Ltd | 2024-07-03 | AUD | 380.00 | 38.00 | 418.00',
    text: `
      TAX INVOICE                         Invoice Date         Coastal Plumbing Pty Ltd
                                          3 Jul 2024           PO Box 118
          Demo Studio Pty Ltd             Invoice Number       MANLY NSW 1655
          12 High St                      INV-0412             AUSTRALIA
          SYDNEY NSW 2000                 ABN
                                          51 824 753 556

      Description                   Quantity     Unit Price      GST      Amount AUD
      Replace mixer tap                 1.00         380.00      10%          380.00
                                                            Subtotal          380.00
                                                      TOTAL GST 10%            38.00
                                                           TOTAL AUD          418.00
      Due Date: 17 Jul 2024
      PAYMENT ADVICE                              Customer         Demo Studio Pty Ltd
      To: Coastal Plumbing Pty Ltd                Invoice Number   INV-0412
          PO Box 118                              Amount Due       418.00`,
  },
  {
    name: 'Airline receipt',
    summary: 'Skyhop Airlines | 2024-04-04 | USD | - | - | 318.20',
    text: `
      Skyhop Airlines
      eTicket Itinerary and Receipt                     Confirmation Number: K4R2ZZ
      Date of purchase: Thu, Apr 04, 2024
      Flight 1 of 1 SH412                               Class: Economy
      Mon, May 06, 2024                                 Mon, May 06, 2024
      Denver, CO (DEN)                                  Boston, MA (BOS)
      Traveler: OWNER/DEMO
      Purchase Summary
      Method of payment:                                Visa ending in 4242
      Airfare:                                          281.86 USD
      Security Fee:                                     5.60 USD
      Passenger Facility Charge:                        30.74 USD
      Total Per Passenger:                              318.20 USD
      Total:                                            318.20 USD`,
  },
  {
    name: 'payroll invoice',
    summary: 'Ledgerly Ltd | 2025-03-14 | GBP | 40.00 | 8.00 | 48.00',
    text: `
      Ledgerly Ltd
      4 Quay Road, London E16 1AG
      Tel 020 7946 0100
      Invoice No. 7100
      Date: 14 March 2025
      Payslip service for employer    £30.00
      Salary run                      £10.00
      Subtotal                        £40.00
      VAT 20%                          £8.00
      Total                           £48.00`,
  },
  {
    name: 'water bill statement',
    summary: 'Valley Water District | 2025-03-14 | USD | - | - | 64.20',
    text: `
      Valley Water District
      100 Main St, Fresno, CA 93721
      Phone 559-555-0100
      Account Statement
      Statement date: 03/14/2025
      Beginning balance        $58.10
      Payment received        -$58.10
      Water usage              $44.20
      Sewer                    $20.00
      Current charges          $64.20
      Amount due               $64.20`,
  },
];
