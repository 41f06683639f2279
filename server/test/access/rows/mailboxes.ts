import {createPkcePair} from '../../support/consent.ts';
import {ADMINISTRATORS, type AccessRow} from '../accessRow.ts';
import {UNKNOWN_CONSENT_PROOF} from './providerSignIn.ts';

const TODAY = new Date().toISOString().slice(0, 10);

function createMailboxRow(
  operationId: string,
  method: 'get' | 'post' | 'delete',
  subpath: string,
  body?: object,
): AccessRow {
  return {
    operationId,
    audience: ADMINISTRATORS,
    // The fixture's mailbox is disconnected.
    allowedProblemCode: 'mailbox_not_connected',
    sendRequest: ({caller, mailboxId}) =>
      caller.api[method](`/mailboxes/${mailboxId}${subpath}`).send(body),
  };
}

export const mailboxRows: AccessRow[] = [
  {
    operationId: 'listMailboxes',
    audience: ADMINISTRATORS,
    sendRequest: ({caller, workspaceId}) => caller.api.get('/mailboxes').query({workspaceId}),
  },
  {
    operationId: 'connectImapMailbox',
    audience: ADMINISTRATORS,
    allowedProblemCode: 'mailbox_connection_failed',
    // The address guard refuses the test server's own address.
    sendRequest({caller, workspaceId, server}) {
      const {hostname: host, port} = new URL(server.url);
      return caller.api
        .post('/mailboxes')
        .send({workspaceId, host, port: Number(port), useSsl: true, user: 'a', password: 'b'});
    },
  },
  {
    operationId: 'startMailboxConsent',
    audience: ADMINISTRATORS,
    allowedProblemCode: 'validation_failed',
    sendRequest: ({caller, workspaceId}) =>
      caller.api
        .post('/mailboxes/consent/start')
        .send({workspaceId, provider: 'gmail', ...createPkcePair()}),
  },
  {
    operationId: 'completeMailboxConsent',
    audience: 'anyUser',
    allowedProblemCode: 'consent_expired',
    sendRequest: ({caller}) =>
      caller.api.post('/mailboxes/consent/complete').send(UNKNOWN_CONSENT_PROOF),
  },
  createMailboxRow('getMailbox', 'get', ''),
  createMailboxRow('disconnectMailbox', 'delete', ''),
  createMailboxRow('archiveMailbox', 'post', '/archive'),
  createMailboxRow('fetchMailbox', 'post', '/fetch'),
  createMailboxRow('startBackfill', 'post', '/backfill', {from: TODAY, to: TODAY}),
  createMailboxRow('cancelBackfill', 'delete', '/backfill'),
  createMailboxRow('clearSkippedInvoices', 'delete', '/skipped-invoices'),
];
