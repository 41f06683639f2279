import {expect, it} from 'vitest';
import {isPurchaseDocument} from '../../src/mailboxes/messages/purchaseEvidence.ts';

function createExtraction(lines: string[], fields = {}) {
  const text = lines.join('\n');
  return {
    isInvoice: true,
    method: 'text_layer',
    text,
    fields: {taxTotal: null, invoiceNumber: null, ...fields},
  } as never;
}

it.each([
  ['a payslip', ['Payslip', 'Income tax 390.20', 'Net pay 2,303.64']],
  ['a German payslip', ['Entgeltabrechnung November', 'Gesamtbrutto 4.000,00']],
  ['a bank statement', ['Visa payment 23.10', 'Total paid out 103.10', 'Closing balance 3,400.54']],
])('rejects %s even when the subject announces an invoice', (_, lines) => {
  expect(isPurchaseDocument(createExtraction(lines, {taxTotal: '390.20'}), true)).toBe(false);
});

it.each([
  ['costs shared among friends', ['Cottage £400.00', 'Food £120.50', 'Total £520.50']],
  ['an abandoned basket', ['Red trainers £59.99', 'Total £59.99', 'Complete your order now']],
  [
    'a note that mentions a receipt',
    ['I could not find the receipt, but I think it was this', 'Total £5.00'],
  ],
])('rejects %s', (_, lines) => {
  expect(isPurchaseDocument(createExtraction(lines), false)).toBe(false);
});

it.each([
  ['a card payment', ['Trip fare £14.20', 'Visa 4242 £14.20']],
  ['an order confirmation', ['Order total £10.99']],
  ['a titled receipt', ['Receipt', 'Total $20.00']],
])('accepts %s', (_, lines) => {
  expect(isPurchaseDocument(createExtraction(lines), false)).toBe(true);
});

it("accepts a payroll bureau's invoice", () => {
  const extraction = createExtraction(['Invoice 71', 'Payslip service £40.00'], {
    invoiceNumber: '71',
  });

  expect(isPurchaseDocument(extraction, false)).toBe(true);
});
