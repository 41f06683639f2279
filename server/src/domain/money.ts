import type {DecimalString} from './documentFields.ts';

/** Plain notation with at most 15 integer digits and 12 fraction digits. */
const DECIMAL_PATTERN = /^-?\d{1,15}(\.\d{1,12})?$/;
const SCALE = 12;
const ONE = BigInt('1' + '0'.repeat(SCALE));
const ZERO = BigInt(0);

export function isDecimalString(text: string): boolean {
  return DECIMAL_PATTERN.test(text);
}

/** Returns `value` as an integer multiple of 10^-12. Further fraction digits are truncated. */
export function toScaledInteger(value: DecimalString): bigint {
  const [integerDigits = '', fractionDigits = ''] = value.split('.');
  return BigInt(integerDigits + fractionDigits.slice(0, SCALE).padEnd(SCALE, '0'));
}

function formatScaledInteger(scaled: bigint, minFractionDigits: number): DecimalString {
  const digits = (scaled < ZERO ? -scaled : scaled).toString().padStart(SCALE + 1, '0');
  const fraction = digits.slice(-SCALE).replace(/0+$/, '').padEnd(minFractionDigits, '0');
  return (scaled < ZERO ? '-' : '') + digits.slice(0, -SCALE) + (fraction ? `.${fraction}` : '');
}

/** Divides and rounds half away from zero. */
function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const doubled = (dividend * BigInt(2)) / divisor;
  return (doubled + BigInt(doubled < ZERO ? -1 : 1)) / BigInt(2);
}

function formatQuotient(dividend: bigint, divisor: bigint, fractionDigits: number): DecimalString {
  const unit = BigInt('1' + '0'.repeat(SCALE - fractionDigits));
  return formatScaledInteger(divideRounded(dividend, divisor * unit) * unit, fractionDigits);
}

/** Returns the canonical form: no redundant zeros, but at least `minFractionDigits` decimals. */
export function normalizeDecimal(value: DecimalString, minFractionDigits = 2): DecimalString {
  return formatScaledInteger(toScaledInteger(value), minFractionDigits);
}

export function sumDecimals(values: readonly DecimalString[]): DecimalString {
  const sum = values.reduce((total, value) => total + toScaledInteger(value), ZERO);
  return formatScaledInteger(sum, 2);
}

export function subtractDecimals(minuend: DecimalString, subtrahend: DecimalString): DecimalString {
  return formatScaledInteger(toScaledInteger(minuend) - toScaledInteger(subtrahend), 2);
}

export function negateDecimal(value: DecimalString): DecimalString {
  return formatScaledInteger(-toScaledInteger(value), 2);
}

/** Rounds the product half away from zero to `fractionDigits`. */
export function multiplyDecimals(
  left: DecimalString,
  right: DecimalString,
  fractionDigits = 2,
): DecimalString {
  return formatQuotient(toScaledInteger(left) * toScaledInteger(right), ONE, fractionDigits);
}

/** Rounds the quotient half away from zero to `fractionDigits`. Throws when `divisor` is zero. */
export function divideDecimals(
  dividend: DecimalString,
  divisor: DecimalString,
  fractionDigits = 2,
): DecimalString {
  return formatQuotient(toScaledInteger(dividend) * ONE, toScaledInteger(divisor), fractionDigits);
}

export function compareDecimals(left: DecimalString, right: DecimalString): -1 | 0 | 1 {
  const difference = toScaledInteger(left) - toScaledInteger(right);
  if (difference === ZERO) {
    return 0;
  }
  return difference < ZERO ? -1 : 1;
}

export function isNegativeDecimal(value: DecimalString): boolean {
  return toScaledInteger(value) < ZERO;
}

export function isWithinTolerance(
  left: DecimalString,
  right: DecimalString,
  tolerance: DecimalString,
): boolean {
  return compareDecimals(subtractDecimals(left, right).replace('-', ''), tolerance) <= 0;
}
