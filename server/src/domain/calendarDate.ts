import type {DateString} from './documentFields.ts';

/** The offset of the time zone in which each calendar day starts first. */
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Checks the `YYYY-MM-DD` format and that the day exists, in the years 1900 to 2999. */
export function isDateString(text: string): boolean {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) {
    return false;
  }
  const date = new Date(`${text}T00:00:00.000Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text);
}

/** Returns the calendar date at `instant` in a zone `utcOffsetMinutes` east of UTC. */
export function getCalendarDate(instant: Date, utcOffsetMinutes: number): DateString {
  return new Date(instant.getTime() + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);
}
