import type {DecimalString} from '../../../domain/documentFields.ts';
import {divideDecimals, multiplyDecimals, normalizeDecimal} from '../../../domain/money.ts';
import type {NumberToken} from '../text/model.ts';

/** A tax rate in thousandths of a percent: 8.875% is 8875. */
export type Rate = bigint;

const FULL_RATE: Rate = 100_000n;
/** No common VAT or sales tax is higher. */
export const MAX_RATE: Rate = 28_000n;

export function formatCents(cents: bigint): DecimalString {
  return divideDecimals(cents.toString(), '100');
}

export function parseRate(number: NumberToken): Rate {
  return BigInt(multiplyDecimals(number.value, '1000', 0));
}

export function formatRate(rate: Rate): DecimalString {
  return normalizeDecimal(divideDecimals(rate.toString(), '1000', 3), 0);
}

export function sumCents(values: bigint[]): bigint {
  return values.reduce((sum, value) => sum + value, 0n);
}

export function getMagnitude(cents: bigint): bigint {
  return cents < 0n ? -cents : cents;
}

export function isNear(left: bigint, right: bigint, tolerance = 1n): boolean {
  return getMagnitude(left - right) <= tolerance;
}

export function compareCents(left: bigint, right: bigint): number {
  return Number(left > right) - Number(left < right);
}

/** Returns `cents * numerator / denominator`, rounded half away from zero. */
export function scaleCents(cents: bigint, numerator: bigint, denominator: bigint): bigint {
  const doubled = (2n * cents * numerator) / denominator;
  return (doubled + (doubled < 0n ? -1n : 1n)) / 2n;
}

export function getAddedTax(net: bigint, rate: Rate): bigint {
  return scaleCents(net, rate, FULL_RATE);
}

export function getIncludedTax(gross: bigint, rate: Rate): bigint {
  return scaleCents(gross, rate, FULL_RATE + rate);
}

export function getGrossFromTax(tax: bigint, rate: Rate): bigint {
  return scaleCents(tax, FULL_RATE + rate, rate);
}

export function isPlausibleTax(tax: bigint, net: bigint): boolean {
  return net > 0n && tax <= getAddedTax(net, MAX_RATE) + 1n;
}

/** Returns the multiple of 0.5% that turns `net` into `tax`, or null when there is none. */
export function inferRate(net: bigint, tax: bigint): Rate | null {
  const rate = net > 0n ? scaleCents(tax, FULL_RATE / 500n, net) * 500n : null;
  return rate !== null && isNear(getAddedTax(net, rate), tax, net < 1000n ? 0n : 1n) ? rate : null;
}
