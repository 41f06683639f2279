import type {MailboxDetail} from '../../src/services/mailboxes/createMailboxService';
import {createConsentStart} from './consentRoutes';
import {defineRoute, FakeProblem, type RouteContext} from './defineRoute';
import type {FakeState} from './state';

export function addMailbox(
  state: FakeState,
  workspaceId: string,
  overrides: Partial<MailboxDetail> = {},
): MailboxDetail {
  const mailbox: MailboxDetail = {
    id: crypto.randomUUID(),
    workspaceId,
    provider: 'outlook',
    address: 'invoices@example.com',
    state: 'connected',
    isArchived: false,
    errorCode: null,
    retryAt: null,
    lastFetchAt: new Date().toISOString(),
    isFetchPending: false,
    imapAccount: null,
    backfill: {from: null, to: null, state: 'idle', found: 0, scannedCount: 0, totalCount: null},
    documentCount: 0,
    skippedInvoiceCount: 0,
    skippedInvoices: [],
    ...overrides,
  };
  state.mailboxes.push(mailbox);
  return mailbox;
}

function requireMailbox({
  state,
  requireWorkspace,
  path,
}: RouteContext & {path: {id: string}}): MailboxDetail {
  const mailbox = state.mailboxes.find(({id}) => id === path.id);
  if (!mailbox) {
    throw new FakeProblem('not_found');
  }
  requireWorkspace(mailbox.workspaceId);
  return mailbox;
}

export const mailboxRoutes = [
  defineRoute('get', '/mailboxes', ({state, query, requireWorkspace}) => {
    const workspace = requireWorkspace(query.workspaceId);
    const items = state.mailboxes.filter(({workspaceId}) => workspaceId === workspace.id);
    return {items, providers: ['gmail' as const, 'outlook' as const, 'imap' as const]};
  }),
  defineRoute('post', '/mailboxes/consent/start', ({body}) => createConsentStart(body.provider)),
  defineRoute('post', '/mailboxes/consent/complete', ({state, body: {code: address}}) =>
    addMailbox(state, state.memberships[0]!.workspace.id, {provider: 'gmail', address}),
  ),
  defineRoute('get', '/mailboxes/{id}', requireMailbox),
  defineRoute('post', '/mailboxes/{id}/archive', request => {
    requireMailbox(request).isArchived = true;
  }),
  defineRoute('delete', '/mailboxes/{id}/backfill', request => {
    const mailbox = requireMailbox(request);
    mailbox.backfill.state = 'idle';
    return mailbox;
  }),
];
