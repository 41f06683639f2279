import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {isDateString} from '../../../src/domain/calendarDate.ts';
import {isDecimalString} from '../../../src/domain/money.ts';
import {areLineItemsConsistent} from '../../../src/domain/totalsCheck.ts';
import {INVOICE_LAYOUTS, RECEIPT_LAYOUTS} from './layouts/allLayouts.ts';
import {parseText} from './parseText.ts';

const SETTINGS = {seed: 20250314, numRuns: 150};
const LAYOUT_ROWS = [...RECEIPT_LAYOUTS, ...INVOICE_LAYOUTS].flatMap(({text}) => text.split('\n'));

function formatAmount(cents: number, groupSeparator = '', decimalSeparator = '.') {
  const digits = String(cents).padStart(3, '0');
  return (
    digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, groupSeparator) +
    decimalSeparator +
    digits.slice(-2)
  );
}

function expectWellFormed(parsed: ReturnType<typeof parseText>) {
  const amounts = [parsed.netTotal, parsed.taxTotal, parsed.grossTotal];
  expect(amounts.filter(amount => amount !== null && !isDecimalString(amount))).toEqual([]);
  expect(
    [parsed.invoiceDate, parsed.dueDate].filter(date => date !== null && !isDateString(date)),
  ).toEqual([]);
  expect(
    Object.values(parsed.evidence).filter(({confidence}) => !(confidence >= 0 && confidence <= 1)),
  ).toEqual([]);
  expect(areLineItemsConsistent(parsed)).toBe(true);
}

describe('parseDocument', () => {
  it('reads any amount in any common notation', () => {
    const notations = fc.constantFrom(
      ['', '.'],
      ['', ','],
      [',', '.'],
      ['.', ','],
      [' ', ','],
      ['\u202f', ','],
      ["'", '.'],
    );
    const affixes = fc.constantFrom(
      ['', ''],
      ['$', ''],
      ['€ ', ''],
      ['', ' €'],
      ['CHF ', ''],
      ['RM', ''],
    );
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 999_999_999}),
        notations,
        affixes,
        (cents, [group, decimal], [prefix, suffix]) => {
          const parsed = parseText(
            `Total  ${prefix}${formatAmount(cents, group, decimal)}${suffix}`,
          );

          expect(parsed.grossTotal).toBe(formatAmount(cents));
        },
      ),
      SETTINGS,
    );
  });

  it('reads any date with a month name in any of the six languages', () => {
    const dates = fc.date({
      min: new Date('2005-01-01'),
      max: new Date('2026-06-01'),
      noInvalidDate: true,
    });
    const locales = fc.constantFrom('en-GB', 'en-US', 'de', 'fr', 'es', 'it', 'nl');
    fc.assert(
      fc.property(dates, locales, fc.constantFrom('long', 'short'), (date, locale, month) => {
        const text = date.toLocaleDateString(locale, {
          day: 'numeric',
          month,
          year: 'numeric',
          timeZone: 'UTC',
        });

        expect(parseText(text).invoiceDate).toBe(date.toISOString().slice(0, 10));
      }),
      SETTINGS,
    );
  });

  it('reads the totals of any consistent receipt', () => {
    const prices = fc.array(fc.integer({min: 100, max: 50_000}), {minLength: 1, maxLength: 8});
    fc.assert(
      fc.property(
        prices,
        fc.constantFrom(5, 7, 19, 20, 25),
        fc.integer({min: 0, max: 5000}),
        (itemPrices, rate, change) => {
          const net = itemPrices.reduce((sum, price) => sum + price);
          const tax = Math.round((net * rate) / 100);
          const rows = {
            Subtotal: net,
            [`VAT ${rate}%`]: tax,
            Total: net + tax,
            Cash: net + tax + change,
            Change: change,
          };
          const parsed = parseText(
            [...itemPrices.map(price => ['Goods', price] as const), ...Object.entries(rows)]
              .map(([label, cents]) => label.padEnd(12) + formatAmount(cents).padStart(10))
              .join('\n'),
          );

          expect(parsed).toMatchObject({
            netTotal: formatAmount(net),
            taxTotal: formatAmount(tax),
            grossTotal: formatAmount(net + tax),
          });
          expect(parsed.lineItems.map(item => item.amount)).toEqual(
            itemPrices.map(price => formatAmount(price)),
          );
        },
      ),
      SETTINGS,
    );
  });

  it('returns well-formed values for any mixture of real rows and noise', () => {
    const rows = fc.oneof(
      {weight: 6, arbitrary: fc.constantFrom(...LAYOUT_ROWS)},
      {weight: 1, arbitrary: fc.string({unit: 'binary'})},
      {
        weight: 2,
        arbitrary: fc.stringMatching(/^(Total|VAT|Net|Tip|IBAN DE)?[-0-9.,%€/: ]{0,30}$/),
      },
    );
    fc.assert(
      fc.property(fc.array(rows, {maxLength: 40, size: 'max'}), textRows =>
        expectWellFormed(parseText(textRows.join('\n'))),
      ),
      SETTINGS,
    );
  });

  it.each(['1', '1,', '1 ', 'a.', 'Total 1.00 ', 'VAT 7% 1.00  ', '01/02/25 ', 'GmbH '])(
    'returns well-formed values for very long rows of %j',
    unit => expectWellFormed(parseText(`${unit.repeat(5000)}\n`.repeat(20))),
  );
});
