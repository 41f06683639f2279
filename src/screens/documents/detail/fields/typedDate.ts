import {isDateString} from '../../../../../server/src/domain/calendarDate';
import {formatDate} from '../../../../utils/formatDate';

export type DatePart = 'day' | 'month' | 'year';

const PART_PLACEHOLDERS: Record<DatePart, string> = {day: 'DD', month: 'MM', year: 'YYYY'};
const ISO_ORDER: DatePart[] = ['year', 'month', 'day'];

/** Returns the order in which the device's locale writes a numeric date. */
export function getDateOrder(): DatePart[] {
  const sample = new Date(2033, 10, 22).toLocaleDateString();
  const indexes = {
    day: sample.indexOf('22'),
    month: sample.indexOf('11'),
    year: sample.indexOf('33'),
  };
  const parts: DatePart[] = ['day', 'month', 'year'];
  return parts.sort((left, right) => indexes[left] - indexes[right]);
}

export function getDatePlaceholder(order: DatePart[]): string {
  return order.map(part => PART_PLACEHOLDERS[part]).join('/');
}

function getLetters(text: string): string {
  return text.toLowerCase().replace(/[\d\s.,/-]/g, '');
}

/** Matches the month names that `formatDate` writes, so that a displayed date can be edited. */
function findNamedMonth(letters: string): string | undefined {
  const months = Array.from({length: 12}, (_, index) => String(index + 1).padStart(2, '0'));
  const lengths = ['long', 'medium'] as const;
  return months.find(month =>
    lengths.some(length => getLetters(formatDate(`2000-${month}-01`, length)) === letters),
  );
}

/** Splits `080127` or `08012027`, as typed on a keypad without separators. */
function splitDigits(digits: string, order: DatePart[]): string[] {
  const yearLength = digits.length - 4;
  const pattern = order.map(part => `(\\d{${part === 'year' ? yearLength : 2}})`).join('');
  return yearLength === 2 || yearLength === 4 ? (digits.match(pattern)?.slice(1) ?? []) : [];
}

function assembleDate(values: string[], order: DatePart[], namedMonth?: string): string | null {
  const {
    day = '',
    month = namedMonth ?? '',
    year = '',
  }: Partial<Record<DatePart, string>> = Object.fromEntries(
    order.map((part, index) => [part, values[index]]),
  );
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return values.length === order.length && isDateString(date) ? date : null;
}

/** Parses `8/1/27`, `08012027`, `2027-01-08` or `8 January 2027`. Returns null for other text. */
export function parseTypedDate(text: string, order: DatePart[]): string | null {
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const [firstNumber = ''] = numbers;
  const letters = getLetters(text);
  const typedOrder = firstNumber.length === 4 ? ISO_ORDER : order;
  if (letters) {
    const numberOrder = typedOrder.filter(part => part !== 'month');
    return assembleDate(numbers, numberOrder, findNamedMonth(letters));
  }
  return assembleDate(numbers.length === 1 ? splitDigits(firstNumber, order) : numbers, typedOrder);
}
