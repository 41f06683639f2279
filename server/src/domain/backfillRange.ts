import type {DateString} from './documentFields.ts';

export const MAX_BACKFILL_MONTH_COUNT = 24;

export interface BackfillRangeError {
  field: 'from' | 'to';
  code: 'too_early' | 'after_end' | 'in_future';
}

export function getEarliestBackfillDate(today: DateString): DateString {
  const year = Number(today.slice(0, 4)) - MAX_BACKFILL_MONTH_COUNT / 12;
  // Two years before a leap year there is no 29 February.
  return `${year}${today.slice(4).replace('-02-29', '-02-28')}`;
}

export function validateBackfillRange(
  {from, to}: {from: DateString; to: DateString},
  today: DateString,
): BackfillRangeError | null {
  if (from > to) {
    return {field: 'from', code: 'after_end'};
  }
  if (from < getEarliestBackfillDate(today)) {
    return {field: 'from', code: 'too_early'};
  }
  return to > today ? {field: 'to', code: 'in_future'} : null;
}
