import {describe, expect, it} from 'vitest';
import {parseText} from './parseText.ts';

const NON_INVOICES = {
  'a photo without text': '',
  'a street sign': 'Welcome to Lakeside\nParking 200 m',
  'a menu': `
    The Copper Kettle
    88 Water Street, Portland, ME 04101
    STARTERS
    Clam chowder          $12.00
    Crab cakes            $14.50
    DESSERTS
    Apple pie              $8.00
    Prices exclude tax. Open 11:00 - 22:00`,
  'a menu without headings': `
    Trattoria da Lucia
    Margherita       8,50 €
    Diavola          9,50 €
    Coperto          2,00 €`,
  'a letter that mentions an invoice': `
    Harbour Stationery Ltd
    14 March 2025
    Dear Demo Owner,
    Thank you for your letter about the invoice that we sent you at the start of last month.
    We are sorry for the delay and have credited the sum of £25.00 to your account with us.
    Yours sincerely`,
  'a contract with amounts': `
    Mietvertrag
    zwischen dem Vermieter und dem Mieter wird am 01.03.2025 vereinbart:
    Miete                 800,00 €
    Nebenkosten           150,00 €
    Gesamt                950,00 €
    Die Kündigung bedarf der Schriftform.`,
  'a quotation': `
    Harbour Stationery Ltd
    QUOTATION
    Date: 14 March 2025
    Desk         1     200.00
    Subtotal           200.00
    VAT 20%             40.00
    Total              240.00`,
  'a financial report': `
    Annual Report 2024
    Balance sheet
    Cash                 $34,538
    Total assets         $91,002
    Total liabilities    $40,117`,
  'a payslip': `
    Harbour Stationery Ltd                 Payslip
    Employee: Demo Owner       Pay date: 28/02/2025
    Basic pay          3,000.00    Income tax          390.20
                                   National Insurance  156.16
    Total payments     3,000.00    Total deductions    546.36
    Net pay            2,453.64`,
  'a German payslip': `
    Muster GmbH
    Abrechnung der Brutto/Netto-Bezüge für November 2024
    Personal-Nr. 00412   Steuerklasse 1      28.11.2024
    Gehalt                 4.000,00
    Gesamt-Brutto          4.000,00
    Lohnsteuer               560,00
    Netto-Verdienst        2.600,00
    Auszahlungsbetrag      2.600,00`,
  'a bank statement': `
    Northern Bank plc
    Statement                        Statement No. 118
    Date         Description         Money out    Money in    Balance
    01 Mar 2025  Opening balance                              3,503.64
    03 Mar 2025  Visa payment        23.10                    3,480.54
    05 Mar 2025  Invoice 4412        80.00                    3,400.54
    Total paid out                   103.10
    Closing balance                                           3,400.54`,
  'a card statement': `
    Northern Card Services
    Credit card statement        Statement date 03/14/2025
    Previous balance     $410.00
    Payments             -$410.00
    Purchases            $523.10
    New balance          $523.10
    Minimum payment due  $25.00`,
  'a job offer': `
    Harbour Stationery Ltd
    14 March 2025
    Offer of employment
    Base salary          £48,000.00
    Signing bonus         £2,000.00
    Total                £50,000.00
    Annual leave: 25 days`,
  'a food label': 'Nutrition Facts\nServing size 1 bar\nTotal Fat  13g\nSodium  20mg',
  'a shopping list': 'Shopping 14/03/2025\nmilk\neggs 12\nbread',
  'a business card':
    'Harbour Stationery Ltd\n4 Quay Road, London E16 1AG\nTel 020 7946 0100\nVAT No GB123456789',
};

const HARD_TO_READ_RECEIPTS = {
  'illegible amounts': 'Corner Shop\nReceipt\n14/03/2025 10:12\nTotal  1?.S\nCash',
  'illegible labels': 'Cxrnxr Shxp\n14/03/2025 10:12\nPxpxr  4.00\nPxns  3.50\nXqzw  7.50',
  'only its lower half': 'Subtotal  10.00\nTax  0.80\nTotal  10.80',
  'an unknown language': 'Kavárna Slunce\nKáva  65,00\nDort  80,00\nSoučet  145,00\n14.03.2025',
};

describe('classifier', () => {
  it.each(Object.entries(NON_INVOICES))('rejects %s', (_, text) => {
    expect(parseText(text).status).toBe('not_invoice');
  });

  it.each(Object.entries(HARD_TO_READ_RECEIPTS))('sends a receipt with %s to review', (_, text) => {
    expect(parseText(text).status).toBe('needs_review');
  });

  it.each([
    ['costs shared among friends', 'Cottage  £400.00\nFood  £120.50\nTotal  £520.50'],
    ['an abandoned basket', 'Red trainers  £59.99\nTotal  £59.99\nComplete your order now'],
    [
      'a note that mentions a receipt',
      'I could not find the receipt, but I think it was this\nTotal  £5.00',
    ],
  ])('finds no evidence of a sale in %s', (_, text) => {
    expect(parseText(text).hasSaleEvidence).toBe(false);
  });

  it.each([
    ['a card payment', 'Trip fare  £14.20\nVisa 4242  £14.20'],
    ['an order confirmation', 'Order total  £10.99'],
    ['a titled receipt', 'Receipt\nTotal  $20.00'],
  ])('finds evidence of a sale in %s', (_, text) => {
    expect(parseText(text).hasSaleEvidence).toBe(true);
  });
});
