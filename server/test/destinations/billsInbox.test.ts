import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {beforeEach, expect, it} from 'vitest';
import {startSmtpPeer} from '../../dev/smtpPeer.ts';
import {BILLS_MAIL_LIMIT} from '../../src/destinations/adapters/billsInboxAdapter.ts';
import {consumeRateLimit} from '../../src/http/rateLimit.ts';
import {createSmtpMailer} from '../../src/mail/mailer.ts';
import {createDocument, createTestFile, patchDocument} from '../support/documents.ts';
import {connectBillsInbox, useDestinationTest} from './destinationFixtures.ts';

const {server, owner, peer, sendDocument, getSyncRecord, runRetries} =
  useDestinationTest(startSmtpPeer);
let documentId;

function setSmtpUrl(url) {
  server.context.mailer = createSmtpMailer(url, 'no-reply@slipstack.test');
}

/** Starts a proxy for one connection, which it closes when the peer has accepted the message. */
async function startDroppingProxy() {
  const proxy = createServer(socket => {
    proxy.close();
    const upstream = connect(Number(new URL(peer.url).port), '127.0.0.1');
    socket.pipe(upstream);
    upstream.on('data', reply =>
      peer.messages.length > 0 ? [socket.destroy(), upstream.destroy()] : socket.write(reply),
    );
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return `smtp://127.0.0.1:${proxy.address().port}`;
}

beforeEach(async () => {
  setSmtpUrl(peer.url);
  await connectBillsInbox(owner);
  documentId = await createDocument(server, owner);
});

it('mails one PDF once', async () => {
  await sendDocument(documentId);
  await sendDocument(documentId);

  expect(peer.messages).toMatchObject([
    {to: ['secret@books.example'], attachmentNames: ['2024-03-04 Corner Café 12.00 EUR.pdf']},
  ]);
});

it('postpones a send when the workspace has reached the hourly mail limit', async () => {
  for (let index = 0; index < BILLS_MAIL_LIMIT.requestCount; index++) {
    await consumeRateLimit(server.database, BILLS_MAIL_LIMIT, owner.workspaceId);
  }

  await sendDocument(documentId);

  expect(peer.messages).toEqual([]);
  expect(await getSyncRecord(documentId)).toMatchObject({state: 'pending'});
});

it.each([
  [{vendorName: 'Kiosk'}, true],
  [{notes: 'Lunch', isPaid: true, paidAt: '2024-03-05'}, false],
])(
  'after the edit %j, isChangedSinceSent is %s and nothing is mailed',
  async (changes, expected) => {
    await sendDocument(documentId);

    await patchDocument(owner, documentId, changes).expect(200);
    await server.runJobs();

    expect(await getSyncRecord(documentId)).toMatchObject({isChangedSinceSent: expected});
    expect(peer.messages).toHaveLength(1);
  },
);

it('mails a changed document again only with allowDuplicate', async () => {
  await sendDocument(documentId);
  await patchDocument(owner, documentId, {vendorName: 'Kiosk'});

  await owner.api.post(`/documents/${documentId}/send`).expect(409);
  await sendDocument(documentId, {allowDuplicate: true});

  expect(peer.messages).toHaveLength(2);
});

it('mails no empty PDF for a photo that has no page images', async () => {
  const file = createTestFile({}, 'jpg');
  const photoId = await createDocument(server, owner, {file, columns: {pages: []}});

  expect(await sendDocument(photoId)).toMatchObject({state: 'error', error: 'pages_missing'});
  expect(peer.messages).toEqual([]);
});

it('does not repeat a message whose acceptance was lost', async () => {
  setSmtpUrl(await startDroppingProxy());
  const {destinationId} = await sendDocument(documentId);
  setSmtpUrl(peer.url);

  await owner.api.post(`/destinations/${destinationId}/retry`).expect(204);
  await runRetries();

  expect(peer.messages).toHaveLength(1);
  expect(await getSyncRecord(documentId)).toMatchObject({error: 'delivery_unconfirmed'});
});

it('retries when the SMTP server refused the connection', async () => {
  const stoppedPeer = await startSmtpPeer();
  await stoppedPeer.close();
  setSmtpUrl(stoppedPeer.url);
  await sendDocument(documentId);
  setSmtpUrl(peer.url);

  await runRetries();

  expect(peer.messages).toHaveLength(1);
});
