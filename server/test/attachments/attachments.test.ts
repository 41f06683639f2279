import {beforeEach, describe, expect, it} from 'vitest';
import {MAX_ATTACHMENT_COUNT} from '../../src/domain/limits.ts';
import {
  attachFile,
  createDocument,
  createTestFile,
  getDocument,
  listMediaFiles,
} from '../support/documents.ts';
import {createMember, createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
let owner;
let documentId;

beforeEach(async () => {
  owner = await createOwner(server);
  documentId = await createDocument(server, owner);
});

async function createAttachmentPath(content) {
  const {body} = await attachFile(owner, documentId, content).expect(200);
  return `/documents/${documentId}/attachments/${body.id}`;
}

describe('attachments', () => {
  it('returns the attached file', async () => {
    const content = createTestFile();
    const response = await owner.api.get(await createAttachmentPath(content)).responseType('blob');
    expect(response).toMatchObject({type: 'application/pdf', body: content});
  });

  it('serves unrecognised content as an opaque download', async () => {
    await owner.api
      .get(await createAttachmentPath(Buffer.from('<html><script></script></html>')))
      .expect('Content-Type', 'application/octet-stream')
      .expect('Content-Disposition', /^attachment/);
  });

  it('stores concurrent replays once', async () => {
    const fileCount = (await listMediaFiles(server, owner.workspaceId)).length;

    await Promise.all([1, 2, 3].map(() => attachFile(owner, documentId, createTestFile(), 'key')));

    const {attachments} = await getDocument(owner, documentId);
    expect(attachments).toMatchObject([{fileName: 'Übersicht.pdf'}]);
    expect(await listMediaFiles(server, owner.workspaceId)).toHaveLength(fileCount + 1);
  });

  it('deletes the file of a removed attachment', async () => {
    const files = await listMediaFiles(server, owner.workspaceId);

    await owner.api.delete(await createAttachmentPath(createTestFile())).expect(204);

    expect(await listMediaFiles(server, owner.workspaceId)).toEqual(files);
  });

  it("does not serve a hidden document's attachment through a visible document", async () => {
    const member = await createMember(server, owner.workspaceId);
    const visibleId = await createDocument(server, member);
    const path = await createAttachmentPath(createTestFile());
    await member.api.get(path.replace(documentId, visibleId)).expect(404);
  });

  it('rejects attachments beyond the limit', async () => {
    const responses = await Promise.all(
      Array.from({length: MAX_ATTACHMENT_COUNT + 1}, () =>
        attachFile(owner, documentId, createTestFile()),
      ),
    );
    expect(responses.flatMap(({body}) => body.code ?? [])).toEqual(['too_many_attachments']);
  });
});
