import type {Unsubscribe} from '../../platform/types';
import type {Schemas} from '../../types/api';
import type {RequestBody} from '../api/operationTypes';
import type {ConsentService} from '../consent/createConsentService';
import type {CoreServices} from '../createCoreServices';

export type Mailbox = Schemas['Mailbox'];
export type MailboxDetail = Schemas['MailboxDetail'];
export type MailboxProvider = Schemas['MailboxProvider'];
export type WebmailProvider = Exclude<MailboxProvider, 'imap'>;

export const MAILBOX_PROVIDER_NAMES: Record<MailboxProvider, string> = {
  gmail: 'Gmail',
  outlook: 'Outlook',
  yahoo: 'Yahoo Mail',
  imap: 'IMAP',
};

/** Connecting includes a login at the mail server, which has timeouts of its own. */
const CONNECT_TIMEOUT_MS = 45_000;

/** Every change resolves once the mailbox queries show it. */
export interface MailboxService {
  listMailboxes(workspaceId: string): Promise<Schemas['MailboxList']>;
  getMailbox(id: string): Promise<MailboxDetail>;
  connectImap(body: RequestBody<'post', '/mailboxes'>): Promise<Mailbox>;
  /** Shows the provider's consent page. Resolves to null when the user cancels. */
  connectWebmail(
    workspaceId: string,
    provider: WebmailProvider,
    loginHint?: string,
  ): Promise<Mailbox | null>;
  /** Passes on a `connectWebmail` of the signed-in account that an earlier process started. */
  subscribeToRecoveredConnection(listener: (connection: Promise<Mailbox>) => void): Unsubscribe;
  fetchNow(id: string): Promise<unknown>;
  startBackfill(id: string, range: {from: string; to: string}): Promise<unknown>;
  cancelBackfill(id: string): Promise<unknown>;
  clearSkippedInvoices(id: string): Promise<unknown>;
  disconnect(id: string): Promise<unknown>;
  archiveMailbox(id: string): Promise<unknown>;
}

export const MAILBOXES_QUERY_KEY = ['mailboxes'];

export function createMailboxService(
  {api, events, queryClient, session}: CoreServices,
  consent: ConsentService,
): MailboxService {
  function refreshQueries(): Promise<void> {
    return queryClient.invalidateQueries({queryKey: MAILBOXES_QUERY_KEY});
  }

  function refreshAfter<Result>(request: Promise<Result>): Promise<Result> {
    return request.finally(refreshQueries);
  }

  function getRecoveryKey(): string {
    return `mailbox:${session.getState().account?.key}`;
  }

  function completeConsent(body: Schemas['ConsentProof']): Promise<Mailbox> {
    return refreshAfter(
      api.request('post', '/mailboxes/consent/complete', {body, timeoutMs: CONNECT_TIMEOUT_MS}),
    );
  }

  // A backfill sends events faster than a slow connection answers, so a running request finishes.
  events.subscribe(event => {
    if (event.type === 'mailbox.changed') {
      queryClient.invalidateQueries({queryKey: MAILBOXES_QUERY_KEY}, {cancelRefetch: false});
    }
  });

  return {
    listMailboxes: workspaceId => api.request('get', '/mailboxes', {query: {workspaceId}}),
    getMailbox: id => api.request('get', '/mailboxes/{id}', {path: {id}}),
    connectImap: body =>
      refreshAfter(api.request('post', '/mailboxes', {body, timeoutMs: CONNECT_TIMEOUT_MS})),
    connectWebmail: (workspaceId, provider, loginHint) =>
      consent.requestConsent({
        title: MAILBOX_PROVIDER_NAMES[provider],
        recoveryKey: getRecoveryKey(),
        start: codeChallenge =>
          api.request('post', '/mailboxes/consent/start', {
            body: {workspaceId, provider, codeChallenge, loginHint},
          }),
        complete: completeConsent,
      }),
    subscribeToRecoveredConnection: listener =>
      consent.subscribeToRecoveredFlow(getRecoveryKey(), ({proof}) =>
        listener(completeConsent(proof)),
      ),
    fetchNow: id => refreshAfter(api.request('post', '/mailboxes/{id}/fetch', {path: {id}})),
    startBackfill(id, range) {
      const body = {...range, utcOffsetMinutes: -new Date().getTimezoneOffset()};
      return refreshAfter(api.request('post', '/mailboxes/{id}/backfill', {path: {id}, body}));
    },
    cancelBackfill: id =>
      refreshAfter(api.request('delete', '/mailboxes/{id}/backfill', {path: {id}})),
    clearSkippedInvoices: id =>
      refreshAfter(api.request('delete', '/mailboxes/{id}/skipped-invoices', {path: {id}})),
    archiveMailbox: id =>
      refreshAfter(api.request('post', '/mailboxes/{id}/archive', {path: {id}})),
    disconnect: id => refreshAfter(api.request('delete', '/mailboxes/{id}', {path: {id}})),
  };
}
