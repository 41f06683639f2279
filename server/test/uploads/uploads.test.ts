import {request as createRequest} from 'node:http';
import {describe, expect, it, vi} from 'vitest';
import {MAX_FILE_SIZE_BYTES} from '../../src/domain/limits.ts';
import {
  createTestFile,
  getDocument,
  listDocumentIds,
  listMediaFiles,
  stubExtractor,
  uploadFiles,
} from '../support/documents.ts';
import {createMember, createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer({
  dependencies: {extractor: stubExtractor},
  environment: {LOG_LEVEL: 'silent'},
});

const createImages = count => Array.from({length: count}, () => createTestFile({}, 'jpg'));
const createLargePdf = sizeBytes => Buffer.concat([createTestFile()], sizeBytes);

/** Starts an upload and resolves once the server is writing its file. */
async function startPartialUpload(member) {
  const request = createRequest(`${server.url}/uploads?workspaceId=${member.workspaceId}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${member.token}`,
      'Idempotency-Key': 'partial',
      'Content-Type': 'multipart/form-data; boundary=boundary',
    },
  });
  const response = new Promise(resolve => request.on('response', resolve).on('error', resolve));
  request.write(
    '--boundary\r\nContent-Disposition: form-data; name="source"\r\n\r\nimport\r\n' +
      '--boundary\r\nContent-Disposition: form-data; name="files"; filename="a.pdf"\r\n\r\n',
  );
  request.write(createLargePdf(4096));
  await vi.waitUntil(async () => (await listMediaFiles(server, member.workspaceId)).length > 0);
  return {request, response};
}

describe('POST /uploads', () => {
  it('creates one document with its pages in order', async () => {
    const owner = await createOwner(server);
    const images = createImages(3);

    const {body} = await uploadFiles(owner, images, {source: 'camera'}).expect(200);
    await server.runJobs();

    const path = `/documents/${body.documentId}`;
    expect(await getDocument(owner, body.documentId)).toMatchObject({
      status: 'ready',
      source: 'camera',
      fileKind: 'image',
      pageCount: 3,
      uploaderId: owner.id,
    });
    expect((await owner.api.get(`${path}/pages/3`)).body.toString()).toBe('page 3');
    expect((await owner.api.get(`${path}/originals/2`)).body).toEqual(images[1]);
    await owner.api.get(`${path}/pages/4`).expect(404);
  });

  it('takes the file type from the content', async () => {
    const owner = await createOwner(server);
    const {body} = await uploadFiles(owner, [createTestFile()], {fileName: 'photo.JPG'});
    expect((await getDocument(owner, body.documentId)).fileKind).toBe('pdf');
  });

  it.each([
    ['Büro.pdf', 'Büro.pdf'],
    ['B%C3%BCro%20A.pdf', 'Büro A.pdf'],
    ['50%.pdf', '50%.pdf'],
    ['..%2F..%2Fa%00.pdf', 'a .pdf'],
  ])('stores the file name %s as %s', async (fileName, expectedName) => {
    const owner = await createOwner(server);
    const {body} = await uploadFiles(owner, [createTestFile()], {fileName});
    expect((await getDocument(owner, body.documentId)).fileName).toBe(expectedName);
  });

  it('accepts a file of exactly 20 MB', async () => {
    await uploadFiles(await createOwner(server), [createLargePdf(MAX_FILE_SIZE_BYTES)]).expect(200);
  });

  it.each([
    ['a file over 20 MB', () => [createLargePdf(MAX_FILE_SIZE_BYTES + 1)], 'file_too_large'],
    ['31 pages', () => createImages(31), 'too_many_pages'],
    ['a short text file', () => [Buffer.from('Total 12.50')], 'unsupported_file'],
    [
      'an unsupported file among pages',
      () => [...createImages(1), Buffer.alloc(300_000, 'a'), ...createImages(2)],
      'unsupported_file',
    ],
    ['an empty file', () => [Buffer.alloc(0)], 'unsupported_file'],
    ['two PDFs', () => [createTestFile(), createTestFile()], 'invalid_upload'],
    ['a body without files', () => [], 'invalid_upload'],
  ])('rejects %s and keeps nothing', async (_name, createFiles, code) => {
    const owner = await createOwner(server);

    const {body} = await uploadFiles(owner, createFiles());

    expect(body.code).toBe(code);
    expect(await listDocumentIds(owner)).toEqual([]);
    expect(await listMediaFiles(server, owner.workspaceId)).toEqual([]);
  });

  it('rejects a source that only the server may set', async () => {
    await uploadFiles(await createOwner(server), undefined, {source: 'email'}).expect(422);
  });

  it('leaves no file after an aborted transfer', async () => {
    const owner = await createOwner(server);
    const {request} = await startPartialUpload(owner);

    request.destroy();

    await expect.poll(() => listMediaFiles(server, owner.workspaceId)).toEqual([]);
  });

  it('rejects a body that ends inside a file as retryable', async () => {
    const {request, response} = await startPartialUpload(await createOwner(server));
    request.end();
    expect((await response).statusCode).toBe(400);
  });

  it('rejects an upload whose member was removed during the transfer', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner.workspaceId);
    const {request, response} = await startPartialUpload(member);

    await owner.api.delete(`/memberships/${member.membershipId}`);
    request.end('\r\n--boundary--\r\n');

    expect((await response).statusCode).toBe(403);
  });

  it('answers 503 with Retry-After when the disk is full', async () => {
    const owner = await createOwner(server);
    const error = Object.assign(new Error('No space left on device'), {code: 'ENOSPC'});
    vi.spyOn(server.context.mediaStorage, 'writeFile').mockRejectedValueOnce(error);

    await uploadFiles(owner, [createLargePdf(500_000)])
      .expect(503)
      .expect('Retry-After', '10');

    expect(await listDocumentIds(owner)).toEqual([]);
  });
});

describe('idempotency', () => {
  it('gives concurrent and later replays the same document', async () => {
    const owner = await createOwner(server);
    const files = [createTestFile()];
    const sendUpload = () => uploadFiles(owner, files, {idempotencyKey: 'key'}).expect(200);

    const responses = [
      ...(await Promise.all(Array.from({length: 6}, sendUpload))),
      await sendUpload(),
    ];

    const documentIds = new Set(responses.map(response => response.body.documentId));
    expect([...documentIds]).toEqual(await listDocumentIds(owner));
    expect(await listMediaFiles(server, owner.workspaceId)).toHaveLength(1);
  });

  it("does not return another member's document for the same key", async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner.workspaceId);
    await uploadFiles(owner, undefined, {idempotencyKey: 'key'});
    await uploadFiles(member, undefined, {idempotencyKey: 'key'});
    expect(await listDocumentIds(owner)).toHaveLength(2);
  });

  it('does not restore a deleted document', async () => {
    const owner = await createOwner(server);
    const {body} = await uploadFiles(owner, undefined, {idempotencyKey: 'key'});
    await owner.api.delete(`/documents/${body.documentId}`).expect(204);

    await uploadFiles(owner, undefined, {idempotencyKey: 'key'}).expect(200, body);

    expect(await listDocumentIds(owner)).toEqual([]);
  });
});
