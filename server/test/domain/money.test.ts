import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  compareDecimals,
  divideDecimals,
  multiplyDecimals,
  normalizeDecimal,
  sumDecimals,
} from '../../src/domain/money.ts';
import {parseTypedAmount, parseTypedNumber} from '../../src/domain/typedAmount.ts';

describe('decimal arithmetic', () => {
  it('adds without rounding error', () => {
    expect(sumDecimals(['0.1', '0.2', '999999999999999.01'])).toBe('999999999999999.31');
  });

  it('keeps the sign of a value between -1 and 0', () => {
    expect(sumDecimals(['-0.50', '0.25'])).toBe('-0.25');
  });

  it.each([
    ['1.005', '1', '1.01'],
    ['-1.005', '1', '-1.01'],
    ['0.333', '2.99', '1.00'],
  ])('rounds %s × %s half away from zero', (left, right, expected) => {
    expect(multiplyDecimals(left, right)).toBe(expected);
  });

  it('rounds a quotient', () => {
    expect(divideDecimals('10.00', '1.19')).toBe('8.40');
  });

  it('compares by value', () => {
    expect(['9.5', '-20', '10.00'].sort(compareDecimals)).toEqual(['-20', '9.5', '10.00']);
  });

  it.each([
    ['12', '12.00'],
    ['012.5000', '12.50'],
    ['1.234', '1.234'],
    ['-0.00', '0.00'],
  ])('normalises %s to %s', (value, expected) => {
    expect(normalizeDecimal(value)).toBe(expected);
  });
});

describe('parseTypedAmount', () => {
  it.each([
    ['12,50', '12.50'],
    ['12.50', '12.50'],
    ['1.234,56', '1234.56'],
    ['1,234.56', '1234.56'],
    ['1 234,56', '1234.56'],
    ['1\u202f234,56', '1234.56'],
    ['1’234.56', '1234.56'],
    ['1,23,456.00', '123456.00'],
    ['1,234', '1234.00'],
    ['0,125', '0.125'],
    [' −5, ', '-5.00'],
    [',5', '0.50'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTypedAmount(text)).toBe(expected);
  });

  it.each(['', '-', '.', 'abc', '1e3', '1.2.3', '12,34,5', '1,234,56', '12 50', '1'.repeat(16)])(
    'rejects "%s"',
    text => {
      expect(parseTypedAmount(text)).toBeNull();
    },
  );

  it('reads every amount as common locales format it', () => {
    const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE');
    fc.assert(
      fc.property(fc.integer(), locales, (cents, locale) => {
        const amount = divideDecimals(String(cents), '100');
        const text = new Intl.NumberFormat(locale, {minimumFractionDigits: 2}).format(amount);
        expect(parseTypedAmount(text)).toBe(amount);
      }),
      {seed: 1},
    );
  });
});

describe('parseTypedNumber', () => {
  it('reads a single separator as the decimal separator', () => {
    expect(parseTypedNumber('1,234')).toBe('1.234');
  });
});
