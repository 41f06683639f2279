import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {describe, expect, it, onTestFinished} from 'vitest';
import {
  generateLandscapePhoto,
  generatePdfInvoice,
  generateReceiptImage,
  generateUblInvoice,
} from '../../dev/fixtures/index.ts';
import {startImapPeer, type PeerMessage} from '../../dev/imap/imapPeer.ts';
import {
  composeBodyReceipt,
  composeInvoiceMessage,
  composeMessage,
  createLetterPdf,
} from '../../dev/imap/sampleMail.ts';
import {MAX_FILE_SIZE_BYTES} from '../../src/domain/limits.ts';
import {createExtractor} from '../../src/extraction/createExtractor.ts';
import {renderBodyPdf} from '../../src/mailboxes/messages/bodyPdf.ts';
import {createMember} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';
import {ALLOW_LOOPBACK, connectImap, connectNewMailbox, createInvoice} from './mailboxFixtures.ts';
import {ACCOUNT, usePasswordPeer} from './passwordPeer.ts';

const peer = usePasswordPeer();
const server = useTestServer(() => ({
  environment: ALLOW_LOOPBACK,
  dependencies: {extractor: createExtractor({})},
}));

async function receiveMessages(...messages: Array<PeerMessage | Promise<PeerMessage>>) {
  await peer.appendMessages(await Promise.all(messages));
  const mailbox = await connectNewMailbox(server, peer);
  await server.runJobs();
  return mailbox;
}

function composeWithFile(subject: string, filename: string, content: Buffer | string) {
  return composeMessage({subject, text: 'Hello', attachments: [{filename, content}]});
}

describe('invoices', () => {
  it('turns an attached PDF into a document without an uploader', async () => {
    const mailbox = await receiveMessages(composeInvoiceMessage(createInvoice('N-1001')));

    expect(await mailbox.listDocuments()).toMatchObject([
      {
        source: 'email',
        uploaderId: null,
        status: 'ready',
        invoiceNumber: 'N-1001',
        grossTotal: '60.00',
      },
    ]);
  });

  it('takes an XML invoice', async () => {
    const mailbox = await receiveMessages(composeWithFile('', 'a.xml', generateUblInvoice()));

    expect(await mailbox.listDocuments()).toMatchObject([{fileKind: 'xml'}]);
  });

  it('takes an inline photo of a receipt from a message without a subject', async () => {
    const attachments = [
      {filename: 'IMG_1.jpg', cid: 'a', content: (await generateReceiptImage()).content},
    ];
    const mailbox = await receiveMessages(composeMessage({html: '<img src="cid:a">', attachments}));

    expect(await mailbox.listDocuments()).toMatchObject([{fileKind: 'image', grossTotal: '12.00'}]);
  });

  it('takes the invoice of a forwarded message', async () => {
    const {content} = await composeInvoiceMessage(createInvoice('N-1001'));
    const mailbox = await receiveMessages(composeWithFile('FYI', 'message.eml', content));

    expect(await mailbox.listInvoiceNumbers()).toEqual(['N-1001']);
  });

  it.each(['application/octet-stream', 'message/rfc822'])(
    'takes the invoice of a base64-encoded .eml file of type %s',
    async contentType => {
      const {content} = await composeInvoiceMessage(createInvoice('N-1001'));
      const attachments = [
        {filename: 'Saved.EML', contentType, contentTransferEncoding: 'base64' as const, content},
      ];
      const mailbox = await receiveMessages(composeMessage({text: 'FYI', attachments}));

      expect(await mailbox.listInvoiceNumbers()).toEqual(['N-1001']);
    },
  );

  it('takes the receipt in the body of an .eml file', async () => {
    const {content} = await composeBodyReceipt(createInvoice('N-1001'));
    const attachments = [{filename: 'a.eml', contentType: 'application/octet-stream', content}];
    const mailbox = await receiveMessages(composeMessage({text: 'FYI', attachments}));

    expect(await mailbox.listDocuments()).toMatchObject([
      {vendorName: 'Nordlicht Hosting Ltd', grossTotal: '60.00'},
    ]);
  });

  it('takes the receipt in the body when the file named as one is not', async () => {
    const mailbox = await receiveMessages(
      composeMessage({
        subject: 'Your receipt',
        text: 'Date: 2026-11-02\nTrip fare   £14.20\nTotal   £14.20\nPaid with Visa 4242',
        attachments: [{filename: 'receipt.pkpass', content: 'PK'}],
      }),
    );

    expect(await mailbox.getDetail()).toMatchObject({documentCount: 1, skippedInvoices: []});
  });

  it('renders a receipt in the body without loading its images', async () => {
    let connectionCount = 0;
    const imageServer = createServer(socket => socket.end(() => (connectionCount += 1)));
    await once(imageServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void imageServer.close());
    const image = `<img src="http://127.0.0.1:${(imageServer.address() as AddressInfo).port}/">`;

    const mailbox = await receiveMessages(composeBodyReceipt(createInvoice('N-1001'), image));

    expect(await mailbox.listDocuments()).toMatchObject([
      {vendorName: 'Nordlicht Hosting Ltd', grossTotal: '60.00'},
    ]);
    expect(connectionCount).toBe(0);
  });

  it('makes one document of a file that a reminder repeats', async () => {
    const content = await generatePdfInvoice();
    const mailbox = await receiveMessages(
      composeWithFile('Invoice', 'a.pdf', content),
      composeWithFile('Reminder', 'b.pdf', content),
    );

    expect(await mailbox.listDocuments()).toHaveLength(1);
  });

  it("takes a scan that arrives in the inbox from the mailbox's own address", async () => {
    const attachments = [{filename: 'scan.pdf', content: await generatePdfInvoice()}];
    const mailbox = await receiveMessages(composeMessage({from: ACCOUNT.user, attachments}));

    expect(await mailbox.listDocuments()).toHaveLength(1);
  });

  it('leaves an invoice that the mailbox sent to a customer', async () => {
    const attachments = [{filename: 'invoice.pdf', content: await generatePdfInvoice()}];
    const mailbox = await receiveMessages({
      ...(await composeMessage({from: ACCOUNT.user, attachments})),
      folderPath: 'Archive',
    });

    expect(await mailbox.listDocuments()).toEqual([]);
  });
});

describe('personal mail', () => {
  const JOB_OFFER = {
    senderName: 'Demo Employer Ltd',
    headerLines: ['Date: 2026-11-02'],
    rows: [
      ['Base salary', '£45,000.00'],
      ['Bonus', '£5,000.00'],
      ['Total', '£50,000.00'],
    ],
  };

  it('leaves no document, skipped entry or stored file', async () => {
    const mailbox = await receiveMessages(
      composeWithFile('Saturday', 'route.pdf', await createLetterPdf()),
      composeWithFile('Your offer', 'offer.pdf', await renderBodyPdf(JOB_OFFER)),
      composeWithFile('Holiday', 'IMG_2.jpg', (await generateLandscapePhoto()).content),
      composeWithFile(
        'Test results',
        'results.pdf',
        await generatePdfInvoice({}, {userPassword: 'a'}),
      ),
      composeMessage({
        subject: 'Our trip',
        text: 'I think the total was about £48.50 each, but pay me whenever.',
      }),
    );

    const mediaPaths = await readdir(server.context.config.mediaDirectory, {recursive: true});
    expect(await mailbox.getDetail()).toMatchObject({documentCount: 0, skippedInvoices: []});
    expect(mediaPaths.flatMap(name => name.split(path.sep))).not.toContain(
      mailbox.owner.workspaceId,
    );
  });
});

describe('skipped invoices', () => {
  it.each([
    ['password_protected', () => generatePdfInvoice({}, {userPassword: 'a'})],
    ['damaged', async () => Buffer.from('%PDF-1.7 truncated')],
    ['too_large', async () => Buffer.alloc(MAX_FILE_SIZE_BYTES + 1, '%PDF-1.7')],
    ['not_recognised', createLetterPdf],
  ])('lists one that is %s and goes on with the next message', async (reason, createContent) => {
    const mailbox = await receiveMessages(
      composeWithFile('March', 'Rechnung 7.pdf', await createContent()),
      composeInvoiceMessage(createInvoice('N-1001')),
    );

    expect(await mailbox.getDetail()).toMatchObject({
      documentCount: 1,
      skippedInvoices: [
        {reason, fileName: 'Rechnung 7.pdf', subject: 'March', sender: 'Demo Sender'},
      ],
    });
  });

  it('lists one in a format that cannot be imported', async () => {
    const mailbox = await receiveMessages(composeWithFile('March', 'Invoice 7.zip', 'PK'));

    expect((await mailbox.getDetail()).skippedInvoices).toMatchObject([
      {reason: 'not_recognised', fileName: 'Invoice 7.zip'},
    ]);
  });
});

it("shows a mailbox-scoped member exactly their mailbox's documents", async () => {
  const {owner, id} = await receiveMessages(composeInvoiceMessage(createInvoice('N-1001')));
  const account = {...ACCOUNT, user: 'other@example.com'};
  const otherPeer = await startImapPeer({account});
  onTestFinished(() => otherPeer.close());
  await otherPeer.appendMessages([await composeInvoiceMessage(createInvoice('N-2002'))]);
  await connectImap(owner, otherPeer, account).expect(201);
  await server.runJobs();
  const {workspaceId} = owner;
  const member = await createMember(server, workspaceId, {
    visibility: 'mailboxes',
    visibleMailboxIds: [id],
  });

  const [ownerList, memberList] = await Promise.all(
    [owner, member].map(({api}) => api.get('/documents').query({workspaceId})),
  );

  expect(ownerList.body.items).toHaveLength(2);
  expect(memberList.body.items).toMatchObject([{invoiceNumber: 'N-1001'}]);
});
