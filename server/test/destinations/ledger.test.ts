import {beforeEach, expect, it} from 'vitest';
import {dropResponse} from '../../dev/destinations/httpPeer.ts';
import {startWebdavPeer, storeFile} from '../../dev/destinations/webdavPeer.ts';
import {createDocument, patchDocument} from '../support/documents.ts';
import {createOwner} from '../support/factories.ts';
import {connectWebdav, readLedgerRows, useDestinationTest} from './destinationFixtures.ts';

const LEDGER_PATH = '/Books/Slipstack ledger.xlsx';
const SECOND_PATH = '/Books/Slipstack ledger (2).xlsx';

const {server, owner, peer, sendDocument, runRetries} = useDestinationTest(startWebdavPeer);
const readRows = (path = LEDGER_PATH) => readLedgerRows(peer.files.get(path).content);
const createVendorDocument = (vendorName, member = owner) =>
  createDocument(server, member, {fields: {vendorName}});

beforeEach(() => connectWebdav(owner, peer, {kind: 'webdav_ledger'}).expect(201));

it('writes one row per document when workers run concurrently', async () => {
  const ids = await Promise.all(['A', 'B', 'C', 'D', 'E'].map(name => createVendorDocument(name)));

  await Promise.all(ids.map(id => sendDocument(id)));
  await server.runJobs();

  expect([...peer.files.keys()]).toEqual([LEDGER_PATH]);
  expect(await readRows()).toHaveLength(5);
});

it('gives two workspaces that write concurrently one file each', async () => {
  const otherOwner = await createOwner(server);
  await connectWebdav(otherOwner, peer, {kind: 'webdav_ledger'});
  for (const member of [owner, otherOwner]) {
    await member.api.post(`/documents/${await createVendorDocument('A', member)}/send`);
  }

  await Promise.all([server.runJobs(), server.runJobs()]);

  expect([await readRows(), await readRows(SECOND_PATH)].map(rows => rows.length)).toEqual([1, 1]);
});

it('updates a row in place', async () => {
  const firstId = await createVendorDocument('A');
  await sendDocument(firstId);
  await sendDocument(await createVendorDocument('B'));

  await patchDocument(owner, firstId, {notes: 'Client lunch'});
  await server.runJobs();

  expect((await readRows()).map(row => row.includes('Client lunch'))).toEqual([true, false]);
});

it('adds no second row or file after a lost response', async () => {
  await sendDocument(await createVendorDocument('A'));
  peer.injectFault(/^PUT/, dropResponse);

  await sendDocument(await createVendorDocument('B'));
  await runRetries();

  expect(peer.files.size).toBe(1);
  expect(await readRows()).toHaveLength(2);
});

it('keeps an edit that is saved during the write and continues in a new file', async () => {
  await sendDocument(await createVendorDocument('A'));
  peer.injectFault(/^PUT/, (_request, _response, next) => {
    storeFile(peer, LEDGER_PATH, Buffer.from('edited'));
    next();
  });

  await sendDocument(await createVendorDocument('B'));
  await runRetries();

  expect(peer.files.get(LEDGER_PATH).content.toString()).toBe('edited');
  expect(await readRows(SECOND_PATH)).toHaveLength(2);
});

it('updates the ledger on a server that gives weak ETags', async () => {
  await sendDocument(await createVendorDocument('A'));
  peer.files.get(LEDGER_PATH).etag = 'W/"weak"';

  await sendDocument(await createVendorDocument('B'));

  expect(await readRows()).toHaveLength(2);
});

it('keeps the row of a deleted document', async () => {
  const firstId = await createVendorDocument('A');
  await sendDocument(firstId);
  await owner.api.delete(`/documents/${firstId}`).expect(204);

  await sendDocument(await createVendorDocument('B'));

  expect(await readRows()).toHaveLength(2);
});
