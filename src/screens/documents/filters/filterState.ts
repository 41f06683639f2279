import dayjs from 'dayjs';
import type {DocumentFilters} from '../../../../server/src/domain/documentQuery';
import type {DateRange} from '../../../components/DateRangeSheet';
import {toDateString} from '../../../utils/formatDate';

export interface DatePreset extends DateRange {
  label: string;
}

export function toggleValue<Value>(values: readonly Value[] | undefined, value: Value): Value[] {
  return values?.includes(value)
    ? values.filter(other => other !== value)
    : [...(values ?? []), value];
}

/** Counts the sections of the filter sheet that restrict the list. */
export function countActiveFilters(filters: DocumentFilters): number {
  const {vendors, mailboxIds, tags, statuses, dateFrom, paymentStatus, hasSyncError} = filters;
  const listCounts = [vendors, mailboxIds, tags, statuses].map(values => values?.length);
  return [...listCounts, dateFrom, paymentStatus, hasSyncError].filter(Boolean).length;
}

/** Returns the bookkeeping periods around `today`, which is `YYYY-MM-DD`. */
export function getDatePresets(today: string): DatePreset[] {
  const month = dayjs(today).startOf('month');
  const periodStarts = [
    {name: 'month', start: month, monthCount: 1},
    {name: 'quarter', start: month.subtract(month.month() % 3, 'month'), monthCount: 3},
    {name: 'year', start: month.startOf('year'), monthCount: 12},
  ];
  return periodStarts.flatMap(({name, start, monthCount}) =>
    ['This', 'Last'].map((adjective, periodOffset) => {
      const from = start.subtract(periodOffset * monthCount, 'month');
      const to = from.add(monthCount, 'month').subtract(1, 'day');
      return {label: `${adjective} ${name}`, from: toDateString(from), to: toDateString(to)};
    }),
  );
}
