import type {ReactElement} from 'react';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';
import {Button} from './Button';
import {type DateLimits, MonthCalendar} from './MonthCalendar';

interface DateSheetProps
  extends DateLimits, Pick<BottomSheetProps, 'isVisible' | 'title' | 'onClose'> {
  /** `YYYY-MM-DD`. */
  value: string | null;
  onSelect(date: string): void;
  /** Adds a Clear button. */
  onClear?(): void;
}

export function DateSheet({
  value,
  onSelect,
  onClear,
  minDate,
  maxDate,
  ...sheetProps
}: DateSheetProps): ReactElement {
  function selectDate(date: string): void {
    onSelect(date);
    sheetProps.onClose();
  }

  function clearDate(): void {
    onClear?.();
    sheetProps.onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      headerAction={
        onClear && value ? (
          <Button title="Clear" variant="text" size="small" onPress={clearDate} />
        ) : null
      }>
      <MonthCalendar
        initialDate={value}
        minDate={minDate}
        maxDate={maxDate}
        markedDates={value ? {[value]: {startingDay: true, endingDay: true}} : {}}
        onSelectDate={selectDate}
      />
    </BottomSheet>
  );
}
