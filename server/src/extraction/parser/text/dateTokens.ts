import {isDateString} from '../../../domain/calendarDate.ts';
import {foldText} from '../../../domain/text.ts';
import {splitList, VOCABULARIES} from '../vocabulary/vocabularies.ts';
import type {DateOrder, DateReading, DateToken} from './model.ts';

interface DateFormat {
  /** Has the groups `first`, `second` and `third`, or `day`, `month` and `year`. */
  pattern: RegExp;
  orders: (DateOrder | null)[];
}

const MONTH_NUMBERS = new Map(
  VOCABULARIES.flatMap(([, {months}]) =>
    splitList(months).flatMap((spellings, monthIndex) =>
      (foldText(spellings).match(/\S+/g) ?? []).map(name => [name, monthIndex + 1] as const),
    ),
  ),
);
const MONTH_NAME = [...MONTH_NUMBERS.keys()]
  .sort((left, right) => right.length - left.length)
  .map(name => name.replace(/o/g, '[o0]').replace(/l/g, '[l1]'))
  .join('|');
const TIME = String.raw`\d{1,2} ?: ?\d\d`;
/** OCR often drops the space between a year and the time that follows it. */
const FULL_YEAR = String.raw`(?:19|20)\d\d(?!:\d\d)(?:(?!\d)|(?=\d\d?[:.]\d\d))`;
const SHORT_YEAR = String.raw`\d\d(?:(?![\d:]|[.,]\d)|(?=,?${TIME}))`;
const YEAR = `(?:${FULL_YEAR}|${SHORT_YEAR})`;
const DAY_SUFFIX = '(?:st|nd|rd|th|er|o)?';

const DATE_FORMATS: DateFormat[] = [
  {
    pattern: new RegExp(
      String.raw`(?<!\d)(?<year>(?:19|20)\d\d) ?(?<separator>[-/.年년]) ?(?<month>\d\d?) ?(?:\k<separator>|[月월]) ?(?<day>\d\d?)(?:(?!\d)|(?=${TIME}))`,
      'g',
    ),
    orders: [null],
  },
  {
    pattern: new RegExp(
      String.raw`(?<!\d|\d[/.])(?<first>\d\d?) ?(?<separator>[-/.]) ?(?<second>\d\d?) ?\k<separator> ?(?<third>${YEAR})(?![-/]\d{3})`,
      'g',
    ),
    orders: ['dmy', 'mdy', 'ymd'],
  },
  {
    pattern: new RegExp(
      String.raw`(?<![\d:])(?<first>\d\d?)(?<separator>[-/.,]) ?(?<second>\d\d?)[-/., ] ?(?<third>20\d\d)(?!\d)`,
      'g',
    ),
    orders: ['dmy', 'mdy'],
  },
  {
    // OCR lost or added a mark in a separator.
    pattern: new RegExp(
      String.raw`(?<![\d:.,]|\d )(?<first>\d\d)[-/.,: ]{1,3}(?<second>\d\d)(?<separator>[-/. ])(?<third>20\d\d)(?!\d)`,
      'g',
    ),
    orders: ['dmy', 'mdy'],
  },
  {
    // A number that OCR joined to the date. The time shows that the date is one.
    pattern: new RegExp(
      String.raw`(?<first>\d\d)(?<separator>/)(?<second>\d\d)/(?<third>20\d\d)(?= ?${TIME})`,
      'g',
    ),
    orders: ['dmy', 'mdy'],
  },
  {
    pattern: new RegExp(
      String.raw`(?<![\d:#])(?<day>\d\d?)${DAY_SUFFIX}[-/. ]{0,3}(?:de |of )?(?<month>${MONTH_NAME})(?! ?\d\d?(?:, ?| )(?:20\d\d|' ?\d\d))[-/.,' ]{0,3}(?:del? )?(?<year>${YEAR})`,
      'g',
    ),
    orders: [null],
  },
  {
    pattern: new RegExp(
      String.raw`(?<![a-z])(?<month>${MONTH_NAME})[-/. ]{0,3}(?!\d\d?[.,]\d\d(?!\d))(?<day>\d\d|\d(?!\d))${DAY_SUFFIX}(?:[-/.,'’ ]{1,4}|(?=\d{3}))(?<year>${YEAR})`,
      'g',
    ),
    orders: [null],
  },
  {
    pattern: new RegExp(
      String.raw`(?<!\d)(?<year>20\d\d)[-/ ](?<month>${MONTH_NAME})[-/ ](?<day>\d\d?)(?!\d)`,
      'g',
    ),
    orders: [null],
  },
];

function createDate(year = '', month = '', day = ''): string {
  const monthNumber = /[a-z]/.test(month)
    ? MONTH_NUMBERS.get(month.replace(/0/g, 'o').replace(/1/g, 'l'))
    : month;
  return [year.padStart(4, '20'), monthNumber, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

function getReadings(groups: Record<string, string>, orders: DateFormat['orders']): DateReading[] {
  const {first = '', second, third = '', year, month, day} = groups;
  return orders
    .filter(order => order !== 'ymd' || (first.length === 2 && third.length === 2))
    .map(order => {
      const dates = {
        dmy: createDate(third, second, first),
        mdy: createDate(third, first, second),
        ymd: createDate(first, second, third),
      };
      return {order, date: order ? dates[order] : createDate(year, month, day)};
    })
    .filter(({date}) => isDateString(date));
}

/** Lowercases and removes accents without moving any character. */
function foldInPlace(text: string): string {
  return text
    .replace(/[^\0-\x7f]/g, letter => foldText(letter).replace(/^.{2,}$|^$/su, letter))
    .replace(/[A-Z]/g, letter => letter.toLowerCase());
}

export function findDateTokens(text: string): DateToken[] {
  const tokens: DateToken[] = [];
  const foldedText = foldInPlace(text);
  for (const {pattern, orders} of DATE_FORMATS) {
    for (const {0: matchedText, index: start, groups = {}} of foldedText.matchAll(pattern)) {
      const end = start + matchedText.length;
      const readings = getReadings(groups, orders);
      if (readings.length > 0 && !tokens.some(token => token.start < end && start < token.end)) {
        tokens.push({
          start,
          end,
          readings,
          separator: groups.separator ?? '',
          hasFullYear: (groups.year ?? groups.third)?.length === 4,
          hasTime: /\d ?: ?[0-5]\d/.test(text),
        });
      }
    }
  }
  return tokens.sort((left, right) => left.start - right.start);
}
