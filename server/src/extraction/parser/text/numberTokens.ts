import {multiplyDecimals} from '../../../domain/money.ts';
import {CURRENCY_MARK_PATTERN} from '../vocabulary/currencies.ts';
import type {NumberToken} from './model.ts';

export type DecimalSeparator = '.' | ',' | null;

const MAX_INTEGER_DIGIT_COUNT = 10;
const SPACE_GROUPED_NUMBER = String.raw`(?<![\d.,/-])[1-9]\d{0,2}(?: \d{3}){1,3}[.,]\d\d(?!\d)`;
const BARE_FRACTION = String.raw`(?<![\w.,)])\.\d\d(?![\d.,])`;
/** OCR puts spaces around the decimal separator: `170. 00`. */
const DIGIT_RUN = String.raw`\d(?:\d|[.,'’](?=\d)|(?<![.,]\d\d) ?[.,] ?(?=\d\d(?!\d|[.,:/]\d)))*`;
const NUMBER_PATTERN = new RegExp(`${BARE_FRACTION}|${DIGIT_RUN}`, 'g');
const GROUPED_NUMBER_PATTERN = new RegExp(
  `${SPACE_GROUPED_NUMBER}|${BARE_FRACTION}|${DIGIT_RUN}`,
  'g',
);
const MARK_BEFORE = new RegExp(`(${CURRENCY_MARK_PATTERN})\\.?\\)?[ :]{0,3}-? ?$`);
const MARK_AFTER = new RegExp(`^(?:[.,]-{1,2})? {0,2}(${CURRENCY_MARK_PATTERN})(?! ?-?\\d)`);
const MINUS_BEFORE = new RegExp(
  `(?:(?:^|[^\\d-])-|(?:^|  |: ?)- )(?:(?:${CURRENCY_MARK_PATTERN}) ?)?$`,
);
const MINUS_AFTER = /^(?: ?[€$£])?(?:-(?![\d-])| -$| ?CR\b)/;
const UNIT_AFTER =
  /^ ?(?:kg|g|lbs?|oz|ml|cl|ltrs?|lit(?:re|er|ri|ro)s?|gal|kwh|km|mi|uhr|[ap]m)\b/i;

/** Replaces letters that OCR reads in place of digits. The length of `text` is unchanged. */
export function repairDigits(text: string): string {
  return text.replace(/(?<![A-Za-z])[\dOoIl]{1,8}(?: ?[.,/][\dOoIlC]{2,4}){1,2}(?![a-z])/g, run =>
    /\d/.test(run) ? run.replace(/[OoC]/g, '0').replace(/[Il]/g, '1') : run,
  );
}

/** Returns the separator that most numbers with two decimals use, or null when amounts are whole. */
export function detectDecimalSeparator(texts: string[]): DecimalSeparator {
  const separators = texts.flatMap(text => text.match(/(?<=\d)[.,](?= ?\d\d(?![\d.,%]))/g) ?? []);
  const commaCount = separators.filter(separator => separator === ',').length;
  const groupCount = texts.flatMap(
    text => text.match(/[1-9]\d{0,2}[.,]\d\d0(?![\d.,])/g) ?? [],
  ).length;
  // Prices in thousands, as in rupiah, beside a few quantities with decimals.
  if (separators.length === 0 || groupCount > separators.length * 2 + 1) {
    return null;
  }
  return commaCount * 2 > separators.length ? ',' : '.';
}

function parseDigitRun(run: string, decimalSeparator: DecimalSeparator): string | null {
  const compactRun = run.replace(/ ?([.,]) ?/g, '$1');
  const groups = compactRun.split(/\D/);
  const separators = compactRun.match(/\D/g) ?? [];
  const [firstGroup = ''] = groups;
  const lastSeparator = separators.at(-1);
  const hasFraction =
    (lastSeparator === '.' || lastSeparator === ',') &&
    (groups.at(-1)?.length !== 3 ||
      separators[0] !== lastSeparator ||
      (separators.length === 1 &&
        (lastSeparator === decimalSeparator || firstGroup === '0' || firstGroup.length > 3)));
  const fraction = hasFraction ? groups.pop() : undefined;
  // Indian numbers have groups of two before the last group of three.
  const isGroupingValid =
    groups.length === 1 || /^\d{1,3}( \d{2,3}){0,3} \d{3}$/.test(groups.join(' '));
  const integerDigits = groups.join('') || '0';
  if (!isGroupingValid || integerDigits.length > MAX_INTEGER_DIGIT_COUNT) {
    return null;
  }
  const integer = BigInt(integerDigits).toString();
  return fraction ? `${integer}.${fraction.slice(0, 6)}` : integer;
}

function createNumberToken(text: string, start: number, end: number, value: string): NumberToken {
  const before = text.slice(Math.max(0, start - 10), start);
  const after = text.slice(end, end + 10);
  const fractionDigitCount = value.split('.')[1]?.length ?? 0;
  const isPercentage = /^ ?%/.test(after);
  const currencyMark = MARK_BEFORE.exec(before)?.[1] ?? MARK_AFTER.exec(after)?.[1] ?? null;
  const hasEmptyFraction = /^(?:[.,]-|\/-)/.test(after);
  const isWholeAmount =
    fractionDigitCount < 2 &&
    (hasEmptyFraction ||
      (currencyMark !== null && !/^[\p{L}/:-]|^ ?x/u.test(after.replace(currencyMark, ''))));
  return {
    start,
    end,
    value,
    cents: BigInt(multiplyDecimals(value, '100', 0)),
    fractionDigitCount,
    isNegative:
      MINUS_BEFORE.test(before) ||
      MINUS_AFTER.test(after) ||
      (/(?:^|\s)[(<][$€£]?$/.test(before) && /^[)>]/.test(after)),
    isPercentage,
    isAmount:
      !isPercentage && (fractionDigitCount === 2 || isWholeAmount) && !UNIT_AFTER.test(after),
    currencyMark,
  };
}

/** Finds the numbers in `text`, in which dates are already blanked. */
export function findNumberTokens(text: string, decimalSeparator: DecimalSeparator): NumberToken[] {
  // With a decimal point, "2 150.00" after a description is more often a quantity and a price.
  const hasSpaceGroups =
    decimalSeparator === ',' ||
    /(?:^| {2}|[A-Z]{3} |: )\d{1,3}(?: \d{3}){1,3}\.\d\d(?:$| {2})/.test(text);
  return [...text.matchAll(hasSpaceGroups ? GROUPED_NUMBER_PATTERN : NUMBER_PATTERN)].flatMap(
    ({0: run, index}) => {
      const value = parseDigitRun(run, decimalSeparator);
      return value === null ? [] : [createNumberToken(text, index, index + run.length, value)];
    },
  );
}
