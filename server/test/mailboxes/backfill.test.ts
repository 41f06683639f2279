import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fc from 'fast-check';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {composeMessage, getDateDaysAgo} from '../../dev/imap/sampleMail.ts';
import {getEarliestBackfillDate} from '../../src/domain/backfillRange.ts';
import {isDateString} from '../../src/domain/calendarDate.ts';
import {stubExtractor} from '../support/documents.ts';
import {createOwner} from '../support/factories.ts';
import {createMailbox} from '../support/mailboxes.ts';
import {useTestServer, type TestServer} from '../support/testServer.ts';
import {
  ALLOW_LOOPBACK,
  composeStubInvoice,
  connectNewMailbox,
  createInvoice,
  getDay,
  runSchedule,
} from './mailboxFixtures.ts';
import {usePasswordPeer} from './passwordPeer.ts';

const RANGE = {from: getDay(100), to: getDay(20)};
const extractor = {...stubExtractor};
const peer = usePasswordPeer();
const server = useTestServer({environment: ALLOW_LOOPBACK, dependencies: {extractor}});

async function connectWithOldInvoices(invoiceCount: number) {
  const mailbox = await connectNewMailbox(server, peer);
  const invoices = Array.from({length: invoiceCount}, (_, index) =>
    createInvoice(`N-${1001 + index}`, 50),
  );
  await peer.appendMessages(await Promise.all(invoices.map(composeStubInvoice)));
  return mailbox;
}

function startCrashingWorker({context: {config}}: TestServer) {
  const env = {
    ...ALLOW_LOOPBACK,
    DATABASE_URL: config.databaseUrl,
    PORT: '0',
    PUBLIC_URL: config.publicUrl,
    SMTP_URL: config.smtpUrl,
    MAIL_FROM: config.mailFrom,
    MEDIA_DIRECTORY: config.mediaDirectory,
    ENCRYPTION_KEY: config.encryptionKey.toString('base64'),
    PROCESS_ROLE: 'worker',
  };
  const worker = spawn(process.execPath, ['--import', 'tsx', 'test/mailboxes/crashingWorker.ts'], {
    env,
    stdio: 'ignore',
  });
  onTestFinished(() => void worker.kill('SIGKILL'));
  return worker;
}

describe('range', () => {
  it.each([
    [{from: getDay(735), to: getDay(1)}, 'too_early'],
    [{from: getDay(1), to: getDay(2)}, 'after_end'],
    [{from: getDay(1), to: getDay(-2)}, 'in_future'],
  ])('rejects %o', async (range, code) => {
    const {api, workspaceId} = await createOwner(server);
    const {id} = await createMailbox(server, workspaceId);

    const {body} = await api.post(`/mailboxes/${id}/backfill`).send(range).expect(422);

    expect(body.errors).toMatchObject([{code}]);
  });

  it('can always start on an existing day 24 months back', () => {
    const dates = fc.date({
      min: new Date('2024-01-01'),
      max: new Date('2060-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dates, date => {
        const earliestDate = getEarliestBackfillDate(date.toISOString().slice(0, 10));

        expect(isDateString(earliestDate)).toBe(true);
        expect([730, 731]).toContain(
          Math.floor((date.getTime() - Date.parse(earliestDate)) / 86_400_000),
        );
      }),
      {seed: 1, examples: [[new Date('2028-02-29')]]},
    );
  });

  it("covers whole days of the user's time zone", async () => {
    const mailbox = await connectNewMailbox(server, peer);
    const day = getDay(50);
    const startMs = Date.parse(`${day}T00:00:00+10:00`);
    const minutesByNumber = {'OUT-1': -1, 'IN-1': 0, 'IN-2': 1439, 'OUT-2': 1440};
    for (const [invoiceNumber, minutes] of Object.entries(minutesByNumber)) {
      const issuedAt = new Date(startMs + minutes * 60_000);
      await peer.appendMessages([
        await composeStubInvoice({...createInvoice(invoiceNumber), issuedAt}),
      ]);
    }

    await mailbox.startBackfill({from: day, to: day, utcOffsetMinutes: 600}).expect(200);
    await server.runJobs();

    expect(await mailbox.listInvoiceNumbers()).toEqual(['IN-1', 'IN-2']);
  });
});

it('counts the scanned messages and the found invoices', async () => {
  const mailbox = await connectWithOldInvoices(2);
  const personalMessage = await composeMessage({text: 'Hello'}, getDateDaysAgo(60));
  await peer.appendMessages(Array(120).fill(personalMessage));

  await mailbox.startBackfill(RANGE).expect(200);
  await server.runJobs();

  expect((await mailbox.getDetail()).backfill).toEqual({
    ...RANGE,
    state: 'done',
    found: 2,
    scannedCount: 122,
    totalCount: 122,
  });
});

it('starts one of two concurrent backfills', async () => {
  const mailbox = await connectNewMailbox(server, peer);

  const responses = await Promise.all([mailbox.startBackfill(RANGE), mailbox.startBackfill(RANGE)]);

  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
});

it('stops after the current message when it is cancelled', async () => {
  const mailbox = await connectWithOldInvoices(3);
  const {extractDocument} = extractor;
  vi.spyOn(extractor, 'extractDocument').mockImplementationOnce(async request => {
    await mailbox.owner.api.delete(`${mailbox.path}/backfill`).expect(200);
    return extractDocument(request);
  });

  await mailbox.startBackfill(RANGE).expect(200);
  await server.runJobs();

  expect(await mailbox.getDetail()).toMatchObject({documentCount: 1, backfill: {state: 'idle'}});
});

it('reads its files behind uploads', async () => {
  const mailbox = await connectWithOldInvoices(1);
  const extractSpy = vi.spyOn(extractor, 'extractDocument').mockClear();

  await mailbox.startBackfill(RANGE).expect(200);
  await server.runJobs();

  expect(extractSpy.mock.calls).toMatchObject([[{priority: 'background'}]]);
});

it('resumes after the worker process is killed, and finds each invoice once', async () => {
  const mailbox = await connectWithOldInvoices(4);
  await mailbox.startBackfill(RANGE).expect(200);
  await once(startCrashingWorker(server), 'exit');
  expect(await mailbox.getDetail()).toMatchObject({documentCount: 2, backfill: {state: 'running'}});

  await runSchedule(server);

  expect(await mailbox.getDetail()).toMatchObject({
    documentCount: 4,
    backfill: {state: 'done', found: 4},
  });
});
