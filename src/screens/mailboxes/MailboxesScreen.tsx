import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionSheet, Button, CardGroup, EmptyState, Notice} from '../../components';
import type {RootScreenProps} from '../../navigation/types';
import {
  MAILBOX_PROVIDER_NAMES,
  type MailboxProvider,
} from '../../services/mailboxes/createMailboxService';
import {MailboxQueryScreen} from './MailboxQueryScreen';
import {MailboxRow, PROVIDER_ICONS} from './MailboxRow';
import {useMailboxConnector, useMailboxList} from './useMailboxes';

const PROVIDER_SUBTITLES: Record<MailboxProvider, string> = {
  gmail: 'Including Google Workspace',
  outlook: 'Including Microsoft 365 and Hotmail',
  yahoo: 'Sign in with your Yahoo account',
  imap: 'Any mailbox that supports IMAP',
};

export function MailboxesScreen({navigation}: RootScreenProps<'Mailboxes'>): ReactElement {
  const query = useMailboxList();
  const {connect, isConnecting, errorMessage} = useMailboxConnector();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const mailboxes = (query.data?.items ?? []).filter(mailbox => !mailbox.isArchived);
  const actions = (query.data?.providers ?? []).map(provider => ({
    title: provider === 'imap' ? 'Another provider' : MAILBOX_PROVIDER_NAMES[provider],
    subtitle: PROVIDER_SUBTITLES[provider],
    icon: PROVIDER_ICONS[provider],
    onPress: () => connect(provider),
  }));
  const addButton = (
    <Button
      title={isConnecting ? 'Connecting…' : 'Add a mailbox'}
      icon="plus"
      isLoading={isConnecting}
      onPress={() => setIsSheetVisible(true)}
    />
  );

  return (
    <>
      <MailboxQueryScreen query={query}>
        {() => (
          <View style={styles.content}>
            {errorMessage && (
              <Notice tone="error" title="Couldn’t connect" message={errorMessage} />
            )}
            {mailboxes.length === 0 ? (
              <EmptyState
                icon="email-fast-outline"
                title="Get invoices from your inbox"
                message="Connect a mailbox and its invoices and receipts arrive here by themselves. Your other mail is never stored or shown.">
                {addButton}
              </EmptyState>
            ) : (
              <>
                <CardGroup>
                  {mailboxes.map(mailbox => (
                    <MailboxRow
                      key={mailbox.id}
                      mailbox={mailbox}
                      onPress={() => navigation.navigate('MailboxDetail', {mailboxId: mailbox.id})}
                    />
                  ))}
                </CardGroup>
                {addButton}
                <Notice
                  tone="neutral"
                  icon="shield-check-outline"
                  message="We only keep invoices and receipts. Other mail is never stored or shown, and nothing in your mailbox is changed."
                />
              </>
            )}
          </View>
        )}
      </MailboxQueryScreen>
      <ActionSheet
        isVisible={isSheetVisible}
        title="Add a mailbox"
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, gap: 16}});
