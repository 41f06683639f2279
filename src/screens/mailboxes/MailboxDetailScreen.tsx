import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {CardGroup, ConfirmSheet, ListRow} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {RootScreenProps} from '../../navigation/types';
import type {MailboxDetail} from '../../services/mailboxes/createMailboxService';
import {useColors} from '../../theme';
import {BackfillSection} from './BackfillSection';
import {ConnectionNotice} from './ConnectionNotice';
import {MailboxQueryScreen} from './MailboxQueryScreen';
import {MailboxRow} from './MailboxRow';
import {SkippedInvoicesSection} from './SkippedInvoicesSection';
import {useMailboxAction, useMailboxDetail} from './useMailboxes';

function MailboxContent({mailbox}: {mailbox: MailboxDetail}): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const {mailboxes} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const fetching = useMailboxAction(() => mailboxes.fetchNow(mailbox.id));
  const disconnection = useMailboxAction(() =>
    mailboxes.disconnect(mailbox.id).finally(() => setIsConfirming(false)),
  );
  const archiving = useMailboxAction(async () => {
    await mailboxes.archiveMailbox(mailbox.id);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const {state, errorCode, retryAt} = mailbox;
  const canFetch =
    errorCode === null ? state === 'connected' : retryAt !== null && errorCode !== 'rate_limited';
  const isChecking = fetching.isPending || mailbox.isFetchPending;

  return (
    <>
      <ConnectionNotice mailbox={mailbox} />
      <CardGroup>
        <MailboxRow mailbox={mailbox} />
        <ListRow
          icon="file-document-multiple-outline"
          title="Documents"
          value={mailbox.documentCount.toLocaleString()}
        />
        {canFetch && (
          <ListRow
            icon="refresh"
            title="Check for new mail"
            hasChevron={false}
            trailing={
              isChecking && (
                <ActivityIndicator
                  accessible
                  accessibilityLabel="Checking"
                  color={colors.primaryText}
                />
              )
            }
            onPress={fetching.run}
          />
        )}
      </CardGroup>
      {state === 'disconnected' ? (
        <CardGroup style={styles.lastGroup}>
          <ListRow
            icon="playlist-remove"
            title="Remove from the list"
            subtitle="Its documents stay in the workspace."
            isDestructive
            onPress={archiving.run}
          />
        </CardGroup>
      ) : (
        <>
          <BackfillSection mailbox={mailbox} />
          <SkippedInvoicesSection mailbox={mailbox} />
          <CardGroup style={styles.lastGroup}>
            <ListRow
              icon="link-off"
              title="Disconnect"
              isDestructive
              onPress={() => setIsConfirming(true)}
            />
          </CardGroup>
        </>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Disconnect this mailbox?"
        message={`We’ll stop checking ${mailbox.address} and delete its sign-in details. Its documents stay in the workspace.`}
        confirmLabel="Disconnect"
        isDestructive
        isLoading={disconnection.isPending}
        onConfirm={disconnection.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function MailboxDetailScreen({route}: RootScreenProps<'MailboxDetail'>): ReactElement {
  const query = useMailboxDetail(route.params.mailboxId);
  return (
    <MailboxQueryScreen query={query}>
      {mailbox => <MailboxContent mailbox={mailbox} />}
    </MailboxQueryScreen>
  );
}

const styles = StyleSheet.create({lastGroup: {marginTop: 24}});
