import {useMutation} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {type ReactElement, useState} from 'react';
import {
  getEarliestBackfillDate,
  MAX_BACKFILL_MONTH_COUNT,
} from '../../../server/src/domain/backfillRange';
import {
  AppText,
  BottomSheet,
  Button,
  CardGroup,
  type DateRange,
  DateRangeSheet,
  Notice,
  RadioRow,
} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {formatDate, getToday, toDateString} from '../../utils/formatDate';
import {getMailboxErrorMessage} from './mailboxMessages';

const PRESET_MONTH_COUNTS = [3, 12, MAX_BACKFILL_MONTH_COUNT];

interface BackfillSheetProps {
  mailboxId: string;
  isVisible: boolean;
  onClose(): void;
}

export function formatDateRange({from, to}: DateRange): string {
  return `${formatDate(from)} – ${formatDate(to)}`;
}

function getPresetRange(monthCount: number): DateRange {
  return {from: toDateString(dayjs().subtract(monthCount, 'month')), to: getToday()};
}

export function BackfillSheet({mailboxId, isVisible, onClose}: BackfillSheetProps): ReactElement {
  const {mailboxes} = useServices();
  /** A preset's number of months, or dates from the calendar. */
  const [selection, setSelection] = useState<number | DateRange>(3);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const customRange = typeof selection === 'number' ? null : selection;
  const start = useMutation({
    mutationFn: () =>
      mailboxes.startBackfill(
        mailboxId,
        typeof selection === 'number' ? getPresetRange(selection) : selection,
      ),
    onSuccess: onClose,
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Find older invoices"
      onClose={onClose}
      onClosed={start.reset}
      footer={
        <>
          {start.error && <Notice tone="error" message={getMailboxErrorMessage(start.error)} />}
          <Button
            title="Start searching"
            isLoading={start.isPending}
            onPress={() => start.mutate()}
          />
        </>
      }>
      <AppText variant="bodySmall" color="textSecondary">
        We’ll look through the mail you received in this period. Invoices we already have aren’t
        added twice.
      </AppText>
      <CardGroup isOutlined>
        {PRESET_MONTH_COUNTS.map(monthCount => (
          <RadioRow
            key={monthCount}
            title={`Last ${monthCount} months`}
            subtitle={formatDateRange(getPresetRange(monthCount))}
            isSelected={selection === monthCount}
            onPress={() => setSelection(monthCount)}
          />
        ))}
        <RadioRow
          title="Choose dates"
          subtitle={
            customRange
              ? formatDateRange(customRange)
              : `Up to ${MAX_BACKFILL_MONTH_COUNT} months back`
          }
          isSelected={customRange !== null}
          onPress={() => setIsCalendarVisible(true)}
        />
      </CardGroup>
      <DateRangeSheet
        isVisible={isCalendarVisible}
        title="Choose dates"
        value={customRange}
        minDate={getEarliestBackfillDate(getToday())}
        maxDate={getToday()}
        onSelect={setSelection}
        onClose={() => setIsCalendarVisible(false)}
      />
    </BottomSheet>
  );
}
