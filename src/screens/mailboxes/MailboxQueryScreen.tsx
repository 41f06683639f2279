import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {QueryScreen} from '../../components';

interface MailboxQueryScreenProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

export function MailboxQueryScreen<Data>(props: MailboxQueryScreenProps<Data>): ReactElement {
  return (
    <QueryScreen {...props} offlineMessage="You’re offline. Mailboxes are still being checked." />
  );
}
