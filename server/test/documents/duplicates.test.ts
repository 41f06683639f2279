import {beforeEach, describe, expect, it} from 'vitest';
import {
  createDocument,
  createTestFile,
  getDocument,
  listDocumentIds,
  patchDocument,
  stubExtractor,
  uploadFiles,
} from '../support/documents.ts';
import {createMember, createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer({dependencies: {extractor: stubExtractor}});
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const createInvoice = (fields = {}, uploader = owner) =>
  createDocument(server, uploader, {fields: {invoiceNumber: 'A-1', ...fields}});
const markNotDuplicate = id => patchDocument(owner, id, {}, {overrides: ['not_duplicate']});

async function getResults(...ids) {
  const documents = await Promise.all(ids.map(id => getDocument(owner, id)));
  return documents.map(document => document.duplicateOfId ?? document.status);
}

describe('duplicates', () => {
  it('links an identical file to the first upload', async () => {
    const file = createTestFile();
    const first = await createDocument(server, owner, {file});
    const second = await createDocument(server, owner, {file});
    expect(await getResults(first, second)).toEqual(['ready', first]);
  });

  it('matches the normalised vendor, number and total', async () => {
    const first = await createInvoice();
    const second = await createInvoice({vendorName: 'CORNER CAFE Ltd.', invoiceNumber: 'a 1'});
    expect(await getResults(first, second)).toEqual(['ready', first]);
  });

  it('ignores other workspaces', async () => {
    const file = createTestFile({fields: {invoiceNumber: 'A-1'}});
    await createDocument(server, await createOwner(server), {file});
    expect(await getResults(await createDocument(server, owner, {file}))).toEqual(['ready']);
  });

  it.each([
    ['identical files', () => Array(6).fill(createTestFile())],
    [
      'matching invoices',
      () => Array.from({length: 6}, () => createTestFile({fields: {invoiceNumber: 'A-1'}})),
    ],
  ])('keeps exactly one original of concurrent %s', async (_name, createFiles) => {
    await Promise.all(createFiles().map(file => uploadFiles(owner, [file])));
    await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()]);

    const [originalId] = await listDocumentIds(owner, {filters: {statuses: ['ready']}});
    const results = await getResults(...(await listDocumentIds(owner)));
    expect(results.filter(result => result === originalId)).toHaveLength(5);
  });

  it('does not count a failed upload as the original', async () => {
    const file = createTestFile({outcome: 'failed', cause: 'damaged'});
    const ids = [
      await createDocument(server, owner, {file}),
      await createDocument(server, owner, {file}),
    ];
    expect(await getResults(...ids)).toEqual(['failed', 'failed']);
  });

  it('promotes the oldest duplicate when the original is deleted', async () => {
    const ids = [await createInvoice(), await createInvoice(), await createInvoice()];
    await owner.api.delete(`/documents/${ids[0]}`);
    expect(await getResults(ids[1], ids[2])).toEqual(['ready', ids[1]]);
  });

  it('promotes a duplicate when the original is edited to differ', async () => {
    const ids = [await createInvoice(), await createInvoice()];
    await patchDocument(owner, ids[0], {invoiceNumber: 'A-2'});
    expect(await getResults(...ids)).toEqual(['ready', 'ready']);
  });

  it('moves the duplicates of a document that becomes a duplicate itself', async () => {
    const file = createTestFile();
    const original = await createInvoice();
    const edited = await createDocument(server, owner, {file});
    const copy = await createDocument(server, owner, {file});

    await patchDocument(owner, edited, {invoiceNumber: 'A-1'});

    expect(await getResults(edited, copy)).toEqual([original, original]);
  });

  it('keeps "Not a duplicate" through later edits of both documents', async () => {
    const ids = [await createInvoice(), await createInvoice()];
    await markNotDuplicate(ids[1]);

    await patchDocument(owner, ids[0], {invoiceDate: '2024-03-01'});
    await patchDocument(owner, ids[1], {invoiceDate: '2024-03-02'});

    expect(await getResults(...ids)).toEqual(['ready', 'ready']);
  });

  it('re-checks "Not a duplicate" when the matched fields change', async () => {
    const other = await createInvoice({invoiceNumber: 'B-2'});
    await createInvoice();
    const id = await createInvoice();
    await markNotDuplicate(id);

    await patchDocument(owner, id, {invoiceNumber: 'B-2'});

    expect(await getResults(id)).toEqual([other]);
  });

  it('does not reveal a hidden original', async () => {
    const member = await createMember(server, owner.workspaceId);
    const hiddenId = await createInvoice();
    const id = await createInvoice({}, member);

    const document = await getDocument(member, id);
    const list = await member.api.get('/documents').query({workspaceId: owner.workspaceId});

    expect(document).toMatchObject({status: 'duplicate', duplicateOfId: null});
    expect(JSON.stringify(document) + list.text).not.toContain(hiddenId);
  });
});

describe('notices', () => {
  const [OLD_IBAN, NEW_IBAN] = ['GB82WEST12345698765432', 'GB33BUKB20201555555555'];
  const createInvoiceWithIban = (paymentIban, uploader = owner) =>
    createInvoice({paymentIban, invoiceNumber: crypto.randomUUID()}, uploader);
  const getNotices = async (id, member = owner) => (await getDocument(member, id)).notices;
  const dismissBankNotice = (id, member = owner) =>
    patchDocument(member, id, {}, {dismissedNotices: ['bank_details_changed']});

  it('reports the same vendor, date and total without an invoice number', async () => {
    const first = await createDocument(server, owner);
    expect(await getDocument(owner, await createDocument(server, owner))).toMatchObject({
      status: 'ready',
      notices: [{kind: 'possible_duplicate', relatedDocumentId: first}],
    });
  });

  it('reports nothing for different invoice numbers', async () => {
    await createInvoice();
    expect(await getNotices(await createInvoice({invoiceNumber: 'A-2'}))).toEqual([]);
  });

  it('drops a notice when its related document is deleted', async () => {
    const ids = [await createDocument(server, owner), await createDocument(server, owner)];
    await owner.api.delete(`/documents/${ids[0]}`);
    expect(await getNotices(ids[1])).toEqual([]);
  });

  it('reports a new IBAN on each invoice until one is accepted', async () => {
    await createInvoiceWithIban(OLD_IBAN);
    await createInvoiceWithIban(NEW_IBAN);
    expect(await getNotices(await createInvoiceWithIban(NEW_IBAN))).toMatchObject([
      {kind: 'bank_details_changed', previousIban: OLD_IBAN},
    ]);
  });

  it('accepts a new IBAN once its notice is dismissed', async () => {
    await createInvoiceWithIban(OLD_IBAN);
    await dismissBankNotice(await createInvoiceWithIban(NEW_IBAN));
    expect(await getNotices(await createInvoiceWithIban(NEW_IBAN))).toEqual([]);
  });

  it('marks a document as changed when the source of its notice loses a tag', async () => {
    const relatedId = await createInvoiceWithIban(OLD_IBAN);
    await patchDocument(owner, relatedId, {tags: ['shared']});
    const {id, updatedAt} = await getDocument(owner, await createInvoiceWithIban(NEW_IBAN));

    await patchDocument(owner, relatedId, {tags: []});

    expect((await getDocument(owner, id)).updatedAt).not.toBe(updatedAt);
  });

  it('neither shows nor dismisses a notice about a hidden document', async () => {
    const member = await createMember(server, owner.workspaceId);
    await createInvoiceWithIban(OLD_IBAN);
    const id = await createInvoiceWithIban(NEW_IBAN, member);

    await dismissBankNotice(id, member).expect(200);

    expect(await getNotices(id, member)).toEqual([]);
    expect(await getNotices(id)).toHaveLength(1);
  });
});
