import {getWeekStartByLocale} from 'weekstart';

export interface CalendarLocale {
  /** 0 is Sunday. */
  firstWeekday: number;
  names: Record<'dayNames' | 'dayNamesShort' | 'monthNames' | 'monthNamesShort', string[]>;
}

/** Returns the calendar conventions of `locale`, by default the device's. */
export function getCalendarLocale(
  locale: string = new Intl.DateTimeFormat().resolvedOptions().locale,
): CalendarLocale {
  // 1 January 2023 was a Sunday.
  const days = Array.from({length: 7}, (_, index) => Date.UTC(2023, 0, index + 1));
  const months = Array.from({length: 12}, (_, index) => Date.UTC(2023, index, 1));

  function formatNames(timestampsMs: number[], options: Intl.DateTimeFormatOptions): string[] {
    const formatter = new Intl.DateTimeFormat(locale, {...options, timeZone: 'UTC'});
    return timestampsMs.map(timestampMs => formatter.format(timestampMs));
  }

  return {
    // Hermes has no `Intl.Locale`, which would know the first day.
    firstWeekday: getWeekStartByLocale(locale),
    names: {
      dayNames: formatNames(days, {weekday: 'long'}),
      dayNamesShort: formatNames(days, {weekday: 'short'}),
      monthNames: formatNames(months, {month: 'long'}),
      monthNamesShort: formatNames(months, {month: 'short'}),
    },
  };
}
