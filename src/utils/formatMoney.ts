interface LocaleOptions {
  /** Defaults to the device's locale. */
  locale?: string;
}

const DECIMAL_PATTERN = /^(-?)0*(\d+)(?:\.(\d*?)0*)?$/;
const CURRENCY_PATTERN = /^[A-Z]{3}$/;
const DEFAULT_FRACTION_DIGIT_COUNT = 2;
const MAX_FRACTION_DIGIT_COUNT = 20;

// Constructing a formatter calls into the operating system on Hermes, which is slow in a list.
const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(
  locale: string | undefined,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/**
 * Hermes formats only floating-point numbers, and lacks `formatToParts` on iOS. `Intl` therefore
 * formats a template with the same sign and digit count, whose digits are then replaced.
 */
function formatExactly(
  decimal: string,
  minFractionDigitCount: number,
  locale: string | undefined,
  options: Intl.NumberFormatOptions,
): string {
  const [, sign, integerDigits, significantFraction = ''] = DECIMAL_PATTERN.exec(decimal) ?? [];
  if (!integerDigits || significantFraction.length > MAX_FRACTION_DIGIT_COUNT) {
    return decimal;
  }
  const fractionDigits = significantFraction.padEnd(minFractionDigitCount, '0');
  const digits = integerDigits + fractionDigits;
  const isNegative = sign === '-' && /[1-9]/.test(digits);
  const template = getFormatter(locale, {
    ...options,
    minimumFractionDigits: fractionDigits.length,
    maximumFractionDigits: fractionDigits.length,
  }).format(Number('1'.repeat(integerDigits.length)) * (isNegative ? -1 : 1));

  const localDigitsDescending = [...getFormatter(locale, {useGrouping: false}).format(9876543210)];
  let digitIndex = 0;
  return [...template]
    .map(character =>
      localDigitsDescending.includes(character)
        ? localDigitsDescending[9 - Number(digits[digitIndex++])]
        : character,
    )
    .join('');
}

/** Formats a decimal string without rounding. Without a valid `currency` it shows no symbol. */
export function formatMoney(
  amount: string,
  currency: string | null,
  {locale}: LocaleOptions = {},
): string {
  if (!currency || !CURRENCY_PATTERN.test(currency)) {
    return formatExactly(amount, DEFAULT_FRACTION_DIGIT_COUNT, locale, {});
  }
  const options = {style: 'currency', currency} as const;
  const {minimumFractionDigits = DEFAULT_FRACTION_DIGIT_COUNT} = getFormatter(
    locale,
    options,
  ).resolvedOptions();
  return formatExactly(amount, minimumFractionDigits, locale, options);
}

/** Formats a decimal string such as a quantity or a tax rate, without trailing zeros. */
export function formatDecimal(decimal: string, {locale}: LocaleOptions = {}): string {
  return formatExactly(decimal, 0, locale, {});
}
