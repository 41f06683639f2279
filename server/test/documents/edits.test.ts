import {beforeEach, describe, expect, it} from 'vitest';
import {getCalendarDate} from '../../src/domain/calendarDate.ts';
import {createLineItem} from '../domain/extractedContent.ts';
import {
  attachFile,
  createDocument,
  createTestFile,
  getDocument,
  listDocumentIds,
  listMediaFiles,
  patchDocument,
} from '../support/documents.ts';
import {createMember, createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('PATCH /documents/:id', () => {
  it('makes a document ready when its totals are corrected', async () => {
    const id = await createDocument(server, owner, {fields: {grossTotal: '12.50'}});
    const {body} = await patchDocument(owner, id, {grossTotal: '12,00'}).expect(200);
    expect(body).toMatchObject({status: 'ready', grossTotal: '12.00', edited: true});
  });

  it('stores line items', async () => {
    const id = await createDocument(server, owner);
    const lineItems = [createLineItem('4.00'), createLineItem('6.00')];
    await patchDocument(owner, id, {lineItems});
    expect((await getDocument(owner, id)).lineItems).toEqual(lineItems);
  });

  it('rejects the whole edit when one field is invalid', async () => {
    const id = await createDocument(server, owner);

    const {body} = await patchDocument(owner, id, {notes: 'Lost', isPaid: true}).expect(422);

    expect(body.errors).toMatchObject([{field: 'paidAt', code: 'paid_date_required'}]);
    expect((await getDocument(owner, id)).notes).toBe('');
  });

  it('rejects a field that is not editable', async () => {
    await patchDocument(owner, await createDocument(server, owner), {status: 'ready'}).expect(422);
  });

  it("judges the paid date in the user's time zone", async () => {
    const id = await createDocument(server, owner);
    const changes = {isPaid: true, paidAt: getCalendarDate(new Date(), 780)};
    await patchDocument(owner, id, changes, {utcOffsetMinutes: -720}).expect(422);
    await patchDocument(owner, id, changes, {utcOffsetMinutes: 780}).expect(200);
  });

  it('lets the later edit win when an earlier one arrives from a wrong clock', async () => {
    const id = await createDocument(server, owner);
    await patchDocument(owner, id, {notes: 'Later'});
    const times = {editedAt: '2099-01-01T10:00:00Z', sentAt: '2099-01-01T11:00:00Z'};

    const {body} = await patchDocument(owner, id, {notes: 'Earlier', tags: ['a']}, times);

    expect(body).toMatchObject({notes: 'Later', tags: ['a']});
  });

  it('keeps concurrent edits of different fields', async () => {
    const id = await createDocument(server, owner);
    const changes = {notes: 'Note', tags: ['a'], invoiceNumber: 'A-1', dueDate: '2024-04-01'};

    await Promise.all(
      Object.entries(changes).map(([name, value]) => patchDocument(owner, id, {[name]: value})),
    );

    expect(await getDocument(owner, id)).toMatchObject(changes);
  });

  it('makes an edited value searchable along with the text', async () => {
    const id = await createDocument(server, owner, {text: 'Crème brûlée'});
    await patchDocument(owner, id, {notes: 'Team lunch'});
    expect(await listDocumentIds(owner, {q: 'LUNCH brulee'})).toEqual([id]);
  });
});

describe('DELETE /documents/:id', () => {
  it('lets the uploader delete a document with its pages and attachments', async () => {
    const member = await createMember(server, owner.workspaceId);
    const id = await createDocument(server, member);
    await attachFile(member, id, createTestFile()).expect(200);

    await member.api.delete(`/documents/${id}`).expect(204);

    await owner.api.get(`/documents/${id}`).expect(404);
    expect(await listMediaFiles(server, owner.workspaceId)).toEqual([]);
  });
});

describe('POST /documents/bulk', () => {
  async function runAction(member, documentIds, action) {
    const request = {workspaceId: owner.workspaceId, documentIds, action};
    return (await member.api.post('/documents/bulk').send(request).expect(200)).body;
  }

  it('adds and removes tags without touching the others', async () => {
    const id = await createDocument(server, owner, {columns: {tags: ['kept', 'old']}});
    await runAction(owner, [id], {type: 'tag', addedTags: [' New '], removedTags: ['OLD']});
    expect((await getDocument(owner, id)).tags).toEqual(['kept', 'new']);
  });

  it('keeps the paid date of a document that is already paid', async () => {
    const columns = {isPaid: true, paidAt: '2024-03-05'};
    const ids = [
      await createDocument(server, owner, {columns}),
      await createDocument(server, owner),
    ];

    await runAction(owner, ids, {type: 'mark_paid', paidAt: '2024-04-01'});

    const documents = await Promise.all(ids.map(id => getDocument(owner, id)));
    expect(documents.map(document => document.paidAt)).toEqual(['2024-03-05', '2024-04-01']);
  });

  it('reports the validation code of a rejected document', async () => {
    const documentId = await createDocument(server, owner);
    const result = await runAction(owner, [documentId], {type: 'mark_paid', paidAt: '2999-01-01'});
    expect(result.failures).toEqual([{documentId, code: 'paid_date_in_future'}]);
  });

  it('deletes only what the caller may delete', async () => {
    const scope = {visibility: 'tags', visibleTags: ['shared']};
    const member = await createMember(server, owner.workspaceId, scope);
    const ownId = await createDocument(server, member);
    const sharedId = await createDocument(server, owner, {columns: {tags: ['shared']}});
    const hiddenId = await createDocument(server, owner);

    const result = await runAction(member, [sharedId, hiddenId, ownId], {type: 'delete'});

    expect(result).toEqual({
      succeededIds: [ownId],
      failures: [
        {documentId: sharedId, code: 'forbidden'},
        {documentId: hiddenId, code: 'not_found'},
      ],
    });
  });
});

describe('learning from corrections', () => {
  const IBAN = 'GB82WEST12345698765432';

  async function readAfterCorrection(firstResult, changes, laterResult, uploader = owner) {
    await patchDocument(owner, await createDocument(server, owner, firstResult), changes);
    return getDocument(uploader, await createDocument(server, uploader, laterResult));
  }

  it.each([
    ['tax ID', {fields: {vendorTaxId: 'GB 123 4567 89'}}],
    ['IBAN', {fields: {paymentIban: IBAN}}],
    ['header', {headerKey: 'corner cafe quay street'}],
  ])('uses a corrected vendor name for the same %s', async (_name, identity) => {
    const result = {...identity, confidences: {vendorName: 0.4}};
    expect(await readAfterCorrection(result, {vendorName: 'Roastery'}, result)).toMatchObject({
      vendorName: 'Roastery',
      flaggedFields: [],
      evidence: {vendorName: {alternatives: ['Corner Café']}},
    });
  });

  it('corrects the same misread currency', async () => {
    const result = {fields: {paymentIban: IBAN, currency: 'USD'}};
    expect((await readAfterCorrection(result, {currency: 'CAD'}, result)).currency).toBe('CAD');
  });

  it('keeps a clear reading of another currency', async () => {
    const [first, later] = ['USD', 'GBP'].map(currency => ({
      fields: {paymentIban: IBAN, currency},
    }));
    expect((await readAfterCorrection(first, {currency: 'CAD'}, later)).currency).toBe('GBP');
  });

  it('leaves XML values as issued', async () => {
    const result = {fields: {paymentIban: IBAN}, method: 'xml'};
    const document = await readAfterCorrection(result, {vendorName: 'Roastery'}, result);
    expect(document.vendorName).toBe('Corner Café');
  });

  it.each([
    ['all', 'Roastery'],
    ['own', 'Corner Café'],
  ])("gives a member's upload with scope %s the vendor name %s", async (visibility, vendorName) => {
    const result = {fields: {paymentIban: IBAN}};
    const member = await createMember(server, owner.workspaceId, {visibility});
    const document = await readAfterCorrection(result, {vendorName: 'Roastery'}, result, member);
    expect(document.vendorName).toBe(vendorName);
  });

  it('does not affect another workspace', async () => {
    const result = {fields: {paymentIban: IBAN}};
    const otherOwner = await createOwner(server);
    const document = await readAfterCorrection(
      result,
      {vendorName: 'Roastery'},
      result,
      otherOwner,
    );
    expect(document.vendorName).toBe('Corner Café');
  });
});
