// Each function copies characters that the recognizer's dictionary lacks from a second reading of
// the same line. Digits always remain those of the first reading.

/** An amount, with the single letters that the recognizer substitutes for € and £. */
const AMOUNT_WITH_SUBSTITUTES =
  /((?<![\p{L}\d])[CEFLcef&] ?)?(?<![\d.,])(\d+(?:[.,]\d{3})*[.,]\d\d)(?![.,]?\d)( ?[CEce](?![\p{L}\d]))?/gu;

const MIN_UNDELIMITED_WORD_LENGTH = 6;

export function mergeCurrencySymbols(text: string, secondReading: string): string {
  return text.replace(
    AMOUNT_WITH_SUBSTITUTES,
    (match, prefix = '', amount: string, suffix = '') => {
      const digitPattern = amount.replace(/[.,]/g, '[., ]{0,2}');
      const leadingSymbol = new RegExp(`([€£]) ?${digitPattern}(?!\\d)`).exec(secondReading);
      if (leadingSymbol) {
        return `${leadingSymbol[1]}${amount}${suffix}`;
      }
      // A letter that both readings have after the amount is a tax code.
      const trailingSymbol = new RegExp(`(?<!\\d)${digitPattern} ?€( ?\\p{L})?`, 'u').exec(
        secondReading,
      );
      return trailingSymbol ? `${prefix}${amount} €${trailingSymbol[1] ? suffix : ''}` : match;
    },
  );
}

/** Detects that the second reading has a currency symbol where `text` has an amount's first digit. */
export function hasDisputedDigit(text: string, secondReading: string): boolean {
  return [...secondReading.matchAll(/[€£] ?(\d+)[.,](\d\d)/g)].some(([, integer, fraction]) =>
    new RegExp(`\\d ?${integer}[.,]${fraction}`).test(text),
  );
}

/** Adopts each word of the second reading that differs from `text` only in its accented letters. */
export function mergeAccents(text: string, secondReading: string): string {
  const accentedWords = (secondReading.match(/\p{L}{3,}/gu) ?? []).filter(word =>
    /[À-ž]/.test(word),
  );
  return accentedWords.reduce((mergedText, word) => {
    // A long word is also recognised when the first reading lost the space next to it.
    const boundary = word.length < MIN_UNDELIMITED_WORD_LENGTH ? '[\\p{L}\\d]' : '\\d';
    const pattern = word.replace(/[À-ž]/g, '[\\p{L}\\d]');
    return mergedText.replace(new RegExp(`(?<!${boundary})${pattern}(?!${boundary})`, 'u'), word);
  }, text);
}
