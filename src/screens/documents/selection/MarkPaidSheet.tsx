import dayjs from 'dayjs';
import {type ReactElement, useState} from 'react';
import {CardGroup, ConfirmSheet, DateSheet, ListRow} from '../../../components';
import {formatCount} from '../../../utils/formatCount';
import {formatDate, getToday} from '../../../utils/formatDate';
import {type BulkSheetProps, useBulkAction} from './useBulkAction';

export function MarkPaidSheet(props: BulkSheetProps): ReactElement {
  const {applyAction, isPending, errorMessage, closeSheet} = useBulkAction(props);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const paidAt = chosenDate ?? getToday();
  const unpaidDocuments = props.documents.filter(({isPaid}) => !isPaid);
  const paidCount = props.documents.length - unpaidDocuments.length;
  return (
    <ConfirmSheet
      isVisible={props.isVisible}
      title={`Mark ${formatCount(unpaidDocuments.length, 'document')} paid`}
      message={
        paidCount > 0
          ? `${formatCount(paidCount, 'document is', 'documents are')} paid already and won’t change.`
          : 'Choose the day the money was paid.'
      }
      confirmLabel="Mark paid"
      isLoading={isPending}
      error={errorMessage}
      onConfirm={() =>
        applyAction(unpaidDocuments, {
          type: 'mark_paid',
          paidAt,
          utcOffsetMinutes: dayjs().utcOffset(),
        })
      }
      onClose={closeSheet}
      onClosed={() => setChosenDate(null)}>
      <CardGroup isOutlined>
        <ListRow
          icon="calendar-check-outline"
          title="Paid on"
          value={formatDate(paidAt)}
          onPress={() => setIsCalendarVisible(true)}
        />
      </CardGroup>
      <DateSheet
        isVisible={isCalendarVisible}
        title="Paid on"
        value={paidAt}
        maxDate={getToday()}
        onSelect={setChosenDate}
        onClose={() => setIsCalendarVisible(false)}
      />
    </ConfirmSheet>
  );
}
