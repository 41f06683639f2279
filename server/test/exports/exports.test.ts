import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {beforeEach, describe, expect, it} from 'vitest';
import {getMediaKey} from '../../src/documents/documentMedia.ts';
import {readArchive} from '../support/archives.ts';
import {createDocument, createTestFile} from '../support/documents.ts';
import {createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer({environment: {LOG_LEVEL: 'silent'}});
const FORMULA = '=SUM(A1)<&>';
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function downloadExport(format, query = {}) {
  const {body} = await owner.api
    .get('/documents/export')
    .query({workspaceId: owner.workspaceId, format, ...query})
    .responseType('blob')
    .expect(200);
  return body;
}

describe('CSV export', () => {
  const readRows = async query =>
    (await downloadExport('csv', query)).toString().split('\r\n').slice(1, -1);

  it('starts with a byte order mark and the headings', async () => {
    expect((await downloadExport('csv')).toString()).toMatch(/^\ufeffInvoice date,Vendor,/);
  });

  it('neutralises formulas in text but not negative amounts', async () => {
    const fields = {vendorName: FORMULA, netTotal: null, taxTotal: null, grossTotal: '-12.00'};
    const id = await createDocument(server, owner, {fields, columns: {notes: 'a;=1\n"b"'}});
    expect(await readRows()).toEqual([
      `2024-03-04,'${FORMULA},,,,EUR,,,-12.00,No,,,,credit,"a;=1\n""b""",Ready,Import,${id}`,
    ]);
  });

  it('contains only the filtered documents', async () => {
    await createDocument(server, owner);
    const id = await createDocument(server, owner, {columns: {tags: ['travel']}});
    expect(await readRows({filters: '{"tags":["travel"]}'})).toEqual([expect.stringContaining(id)]);
  });

  it('leaves out the excluded documents', async () => {
    const excludedIds = await createDocument(server, owner);
    const id = await createDocument(server, owner);
    expect(await readRows({excludedIds})).toEqual([expect.stringContaining(id)]);
  });

  it('contains only the visible documents of a selection', async () => {
    await createDocument(server, owner);
    const id = await createDocument(server, owner);
    const foreignId = await createDocument(server, await createOwner(server));
    expect(await readRows({ids: `${id},${foreignId}`})).toEqual([expect.stringContaining(id)]);
  });
});

describe('XLSX export', () => {
  it('writes dates and amounts as numbers and text as text', async () => {
    await createDocument(server, owner, {fields: {vendorName: FORMULA, invoiceNumber: '007'}});

    const sheet = (await readArchive(await downloadExport('xlsx')))['xl/worksheets/sheet1.xml'];

    const options = {ignoreAttributes: false, parseTagValue: false, htmlEntities: true};
    const cells = new XMLParser(options).parse(sheet).worksheet.sheetData.row[1].c;
    expect(Object.fromEntries(cells.map(cell => [cell['@_r'], cell]))).toMatchObject({
      A2: {v: '45355'},
      B2: {'@_t': 'inlineStr', is: {t: FORMULA}},
      D2: {is: {t: '007'}},
      I2: {v: '12.00'},
    });
  });

  it('stays well-formed with control characters in notes', async () => {
    await createDocument(server, owner, {columns: {notes: 'a\x01b\uffff]]>'}});

    const parts = Object.values(await readArchive(await downloadExport('xlsx'))).map(String);

    expect(parts.map(part => XMLValidator.validate(part))).toEqual(Array(6).fill(true));
    expect(parts.join('')).toContain('<t>ab]]&#62;</t>');
  });
});

describe('ZIP export', () => {
  it('gives each original a readable, distinct name', async () => {
    const [first, second] = [createTestFile(), createTestFile()];
    await createDocument(server, owner, {file: first});
    await createDocument(server, owner, {file: second});

    expect(await readArchive(await downloadExport('zip', {sort: 'created:asc'}))).toEqual({
      '2024-03-04 Corner Café 12.00 EUR.pdf': first,
      '2024-03-04 Corner Café 12.00 EUR (2).pdf': second,
    });
  });

  it('does not turn text into a path', async () => {
    const fields = {vendorName: '../../etc\\x', invoiceNumber: 'C:/2024/1'};
    await createDocument(server, owner, {fields});
    expect(Object.keys(await readArchive(await downloadExport('zip')))).toEqual([
      '2024-03-04 etc x C 2024 1 12.00 EUR.pdf',
    ]);
  });

  it('aborts instead of omitting an original that is missing from storage', async () => {
    const id = await createDocument(server, owner);
    await server.context.mediaStorage.deleteFiles(getMediaKey({...owner, id}));
    await expect(downloadExport('zip')).rejects.toThrow();
  });
});
