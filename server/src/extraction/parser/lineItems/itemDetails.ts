import type {DecimalString} from '../../../domain/documentFields.ts';
import {multiplyDecimals, normalizeDecimal} from '../../../domain/money.ts';
import {countLetters, hasConcept} from '../text/lineQueries.ts';
import type {Line, NumberToken} from '../text/model.ts';
import {isNear, MAX_RATE, parseRate, type Rate} from '../totals/cents.ts';
import {CURRENCY_MARK_PATTERN} from '../vocabulary/currencies.ts';
import type {ItemAmount} from './itemRows.ts';

/** An item as printed. Its amount may include tax. */
export interface PrintedItem {
  description: string;
  quantity: DecimalString;
  /** Null unless quantity times unit price gives the amount. */
  unitPrice: DecimalString | null;
  cents: bigint;
  /** The row's numbers that could be its tax rate. */
  rates: Rate[];
  /** The text after the amount, such as "A", by which a till names the rate. */
  taxCode: string;
  /** False for a tip or rounding. */
  isTaxable: boolean;
}

const MIN_DESCRIPTION_LETTER_COUNT = 3;
const CURRENCY_MARKS = new RegExp(CURRENCY_MARK_PATTERN, 'g');
const UNIT_WORDS =
  /\b(?:[xlp]|st|stk|pcs?|ea|each|units?|kg|lbs?|ltr|litres?|liters?|gal|kwh|std|hrs?|hours?)\b(?:\(s\))?\.?/gi;

function getDescription(line: Line, usedNumbers: NumberToken[]): string {
  const removed = [
    ...usedNumbers,
    ...line.amounts,
    ...line.numbers.filter(number => number.fractionDigitCount > 2),
  ];
  const [description = ''] = line.cells
    .map(cell =>
      [...cell.text.split('')]
        .filter(
          (_, offset) =>
            !removed.some(
              ({start, end}) => cell.start + offset >= start && cell.start + offset < end,
            ),
        )
        .join('')
        .replace(CURRENCY_MARKS, '')
        .replace(/\(\W{0,4}\)/g, '')
        .replace(/^(?:[\s:*@.-]|[x×](?: |(?=[A-Z])))+|(?:[\s:*@/=-]| [xX×])+$/g, '')
        .replace(/ {2,}/g, ' '),
    )
    .sort((left, right) => countLetters(right) - countLetters(left));
  return countLetters(description.replace(UNIT_WORDS, '')) >= MIN_DESCRIPTION_LETTER_COUNT
    ? description
    : '';
}

function findQuantityAndPrice(
  numbers: NumberToken[],
  cents: bigint,
): [NumberToken, NumberToken] | null {
  const factors = numbers.filter(
    number => !number.isPercentage && number.cents > 0n && number.value.length < 11,
  );
  const pairs = factors.flatMap(quantity =>
    factors
      .filter(price => price !== quantity && (price.isAmount || price.fractionDigitCount >= 2))
      .filter(price =>
        isNear(
          BigInt(multiplyDecimals(multiplyDecimals(quantity.value, price.value), '100', 0)),
          cents,
        ),
      )
      .map((price): [NumberToken, NumberToken] => [quantity, price]),
  );
  return (
    pairs.find(([quantity]) => !quantity.currencyMark && quantity.fractionDigitCount === 0) ??
    pairs.find(([quantity]) => !quantity.currencyMark) ??
    null
  );
}

/** Reads an item from its row, and from the rows beside it that belong to no other item. */
export function readItem(
  lines: Line[],
  {amount, signedCents}: ItemAmount,
  itemLines: ReadonlySet<Line>,
  startsWithText: boolean,
): PrintedItem {
  const {line, span} = amount;
  const neighbours = (startsWithText ? [-1, 1] : [1, -1])
    .map(offset => lines[line.index + offset])
    .filter(
      (other): other is Line =>
        other !== undefined &&
        !itemLines.has(other) &&
        !hasConcept(other.terms, 'total', 'subtotal'),
    );
  const ownNumbers = line.numbers.filter(number => number !== span);
  const pair = [ownNumbers, ...neighbours.map(other => other.numbers)]
    .map(numbers => findQuantityAndPrice(numbers, amount.cents))
    .find(found => found !== null);
  const [firstNumber] = ownNumbers;
  const leadingQuantity =
    firstNumber?.start === 0 &&
    line.amounts.length === 1 &&
    /^[1-9]\d? ?[x×]? {1,2}\p{L}/iu.test(line.text) &&
    amount.cents % BigInt(firstNumber.value) === 0n
      ? firstNumber
      : undefined;
  const quantity = pair?.[0] ?? leadingQuantity;
  const usedNumbers: NumberToken[] = pair ?? (leadingQuantity ? [leadingQuantity] : []);
  const describingLine =
    [line, ...neighbours].find(
      other =>
        getDescription(
          other,
          other.numbers.filter(number => usedNumbers.includes(number)),
        ) !== '',
    ) ?? line;
  return {
    description:
      getDescription(
        describingLine,
        describingLine.numbers.filter(number => usedNumbers.includes(number)),
      ) ||
      (line.cells[0]?.text ?? ''),
    quantity: normalizeDecimal(quantity?.value ?? '1', 0),
    unitPrice: pair && signedCents > 0n ? normalizeDecimal(pair[1].value) : null,
    cents: signedCents,
    rates: [...ownNumbers, ...(describingLine === line ? [] : describingLine.numbers)]
      .filter(
        number =>
          number.isPercentage || (number.start > span.start && !usedNumbers.includes(number)),
      )
      .map(parseRate)
      .filter(rate => rate <= MAX_RATE),
    taxCode: line.text
      .slice(span.end)
      .replace(CURRENCY_MARKS, '')
      .replace(/[\s-]/g, '')
      .toUpperCase(),
    isTaxable: true,
  };
}

/** In two-row items, tells whether the description comes before the row with the amount. */
export function startsWithDescription(lines: Line[], firstItem: ItemAmount): boolean {
  const previous = lines[firstItem.amount.line.index - 1];
  const isHeading =
    (previous?.terms.filter(term =>
      hasConcept([term], 'description', 'quantity', 'unitPrice', 'amount', 'total'),
    ).length ?? 0) >= 2;
  return !isHeading;
}
