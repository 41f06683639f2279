import type {ReactElement} from 'react';
import {ConnectionRow, type IconName} from '../../components';
import {
  type Mailbox,
  MAILBOX_PROVIDER_NAMES,
  type MailboxProvider,
} from '../../services/mailboxes/createMailboxService';
import {describeLastFetch, getMailboxStatus} from './mailboxMessages';

export const PROVIDER_ICONS: Record<MailboxProvider, IconName> = {
  gmail: 'gmail',
  outlook: 'microsoft-outlook',
  yahoo: 'yahoo',
  imap: 'email-outline',
};

interface MailboxRowProps {
  mailbox: Mailbox;
  onPress?(): void;
}

export function MailboxRow({mailbox, onPress}: MailboxRowProps): ReactElement {
  return (
    <ConnectionRow
      icon={PROVIDER_ICONS[mailbox.provider]}
      // A zero-width space lets a long address wrap before the @.
      title={mailbox.address.replace('@', '\u200b@')}
      subtitle={describeLastFetch(mailbox)}
      chips={[
        getMailboxStatus(mailbox),
        {label: MAILBOX_PROVIDER_NAMES[mailbox.provider], tone: 'neutral'},
      ]}
      onPress={onPress}
    />
  );
}
