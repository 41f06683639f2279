import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Notice} from '../../components';
import type {Mailbox} from '../../services/mailboxes/createMailboxService';
import {formatTime} from '../../utils/formatDate';
import {describeConnectionError} from './mailboxMessages';
import {useMailboxConnector} from './useMailboxes';

/** Explains why a mailbox is not being fetched, and offers Reconnect where that can help. */
export function ConnectionNotice({mailbox}: {mailbox: Mailbox}): ReactElement | null {
  const {connect, isConnecting, errorMessage} = useMailboxConnector();
  const {state, errorCode, provider, retryAt} = mailbox;
  if (state === 'connected' && errorCode === null) {
    return null;
  }
  const cause = errorCode
    ? describeConnectionError(errorCode, provider)
    : 'New mail isn’t being checked. The documents from this mailbox are still here.';
  const retryText = retryAt ? ` We’ll try again at about ${formatTime(retryAt)}.` : '';
  const tone = ({connected: 'warning', error: 'error', disconnected: 'neutral'} as const)[state];

  return (
    <Notice
      tone={errorMessage ? 'error' : tone}
      title={state === 'error' ? 'New invoices aren’t arriving' : undefined}
      message={errorMessage ?? cause + retryText}
      style={styles.notice}>
      {state !== 'connected' && (
        <Button
          title="Reconnect"
          size="small"
          isLoading={isConnecting}
          onPress={() => connect(provider, mailbox)}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({notice: {marginBottom: 16}});
