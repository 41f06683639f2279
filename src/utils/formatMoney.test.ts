import fc from 'fast-check';
import {formatDecimal, formatMoney} from './formatMoney';

const LOCALES = ['en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'ja-JP', 'ar-EG'];

it('matches Intl for amounts that a double represents exactly enough', () => {
  const property = fc.property(
    fc.integer({min: -999_999_999, max: 999_999_999}),
    fc.constantFrom(...LOCALES),
    fc.constantFrom('GBP', 'EUR', 'CHF', 'KWD'),
    (cents, locale, currency) => {
      const expected = new Intl.NumberFormat(locale, {style: 'currency', currency}).format(
        cents / 100,
      );
      expect(formatMoney((cents / 100).toFixed(2), currency, {locale})).toBe(expected);
    },
  );
  fc.assert(property, {seed: 1, numRuns: 300});
});

it.each([
  ['beyond double precision', '9007199254740993.01', 'GBP', '£9,007,199,254,740,993.01'],
  ['with more decimals than the currency', '1.459', 'GBP', '£1.459'],
  ['in a currency without decimals', '1200.00', 'JPY', 'JP¥1,200'],
  ['between -1 and 0', '-0.5', 'GBP', '-£0.50'],
  ['of negative zero', '-0.00', 'GBP', '£0.00'],
  ['without a currency', '1140', null, '1,140.00'],
  ['with a malformed currency', '5', 'pounds', '5.00'],
])('formats an amount %s', (_, amount, currency, expected) => {
  expect(formatMoney(amount, currency, {locale: 'en-GB'})).toBe(expected);
});

it('drops the trailing zeros of a quantity', () => {
  expect(formatDecimal('1200.500', {locale: 'de-DE'})).toBe('1.200,5');
});
