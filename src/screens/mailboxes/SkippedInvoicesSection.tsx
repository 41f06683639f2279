import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, CardGroup, ConfirmSheet, Icon, ListRow, SectionHeader} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {MailboxDetail} from '../../services/mailboxes/createMailboxService';
import {formatDate, toDateString} from '../../utils/formatDate';
import {SKIP_REASON_LABELS} from './mailboxMessages';
import {useMailboxAction} from './useMailboxes';

const COLLAPSED_ROW_COUNT = 5;

export function SkippedInvoicesSection({mailbox}: {mailbox: MailboxDetail}): ReactElement {
  const {mailboxes} = useServices();
  const {skippedInvoices, skippedInvoiceCount} = mailbox;
  const [isExpanded, setIsExpanded] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useMailboxAction(() =>
    mailboxes.clearSkippedInvoices(mailbox.id).finally(() => setIsConfirming(false)),
  );
  const shownInvoices = isExpanded
    ? skippedInvoices
    : skippedInvoices.slice(0, COLLAPSED_ROW_COUNT);
  const detail =
    shownInvoices.length < skippedInvoiceCount
      ? `Latest ${shownInvoices.length} of ${skippedInvoiceCount}`
      : undefined;

  return (
    <>
      {skippedInvoiceCount > 0 && (
        <>
          <SectionHeader title="Skipped invoices" detail={detail} />
          <CardGroup>
            {shownInvoices.map(({id, fileName, sender, subject, reason, receivedAt}) => (
              <View key={id} style={styles.row}>
                <Icon name="file-alert-outline" size={22} color="warningText" />
                <View style={styles.texts}>
                  <AppText weight="medium" numberOfLines={2}>
                    {subject || fileName}
                  </AppText>
                  <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                    {[sender, formatDate(toDateString(receivedAt)), subject && fileName]
                      .filter(Boolean)
                      .join(' · ')}
                  </AppText>
                  <AppText variant="caption" weight="medium" color="warningText">
                    {SKIP_REASON_LABELS[reason]}
                  </AppText>
                </View>
              </View>
            ))}
            {shownInvoices.length < skippedInvoices.length && (
              <ListRow
                icon="chevron-down"
                title="Show more"
                hasChevron={false}
                onPress={() => setIsExpanded(true)}
              />
            )}
            <ListRow
              icon="playlist-remove"
              title="Clear this list"
              hasChevron={false}
              onPress={() => setIsConfirming(true)}
            />
          </CardGroup>
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            These are still in your mailbox. Import a copy that opens, or ask the sender for a new
            one.
          </AppText>
        </>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Clear skipped invoices?"
        message="This only clears the list. The emails stay in your mailbox."
        confirmLabel="Clear"
        isLoading={clearing.isPending}
        onConfirm={clearing.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12},
  texts: {flex: 1, gap: 2},
  hint: {marginTop: 8, marginHorizontal: 4},
});
