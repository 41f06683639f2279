import dayjs, {type Dayjs} from 'dayjs';

// A calendar date is formatted as midnight UTC in the UTC zone, so that it never shifts.
const FORMAT_OPTIONS = {
  short: {day: 'numeric', month: 'short', timeZone: 'UTC'},
  medium: {day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC'},
  long: {day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC'},
  month: {month: 'long', year: 'numeric', timeZone: 'UTC'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

const formatterCache = new Map<FormatName, Intl.DateTimeFormat>();

function formatCalendarDate(date: string, formatName: FormatName): string {
  const timestampMs = Date.parse(`${date}T00:00:00Z`);
  if (Number.isNaN(timestampMs)) {
    return date;
  }
  const formatter =
    formatterCache.get(formatName) ??
    new Intl.DateTimeFormat(undefined, FORMAT_OPTIONS[formatName]);
  formatterCache.set(formatName, formatter);
  return formatter.format(timestampMs);
}

/** Returns the calendar date of `instant` in the device's time zone, as `YYYY-MM-DD`. */
export function toDateString(instant: Dayjs | string | number): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getToday(): string {
  return toDateString(Date.now());
}

/** Formats `YYYY-MM-DD` as "8 Jan" (`short`), "8 Jan 2027" (`medium`) or "8 January 2027". */
export function formatDate(date: string, length: 'short' | 'medium' | 'long' = 'medium'): string {
  return formatCalendarDate(date, length);
}

/** Formats `YYYY-MM-DD` as "January 2027". */
export function formatMonth(date: string): string {
  return formatCalendarDate(date, 'month');
}

/** Formats an ISO timestamp or epoch milliseconds as "12:44" in the device's current time zone. */
export function formatTime(instant: string | number): string {
  return new Date(instant).toLocaleTimeString(undefined, {hour: 'numeric', minute: '2-digit'});
}

/** Formats the day of an instant as "Today", "Yesterday" or "8 Jan 2027". */
export function formatDay(instant: string | number): string {
  const date = toDateString(instant);
  const dayNames = {[getToday()]: 'Today', [toDateString(dayjs().subtract(1, 'day'))]: 'Yesterday'};
  return dayNames[date] ?? formatDate(date);
}

/** Formats an instant as "Today, 12:44", "Yesterday, 12:44" or "8 Jan 2027, 12:44". */
export function formatDateTime(instant: string | number): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}
