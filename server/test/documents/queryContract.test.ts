import fc from 'fast-check';
import {beforeAll, describe, expect, it} from 'vitest';
import {runDocumentWrite, saveDocument} from '../../src/documents/documentWriter.ts';
import {countDocuments, DOCUMENT_SORTS, queryDocuments} from '../../src/domain/documentQuery.ts';
import {createSearchKeys} from '../../src/domain/searchText.ts';
import {createDocumentRow} from '../../src/uploads/newDocumentRow.ts';
import {createState} from '../domain/extractedContent.ts';
import {createSyncClient, listDocumentIds} from '../support/documents.ts';
import {createOwner} from '../support/factories.ts';
import {createMailbox} from '../support/mailboxes.ts';
import {useTestServer} from '../support/testServer.ts';

const VENDORS = [
  'Éclair & Co',
  'eclair',
  'Zeta 2',
  'Zeta 10',
  'Øresund',
  '東京商事',
  '%_%',
  'Ωμέγα',
];
const DATES = ['2023-12-31', '2024-01-01', '2024-02-29'];
const TAGS = ['travel', 'büro', 'a,"b"'];
const QUERIES = [
  '',
  '',
  'ÉCLAIR',
  'ze',
  'eta',
  '1.234,5',
  '9,99',
  '東京',
  '%',
  '_',
  'tea zeta',
  "\\'",
];

const server = useTestServer();
let owner;
let mailboxIds;
let cachedDocuments;

function createColumnsArbitrary() {
  const fields = fc.record({
    vendorName: fc.constantFrom(...VENDORS, null),
    invoiceDate: fc.constantFrom(...DATES, null),
    grossTotal: fc.constantFrom('-5.00', '0.00', '9.99', '12.00', '1234.50', null),
    netTotal: fc.constant(null),
  });
  return fc.record({
    state: fc.record({fields, isInvoice: fc.nat(5).map(Boolean)}).map(createState),
    text: fc.constantFrom('', 'Green tea 9,99', 'Zebra crossing'),
    mailboxId: fc.constantFrom(...mailboxIds, null),
    tags: fc.subarray(TAGS),
    isPaid: fc.boolean(),
    hasSyncError: fc.boolean(),
    createdAt: fc.constantFrom(...DATES).map(date => new Date(`${date}T23:59:59.999Z`)),
  });
}

beforeAll(async () => {
  owner = await createOwner(server);
  const {workspaceId} = owner;
  const mailboxes = await Promise.all([1, 2].map(() => createMailbox(server, workspaceId)));
  mailboxIds = mailboxes.map(mailbox => mailbox.id);
  const samples = fc.sample(createColumnsArbitrary(), {seed: 1, numRuns: 60});
  await runDocumentWrite(server.context, workspaceId, async write => {
    for (const [index, {state, text, ...columns}] of samples.entries()) {
      const row = createDocumentRow({
        ...state,
        ...createSearchKeys(state, text),
        ...columns,
        id: crypto.randomUUID(),
        workspaceId,
        uploaderId: null,
        source: 'import',
        creationNumber: index,
        fileKind: 'pdf',
        originals: [],
        contentHash: String(index % 55),
      });
      await saveDocument(write, null, row);
    }
  });
  const client = createSyncClient(owner);
  await client.syncDocuments();
  cachedDocuments = [...client.documents.values()];
});

describe('the server and the in-memory query', () => {
  it.each(DOCUMENT_SORTS)('page through %s in the same order', async sort => {
    expect(await listDocumentIds(owner, {sort, limit: 11})).toEqual(
      queryDocuments(cachedDocuments, {sort}).map(document => document.id),
    );
  });

  it('select and count the same documents', async () => {
    const filterValues = {
      ids: fc.subarray(cachedDocuments.slice(0, 20).map(document => document.id)),
      vendors: fc.subarray([...VENDORS, 'ECLAIR Ltd']),
      mailboxIds: fc.subarray(mailboxIds),
      dateFrom: fc.constantFrom(...DATES),
      dateTo: fc.constantFrom(...DATES),
      paymentStatus: fc.constantFrom('paid', 'unpaid'),
      tags: fc.subarray([...TAGS, ' Travel ']),
      hasSyncError: fc.boolean(),
      statuses: fc.subarray(['ready', 'needs_review', 'duplicate', 'not_invoice']),
    };
    const queryArbitrary = fc.record({
      q: fc.constantFrom(...QUERIES),
      sort: fc.constantFrom(...DOCUMENT_SORTS),
      filters: fc
        .subarray(Object.entries(filterValues), {maxLength: 2})
        .chain(entries => fc.record(Object.fromEntries(entries))),
    });

    await fc.assert(
      fc.asyncProperty(queryArbitrary, async query => {
        const expected = queryDocuments(cachedDocuments, query);
        const counts = await owner.api.get('/documents/counts').query({
          workspaceId: owner.workspaceId,
          q: query.q,
          filters: JSON.stringify(query.filters),
        });
        expect(await listDocumentIds(owner, query)).toEqual(expected.map(({id}) => id));
        expect(counts.body).toEqual(countDocuments(expected));
      }),
      {seed: 1, numRuns: 100},
    );
  });
});

describe('GET /documents', () => {
  it.each([
    {filters: '{'},
    {filters: '{"tag":["travel"]}'},
    {filters: '{"dateFrom":"2024-02-30"}'},
    {cursor: 'unknown'},
    {sort: 'name'},
  ])('rejects %j', async query => {
    await owner.api
      .get('/documents')
      .query({workspaceId: owner.workspaceId, ...query})
      .expect(422);
  });
});
