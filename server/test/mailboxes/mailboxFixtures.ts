import {eq} from 'drizzle-orm';
import {onTestFinished} from 'vitest';
import type {ImapPeer} from '../../dev/imap/imapPeer.ts';
import {composeMessage, getDateDaysAgo, type SampleInvoice} from '../../dev/imap/sampleMail.ts';
import {documents} from '../../src/documents/tables.ts';
import {scheduleMailboxesJob} from '../../src/mailboxes/jobs.ts';
import {deferredMessages, mailboxes} from '../../src/mailboxes/tables.ts';
import {createTestFile} from '../support/documents.ts';
import {createOwner, type TestMember} from '../support/factories.ts';
import type {TestServer} from '../support/testServer.ts';
import {ACCOUNT} from './passwordPeer.ts';

export const ALLOW_LOOPBACK = {OUTBOUND_ALLOWED_HOSTS: '127.0.0.1'};

export function createInvoice(invoiceNumber: string, dayCount = 0) {
  return {
    vendorName: 'Nordlicht Hosting Ltd',
    invoiceNumber,
    issuedAt: getDateDaysAgo(dayCount),
    netPounds: 50,
  };
}

/** Composes a message whose attachment only `stubExtractor` can read. */
export function composeStubInvoice({invoiceNumber, issuedAt}: SampleInvoice) {
  const attachments = [
    {filename: `${invoiceNumber}.pdf`, content: createTestFile({fields: {invoiceNumber}})},
  ];
  return composeMessage({subject: 'Your invoice', text: 'Attached.', attachments}, issuedAt);
}

export function getDay(dayCount: number) {
  return getDateDaysAgo(dayCount).toISOString().slice(0, 10);
}

export function connectImap(
  member: TestMember,
  {host, port}: Pick<ImapPeer, 'host' | 'port'>,
  overrides = {},
) {
  const {workspaceId} = member;
  return member.api
    .post('/mailboxes')
    .send({workspaceId, host, port, useSsl: false, ...ACCOUNT, ...overrides});
}

export async function runSchedule(server: TestServer) {
  await server.context.jobQueue.enqueueJob(server.database, scheduleMailboxesJob, {});
  await server.runJobs();
}

/** Wraps a connected mailbox, and disconnects it when the test ends. */
export function createMailboxDriver(server: TestServer, owner: TestMember, id: string) {
  const path = `/mailboxes/${id}`;
  onTestFinished(async () => void (await owner.api.delete(path)));
  const listDocuments = () =>
    server.database.select().from(documents).where(eq(documents.mailboxId, id));
  return {
    id,
    path,
    owner,
    listDocuments,
    listInvoiceNumbers: async () => (await listDocuments()).map(row => row.invoiceNumber).sort(),
    getDetail: async () => (await owner.api.get(path).expect(200)).body,
    startBackfill: (range: object) => owner.api.post(`${path}/backfill`).send(range),
    /** Lets the fetch interval and any backoff elapse, and runs the scheduled jobs. */
    async runScheduledFetch() {
      await server.database
        .update(mailboxes)
        .set({nextFetchAt: new Date(), retryAt: null})
        .where(eq(mailboxes.id, id));
      await runSchedule(server);
    },
    async expireRetryDelays() {
      await server.database
        .update(deferredMessages)
        .set({retryAt: new Date(0)})
        .where(eq(deferredMessages.mailboxId, id));
    },
  };
}

/** Connects a new workspace to `peer`. The first fetch stays queued until `server.runJobs()`. */
export async function connectNewMailbox(server: TestServer, peer: Pick<ImapPeer, 'host' | 'port'>) {
  const owner = await createOwner(server);
  const {body} = await connectImap(owner, peer).expect(201);
  return createMailboxDriver(server, owner, body.id);
}
