import {eq, sql} from 'drizzle-orm';
import sharp from 'sharp';
import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';
import {dropResponse} from '../../dev/destinations/httpPeer.ts';
import {startWebdavPeer, storeFile} from '../../dev/destinations/webdavPeer.ts';
import {documents} from '../../src/documents/tables.ts';
import {getMediaKey} from '../../src/documents/documentMedia.ts';
import {readArchive} from '../support/archives.ts';
import {createDocument, createTestFile, getDocument, patchDocument} from '../support/documents.ts';
import {connectWebdav, useDestinationTest} from './destinationFixtures.ts';

const FILE_PATH = '/Books/2024/03/2024-03-04 Corner Café 12.00 EUR.pdf';

const {server, owner, peer, sendDocument, getSyncRecord, getDestination, runRetries} =
  useDestinationTest(startWebdavPeer);
const listPaths = () => [...peer.files.keys()];

describe('connecting', () => {
  it.each([
    ['authentication_failed', () => ({password: 'wrong'})],
    ['wrong_address', () => ({address: `${peer.url}/other`})],
    ['address_not_allowed', () => ({address: peer.davUrl.replace('127.0.0.1', 'localhost')})],
  ])('reports %s', async (code, createOverrides) => {
    const {body} = await connectWebdav(owner, peer, createOverrides()).expect(422);

    expect(body.errors).toMatchObject([{code}]);
  });

  it.each(['../Other', '/', 'a:b'])('refuses the directory %s', async directory => {
    const {body} = await connectWebdav(owner, peer, {directory}).expect(422);

    expect(body.errors).toMatchObject([{field: 'directory'}]);
  });

  it('neither stores nor returns the password in plain text', async () => {
    const {text} = await connectWebdav(owner, peer).expect(201);
    const {rows} = await server.database.$client.query('select * from destinations');

    expect(text + JSON.stringify(rows)).not.toContain(peer.login.password);
  });
});

describe('sending', () => {
  let documentId;
  const file = createTestFile();
  beforeEach(async () => {
    await connectWebdav(owner, peer).expect(201);
    documentId = await createDocument(server, owner, {file});
  });

  it('stores the original by year and month under a readable name', async () => {
    expect(await sendDocument(documentId)).toMatchObject({
      state: 'sent',
      externalId: FILE_PATH.slice(1),
    });
    expect(peer.files.get(FILE_PATH).content).toEqual(file);
  });

  it('stores a photo once as a PDF when the first response is lost', async () => {
    const photoId = await createDocument(server, owner, {file: createTestFile({}, 'jpg')});
    const photo = await getDocument(owner, photoId);
    const image = sharp({create: {width: 6, height: 8, channels: 3, background: 'white'}});
    const key = getMediaKey(photo, photo.pageKeys[0]);
    await server.context.mediaStorage.writeFile(key, await image.jpeg().toBuffer());
    peer.injectFault(/^PUT/, dropResponse);

    await sendDocument(photoId);
    await runRetries();

    expect(listPaths()).toEqual([FILE_PATH]);
    expect(peer.files.get(FILE_PATH).content.toString()).toMatch(/^%PDF.*DCTDecode/s);
  });

  it('stores the original of a photo that has no page images', async () => {
    const photo = createTestFile({}, 'jpg');

    await sendDocument(await createDocument(server, owner, {file: photo, columns: {pages: []}}));

    expect(peer.files.get(FILE_PATH.replace('.pdf', '.jpg')).content).toEqual(photo);
  });

  it('stores several photos that have no page images as one archive', async () => {
    const photoId = await createDocument(server, owner, {file: createTestFile({}, 'jpg')});
    await server.database
      .update(documents)
      .set({pages: [], originals: sql`originals || originals`})
      .where(eq(documents.id, photoId));

    await sendDocument(photoId);

    const entries = await readArchive(peer.files.get(FILE_PATH.replace('.pdf', '.zip')).content);
    expect(Object.keys(entries)).toHaveLength(2);
  });

  it('keeps a file that another client creates just before the write', async () => {
    peer.injectFault(/^PUT/, (_request, _response, next) => {
      storeFile(peer, FILE_PATH, Buffer.from('other'));
      next();
    });

    await sendDocument(documentId);

    expect(peer.files.get(FILE_PATH).content.toString()).toBe('other');
    expect(listPaths()).toEqual([FILE_PATH, FILE_PATH.replace('.pdf', ' (2).pdf')]);
  });

  it('creates no second file after a lost response and an edit', async () => {
    peer.injectFault(/^PUT/, dropResponse);
    expect(await sendDocument(documentId)).toMatchObject({state: 'pending', error: 'unavailable'});
    await patchDocument(owner, documentId, {vendorName: 'Kiosk'});

    await runRetries();

    expect(listPaths()).toEqual([FILE_PATH.replace('Corner Café', 'Kiosk')]);
  });

  it('moves the file after an edit of the date', async () => {
    await sendDocument(documentId);

    await patchDocument(owner, documentId, {invoiceDate: '2023-12-31'});
    await server.runJobs();

    expect(listPaths()).toEqual(['/Books/2023/12/2023-12-31 Corner Café 12.00 EUR.pdf']);
    expect(await getSyncRecord(documentId)).toMatchObject({isChangedSinceSent: false});
  });

  it('leaves a file that was edited on the drive and reports the change', async () => {
    await sendDocument(documentId);
    storeFile(peer, FILE_PATH, Buffer.from('annotated'));

    await patchDocument(owner, documentId, {vendorName: 'Kiosk'});
    await server.runJobs();

    expect(listPaths()).toEqual([FILE_PATH]);
    expect(await getSyncRecord(documentId)).toMatchObject({
      state: 'sent',
      isChangedSinceSent: true,
    });
  });

  it('waits for Retry-After on 429, also when Send is pressed', async () => {
    peer.injectFault(/^PUT/, (_request, response) =>
      response.set('Retry-After', '600').sendStatus(429),
    );

    await sendDocument(documentId);
    await sendDocument(documentId);

    expect(listPaths()).toEqual([]);
    expect(Date.parse((await getDestination()).retryAt)).toBeGreaterThan(Date.now() + 500_000);
  });

  it('schedules a retry after a timeout', async () => {
    const {guardedFetch} = server.context;
    onTestFinished(() => void (server.context.guardedFetch = guardedFetch));
    server.context.guardedFetch = (url, init) =>
      guardedFetch(url, init.method === 'PUT' ? {...init, signal: AbortSignal.timeout(100)} : init);
    peer.injectFault(/^PUT/, () => {});

    expect(await sendDocument(documentId)).toMatchObject({state: 'pending', error: 'timeout'});
  });

  it('shows a sync error after three failures and clears it when a retry succeeds', async () => {
    for (let count = 0; count < 3; count++) {
      peer.injectFault(/^PUT/, (_request, response) => response.sendStatus(503));
    }
    await sendDocument(documentId);
    await runRetries();
    await runRetries();
    expect(await getDocument(owner, documentId)).toMatchObject({hasSyncError: true});

    await runRetries();

    expect(await getDocument(owner, documentId)).toMatchObject({hasSyncError: false});
    expect(await getDestination()).toMatchObject({state: 'connected', sentCount: 1});
  });

  it('sends other documents before one that keeps failing', async () => {
    for (let count = 0; count < 2; count++) {
      peer.injectFault(/^PUT.*Corner/, (_request, response) => response.sendStatus(500));
    }
    await sendDocument(documentId);

    const otherId = await createDocument(server, owner, {fields: {vendorName: 'Kiosk'}});

    expect(await sendDocument(otherId)).toMatchObject({state: 'sent'});
  });

  it('does not take a redirected write for a success', async () => {
    peer.injectFault(/^PUT/, (_request, response) => response.redirect(303, '/'));

    expect(await sendDocument(documentId)).toMatchObject({state: 'error', error: 'wrong_address'});
  });

  it('stops at the first 401', async () => {
    peer.login.password = 'changed';
    peer.requestLog.length = 0;

    await sendDocument(documentId);
    await sendDocument(documentId);
    await runRetries();

    expect(peer.requestLog).toHaveLength(1);
    expect(await getSyncRecord(documentId)).toMatchObject({
      state: 'error',
      nextAction: 'reconnect',
    });
  });

  it('resumes failed sends after a reconnect', async () => {
    peer.login.password = 'changed';
    await sendDocument(documentId);

    await connectWebdav(owner, peer).expect(201);
    await server.runJobs();

    expect(listPaths()).toEqual([FILE_PATH]);
    expect(await getDocument(owner, documentId)).toMatchObject({hasSyncError: false});
  });

  it('clears sync errors on disconnect', async () => {
    peer.login.password = 'changed';
    const {destinationId} = await sendDocument(documentId);

    await owner.api.delete(`/destinations/${destinationId}`).expect(204);

    expect(await getDocument(owner, documentId)).toMatchObject({
      hasSyncError: false,
      syncRecords: [],
    });
  });
});
