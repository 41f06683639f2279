import fc from 'fast-check';
import {beforeAll, describe, expect, it} from 'vitest';
import {DOCUMENT_SORTS} from '../../src/domain/documentQuery.ts';
import {detectFileType, FILE_TYPES} from '../../src/domain/fileType.ts';
import {isDecimalString} from '../../src/domain/money.ts';
import {parseTypedAmount, parseTypedNumber} from '../../src/domain/typedAmount.ts';
import {createDocument, patchDocument} from '../support/documents.ts';
import {createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const PURE_RUNS = {seed: 20_417, numRuns: 2000};
const HTTP_RUNS = {seed: 20_417, numRuns: 20 * Number(process.env.FUZZ_SAMPLE_COUNT ?? 3)};

const server = useTestServer();
let owner;
let documentId;

beforeAll(async () => {
  owner = await createOwner(server);
  documentId = await createDocument(server, owner);
});

const anyText = fc.string({
  unit: fc.oneof(fc.constantFrom(...'\0\\%_{},"a1'), fc.string({unit: 'binary', maxLength: 1})),
});
const amountText = fc.string({
  unit: fc.constantFrom(..."0011999.,,' -+e\u00a0\u2212"),
  maxLength: 20,
});
const anyTime = fc.date({
  min: new Date('0000-01-01'),
  max: new Date('+010000-01-01'),
  noInvalidDate: true,
});
const dateText = anyTime.map(time => time.toISOString().slice(0, 10));

async function expectAcceptedOrInvalid(request) {
  expect((await request).status).toBeOneOf([200, 422]);
}

const sendQuery = (path, query) =>
  owner.api.get(path).query({workspaceId: owner.workspaceId, ...query});

describe('amount parsers', () => {
  it.each([parseTypedAmount, parseTypedNumber])('%o gives a storable decimal or null', parse => {
    fc.assert(
      fc.property(fc.oneof(amountText, anyText), text => isDecimalString(parse(text) ?? '0')),
      PURE_RUNS,
    );
  });

  it('let an edit store or refuse any amount', async () => {
    const property = fc.asyncProperty(amountText, amount => {
      const lineItems = [{description: '', quantity: amount, unitPrice: amount, amount}];
      return expectAcceptedOrInvalid(
        patchDocument(owner, documentId, {netTotal: amount, lineItems}),
      );
    });

    await fc.assert(property, HTTP_RUNS);
  });
});

describe('detectFileType', () => {
  it('gives an accepted type or null for any bytes after a partial signature', () => {
    const prefix = fc.constantFrom('', '\xff\xd8', '\xff\xfe', '<', '%PDF-', '\0\0\xff\xffftyp');
    const property = fc.property(
      prefix,
      fc.uint8Array({maxLength: 1100, size: 'max'}),
      (start, bytes) => {
        const fileType = detectFileType(Buffer.concat([Buffer.from(start, 'latin1'), bytes]));
        return fileType === null || Object.values(FILE_TYPES).includes(fileType);
      },
    );

    fc.assert(property, PURE_RUNS);
  });
});

describe('query parsers', () => {
  it('accept or refuse a list cursor with any key values', async () => {
    const leadingValues = fc.array(fc.oneof(anyText, amountText, dateText), {
      minLength: 1,
      maxLength: 1,
    });
    const cursors = fc.record({
      sort: fc.constantFrom(...DOCUMENT_SORTS),
      values: fc
        .tuple(fc.oneof(leadingValues, fc.constant([])), anyTime, fc.uuid())
        .map(values => values.flat()),
    });
    const property = fc.asyncProperty(cursors, content => {
      const cursor = Buffer.from(JSON.stringify(content)).toString('base64url');
      return expectAcceptedOrInvalid(sendQuery('/documents', {sort: content.sort, cursor}));
    });

    await fc.assert(property, HTTP_RUNS);
  });

  it('reset the sync for a cursor with any character replaced', async () => {
    const {cursor} = (await sendQuery('/documents/sync', {})).body;
    // The last base64 characters can hold unused bits.
    const property = fc.asyncProperty(fc.nat(cursor.length - 4), async index => {
      const replacement = cursor[index] === 'A' ? 'B' : 'A';
      const changedCursor = [...cursor].with(index, replacement).join('');
      const {body} = await sendQuery('/documents/sync', {cursor: changedCursor});
      return body.isReset === true;
    });

    await fc.assert(property, HTTP_RUNS);
  });

  it('accept or refuse any search text and filter values', async () => {
    const filters = fc.record(
      {
        vendors: fc.array(anyText),
        tags: fc.array(anyText),
        dateFrom: dateText,
        ids: fc.array(fc.uuid()),
      },
      {requiredKeys: []},
    );
    const property = fc.asyncProperty(anyText, fc.oneof(filters, fc.jsonValue()), (q, value) =>
      expectAcceptedOrInvalid(sendQuery('/documents', {q, filters: JSON.stringify(value)})),
    );

    await fc.assert(property, HTTP_RUNS);
  });

  it('treat empty parameters as absent', async () => {
    const {body} = await sendQuery('/documents', {q: '', filters: '', sort: '', cursor: ''});

    expect(body.items).toMatchObject([{id: documentId}]);
  });
});
