import type {DecimalString} from '../../../../../server/src/domain/documentFields';
import {parseTypedAmount, parseTypedNumber} from '../../../../../server/src/domain/typedAmount';
import {formatMoney} from '../../../../utils/formatMoney';

/** Returns the separator that the locale's decimal keypad offers. */
export function getDecimalSeparator(locale?: string): string {
  return formatMoney('1', null, {locale}).includes(',') ? ',' : '.';
}

export function hasThreeDecimals(currency: string | null): boolean {
  return /\d{3}/.test(formatMoney('1', currency, {locale: 'en'}));
}

/**
 * Returns the values that `text` can mean: none when it is malformed, and two when it is ambiguous.
 * In `1.234` the separator can group thousands or start the decimals. It is resolved only when the
 * locale's notation and `allowsThreeDecimals` agree, since the wrong reading is off by 1000 times.
 */
export function listReadings(
  text: string,
  allowsThreeDecimals: boolean,
  decimalSeparator = getDecimalSeparator(),
): DecimalString[] {
  const groupedReading = parseTypedAmount(text);
  const decimalReading = parseTypedNumber(text, 2);
  if (groupedReading === null || decimalReading === null) {
    return [];
  }
  if (text.includes(decimalSeparator) !== allowsThreeDecimals) {
    return [...new Set([groupedReading, decimalReading])];
  }
  return [allowsThreeDecimals ? decimalReading : groupedReading];
}

/** Keeps the minus of `previousText` when a digit replaces all of it. The keypad has no minus key. */
export function keepMinusSign(text: string, previousText: string): string {
  const isReplacement = /^\d$/.test(text) && /^[-\u2212].{2}/.test(previousText);
  return isReplacement ? `-${text}` : text;
}
