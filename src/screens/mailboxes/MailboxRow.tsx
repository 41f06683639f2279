import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, StatusChip, Touchable} from '../../components';
import {type Mailbox, MAILBOX_PROVIDER_NAMES} from '../../services/mailboxes/createMailboxService';
import {describeLastFetch, getMailboxStatus} from './mailboxMessages';
import {ProviderBadge} from './ProviderBadge';

interface MailboxRowProps {
  mailbox: Mailbox;
  onPress?(): void;
}

export function MailboxRow({mailbox, onPress}: MailboxRowProps): ReactElement {
  const content = (
    <>
      <ProviderBadge provider={mailbox.provider} />
      <View style={styles.texts}>
        <AppText weight="semiBold" numberOfLines={onPress && 3}>
          {/* A zero-width space lets a long address wrap before the @. */}
          {mailbox.address.replace('@', '\u200b@')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeLastFetch(mailbox)}
        </AppText>
        <View style={styles.chips}>
          <StatusChip {...getMailboxStatus(mailbox)} />
          <StatusChip label={MAILBOX_PROVIDER_NAMES[mailbox.provider]} tone="neutral" />
        </View>
      </View>
    </>
  );
  return onPress ? (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14},
  texts: {flex: 1, gap: 2},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4},
});
