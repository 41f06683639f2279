import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, CardGroup, ListRow, ProgressBar, SectionHeader} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {Mailbox} from '../../services/mailboxes/createMailboxService';
import {formatCount} from '../../utils/formatCount';
import {BackfillSheet, formatDateRange} from './BackfillSheet';
import {useMailboxAction} from './useMailboxes';

function describeRange({from, to}: Mailbox['backfill']): string {
  return from && to ? formatDateRange({from, to}) : '';
}

function describeProgress({
  backfill: {state, scannedCount, totalCount},
  errorCode,
}: Mailbox): string {
  if (state === 'failed') {
    return 'Stopped. It carries on when you reconnect.';
  }
  if (errorCode) {
    return 'Paused. It carries on when the mailbox answers.';
  }
  return totalCount === null
    ? 'Counting your emails…'
    : `${scannedCount.toLocaleString()} of ${totalCount.toLocaleString()} checked. You can leave this screen.`;
}

function BackfillProgress({mailbox}: {mailbox: Mailbox}): ReactElement {
  const {mailboxes} = useServices();
  const {found, scannedCount, totalCount} = mailbox.backfill;
  const cancellation = useMailboxAction(() => mailboxes.cancelBackfill(mailbox.id));
  return (
    <View style={styles.progress}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText weight="semiBold" isTabular>
            {formatCount(found, 'invoice')} found
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeRange(mailbox.backfill)}
          </AppText>
        </View>
        <Button
          title="Cancel"
          accessibilityLabel="Cancel the search"
          variant="tinted"
          size="small"
          isLoading={cancellation.isPending}
          onPress={cancellation.run}
        />
      </View>
      <ProgressBar
        label="Emails checked"
        percent={totalCount ? Math.round((100 * scannedCount) / totalCount) : 0}
      />
      <AppText variant="caption" color="textSecondary" isTabular>
        {describeProgress(mailbox)}
      </AppText>
    </View>
  );
}

export function BackfillSection({mailbox}: {mailbox: Mailbox}): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {backfill} = mailbox;
  const isDone = backfill.state === 'done';
  const isConnected = mailbox.state === 'connected';
  return (
    <>
      <SectionHeader title="Older invoices" />
      {backfill.state === 'running' || backfill.state === 'failed' ? (
        <CardGroup>
          <BackfillProgress mailbox={mailbox} />
        </CardGroup>
      ) : (
        <CardGroup>
          {backfill.from !== null && (
            <ListRow
              icon={isDone ? 'check-circle-outline' : 'close-circle-outline'}
              title={`${isDone ? 'Found' : 'Cancelled after finding'} ${formatCount(backfill.found, 'new invoice')}`}
              subtitle={describeRange(backfill)}
            />
          )}
          <ListRow
            icon="history"
            title="Find older invoices"
            subtitle={
              isConnected ? 'Search mail from the last 24 months' : 'Reconnect this mailbox first'
            }
            isDisabled={!isConnected}
            onPress={() => setIsSheetVisible(true)}
          />
        </CardGroup>
      )}
      <BackfillSheet
        mailboxId={mailbox.id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 10, padding: 14},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 12},
  titles: {flex: 1, gap: 2},
});
