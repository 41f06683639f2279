import {getDecimalSeparator, keepMinusSign, listReadings} from './typedNumber';

describe.each(['.', ','])('with the decimal separator "%s"', separator => {
  it.each([
    ['12,50', '12.50'],
    ['12.50', '12.50'],
    ['1.234,56', '1234.56'],
    ['1,234.56', '1234.56'],
    ['1 234,56', '1234.56'],
    ['1 234', '1234.00'],
    ['1.234.567', '1234567.00'],
    ['0,125', '0.125'],
    ['-12,5', '-12.50'],
  ])('reads %s as %s', (text, value) => {
    expect(listReadings(text, false, separator)).toEqual([value]);
  });
});

it.each([
  ['1,234', false, '.', ['1234.00']],
  ['1.234', false, ',', ['1234.00']],
  ['1.234', true, '.', ['1.234']],
  ['1,234', true, ',', ['1.234']],
  ['12.500', false, '.', ['12500.00', '12.50']],
  ['12,500', false, ',', ['12500.00', '12.50']],
  ['1,234', true, '.', ['1234.00', '1.234']],
])('reads %s (three decimals: %s, separator "%s") as %j', (text, allows, separator, readings) => {
  expect(listReadings(text, allows, separator)).toEqual(readings);
});

it('has no reading for malformed text', () => {
  expect(listReadings('12,,', false, '.')).toEqual([]);
});

it.each([
  ['en-GB', '.'],
  ['de-DE', ','],
])('uses the decimal separator of %s', (locale, separator) => {
  expect(getDecimalSeparator(locale)).toBe(separator);
});

it.each([
  ['9', '-12.00', '-9'],
  ['9', '12.00', '9'],
  ['12.00', '-12.00', '12.00'],
  ['9', '-9', '9'],
])('turns %s typed over %s into %s', (text, previousText, expected) => {
  expect(keepMinusSign(text, previousText)).toBe(expected);
});
