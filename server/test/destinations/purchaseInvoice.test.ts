import fc from 'fast-check';
import {expect, it} from 'vitest';
import {createErpnextRecords, validateInvoice} from '../../dev/destinations/erpnextRecords.ts';
import {buildPurchaseInvoice} from '../../src/destinations/adapters/erpnext/purchaseInvoice.ts';
import {RECEIPT_FIELDS} from '../domain/extractedContent.ts';
import {ACCOUNTS} from './destinationFixtures.ts';

const amount = fc.integer({min: -5000, max: 5000}).map(cents => (cents / 100).toFixed(2));
const lineItem = fc.record({
  description: fc.string({maxLength: 200, size: 'max'}),
  quantity: fc.constantFrom('1', '3', '10', '0', '0.5', '-2', '2.000'),
  unitPrice: amount,
  amount,
});
const totals = fc
  .tuple(fc.integer({min: 0, max: 50_000}), fc.integer({min: 0, max: 9000}), fc.constantFrom(1, -1))
  .filter(([net, tax]) => net + tax > 0)
  .map(([net, tax, sign]) => [net, tax, net + tax].map(cents => ((sign * cents) / 100).toFixed(2)));

it('builds a valid invoice whose grand total is the gross total, for any lines', () => {
  const records = {...createErpnextRecords(), Supplier: [{name: 'Vendor'}]};
  fc.assert(
    fc.property(
      totals,
      fc.array(lineItem),
      fc.boolean(),
      ([netTotal, tax, grossTotal], lineItems, hasTax) => {
        const taxTotal = hasTax ? tax : null;
        const document = {
          ...RECEIPT_FIELDS,
          netTotal,
          taxTotal,
          grossTotal,
          lineItems,
          createdAt: new Date(),
        };
        const invoice = buildPurchaseInvoice(document, 'Vendor', ACCOUNTS);

        expect(validateInvoice(records, invoice)).toBe(Number(grossTotal));
      },
    ),
    {seed: 7, numRuns: 300},
  );
});
