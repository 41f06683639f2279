import type {DecimalString} from './documentFields.ts';
import {isDecimalString, normalizeDecimal} from './money.ts';

/** Digit groups with one repeated separator. Groups of two occur in Indian notation. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(\d{2,3}\1)*\d{3}$/;

function parseInteger(text: string): string | null {
  if (/^\d+$/.test(text)) {
    return text;
  }
  return GROUPED_INTEGER.test(text) ? text.replace(/\D/g, '') : null;
}

function parseFraction(text: string): string | null {
  const [, integerPart = '', separator = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!separator || text === separator || integerPart.includes(separator)) {
    return null;
  }
  const integerDigits = parseInteger(integerPart || '0');
  return integerDigits === null ? null : `${integerDigits}.${fraction || '0'}`;
}

function parseSigned(
  typedText: string,
  parseMagnitude: (text: string) => string | null,
): DecimalString | null {
  const text = typedText
    .trim()
    .replace(/\s/g, ' ')
    .replace(/\u2019/g, "'");
  const sign = /^[-\u2212\u2013]/.test(text) ? '-' : '';
  const magnitude = parseMagnitude(text.replace(/^[-+\u2212\u2013] ?/, ''));
  return magnitude !== null && isDecimalString(magnitude) ? sign + magnitude : null;
}

/**
 * Parses a money amount in any common notation, such as `12,50`, `1.234,56` or `1 234.56`.
 * A single separator before three digits (`1,234`) groups thousands. Returns null for other text.
 */
export function parseTypedAmount(typedText: string): DecimalString | null {
  const value = parseSigned(typedText, text => parseInteger(text) ?? parseFraction(text));
  return value === null ? null : normalizeDecimal(value);
}

/**
 * Parses a quantity, rate or unit price. Unlike in `parseTypedAmount`, a single separator is
 * always the decimal separator: `1,234` is 1.234.
 */
export function parseTypedNumber(typedText: string, minFractionDigits = 0): DecimalString | null {
  const value = parseSigned(typedText, text => parseFraction(text) ?? parseInteger(text));
  return value === null ? null : normalizeDecimal(value, minFractionDigits);
}
