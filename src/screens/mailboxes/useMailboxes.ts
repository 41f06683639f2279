import {useNavigation} from '@react-navigation/native';
import {useMutation, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {
  type Mailbox,
  type MailboxDetail,
  MAILBOXES_QUERY_KEY,
  type MailboxProvider,
  type WebmailProvider,
} from '../../services/mailboxes/createMailboxService';
import type {Schemas} from '../../types/api';
import {describeConnectFailure, getMailboxErrorMessage} from './mailboxMessages';

/** Events report changes. Polling during work covers one that arrives in the middle of a request. */
const BUSY_POLL_INTERVAL_MS = 3000;

function getPollInterval(mailboxes: Mailbox[]): number | false {
  return (
    mailboxes.some(
      ({isFetchPending, backfill}) => isFetchPending || backfill.state === 'running',
    ) && BUSY_POLL_INTERVAL_MS
  );
}

export function useMailboxList(): UseQueryResult<Schemas['MailboxList']> {
  const {mailboxes} = useServices();
  const {id: workspaceId} = useWorkspace();
  return useQuery({
    queryKey: [...MAILBOXES_QUERY_KEY, workspaceId],
    queryFn: () => mailboxes.listMailboxes(workspaceId),
    refetchInterval: ({state}) => getPollInterval(state.data?.items ?? []),
  });
}

export function useMailboxDetail(mailboxId: string): UseQueryResult<MailboxDetail> {
  const {mailboxes} = useServices();
  const {id: workspaceId} = useWorkspace();
  return useQuery({
    queryKey: [...MAILBOXES_QUERY_KEY, workspaceId, mailboxId],
    queryFn: () => mailboxes.getMailbox(mailboxId),
    refetchInterval: ({state}) => getPollInterval(state.data ? [state.data] : []),
  });
}

export interface MailboxAction {
  run(): void;
  isPending: boolean;
}

/** Runs `request` on demand and reports a failure in a toast. */
export function useMailboxAction(request: () => Promise<unknown>): MailboxAction {
  const showToast = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: request,
    onError: error => showToast(getMailboxErrorMessage(error), {tone: 'error'}),
  });
  return {run: () => mutate(), isPending};
}

interface MailboxConnector {
  /** Opens the IMAP form or the provider's consent page. Pass `mailbox` to reconnect it. */
  connect(provider: MailboxProvider, mailbox?: Mailbox): void;
  isConnecting: boolean;
  errorMessage: string | null;
}

export function useMailboxConnector(): MailboxConnector {
  const {mailboxes} = useServices();
  const {id: workspaceId} = useWorkspace();
  const navigation = useNavigation();
  const showToast = useToast();
  const {mutate, reset, isPending, error, variables} = useMutation({
    mutationFn: ({provider, address}: {provider: WebmailProvider; address?: string}) =>
      mailboxes.connectWebmail(workspaceId, provider, address),
    onSuccess(mailbox) {
      if (mailbox) {
        showToast(`${mailbox.address} is connected.`, {tone: 'success'});
        navigation.navigate('MailboxDetail', {mailboxId: mailbox.id});
      }
    },
  });

  return {
    isConnecting: isPending,
    errorMessage: error && variables ? describeConnectFailure(error, variables.provider) : null,
    connect(provider, mailbox) {
      if (provider === 'imap') {
        reset();
        navigation.navigate('ImapForm', {account: mailbox?.imapAccount ?? undefined});
      } else {
        mutate({provider, address: mailbox?.address});
      }
    },
  };
}
