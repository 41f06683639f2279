import dayjs from 'dayjs';
import {type ReactElement, useState} from 'react';
import {formatDate, toDateString} from '../utils/formatDate';
import {AppText} from './AppText';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';
import {Button} from './Button';
import type {DayMarking} from './CalendarDay';
import {type DateLimits, MonthCalendar} from './MonthCalendar';

/** Both dates are `YYYY-MM-DD` and inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

interface DateRangeSheetProps
  extends DateLimits, Pick<BottomSheetProps, 'isVisible' | 'title' | 'onClose'> {
  value: DateRange | null;
  onSelect(range: DateRange): void;
  /** Adds a Clear button. */
  onClear?(): void;
}

function markRange({from, to}: DateRange): Record<string, DayMarking> {
  const markedDates: Record<string, DayMarking> = {};
  for (let day = dayjs(from); !day.isAfter(to, 'day'); day = day.add(1, 'day')) {
    const date = toDateString(day);
    markedDates[date] = {startingDay: date === from, endingDay: date === to};
  }
  return markedDates;
}

function RangePicker({
  value,
  onSelect,
  onClose,
  minDate,
  maxDate,
}: DateRangeSheetProps): ReactElement {
  const [range, setRange] = useState(value);
  const [firstDate, setFirstDate] = useState<string | null>(null);

  function selectDate(date: string): void {
    const otherDate = firstDate ?? date;
    setRange(date < otherDate ? {from: date, to: otherDate} : {from: otherDate, to: date});
    setFirstDate(firstDate ? null : date);
  }

  function applyRange(): void {
    if (range) {
      onSelect(range);
      onClose();
    }
  }

  return (
    <>
      <AppText aria-live="polite" variant="bodySmall" color="textSecondary">
        {range
          ? `${formatDate(range.from)} – ${firstDate ? 'choose the last day' : formatDate(range.to)}`
          : 'Choose the first day'}
      </AppText>
      <MonthCalendar
        initialDate={value?.from ?? null}
        minDate={minDate}
        maxDate={maxDate}
        markedDates={range ? markRange(range) : {}}
        onSelectDate={selectDate}
      />
      <Button title="Use these dates" isDisabled={!range} onPress={applyRange} />
    </>
  );
}

export function DateRangeSheet(props: DateRangeSheetProps): ReactElement {
  const {isVisible, title, value, onClose, onClear} = props;

  function clearRange(): void {
    onClear?.();
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      headerAction={
        onClear && value ? (
          <Button title="Clear" variant="text" size="small" onPress={clearRange} />
        ) : null
      }>
      <RangePicker {...props} />
    </BottomSheet>
  );
}
