import {randomUUID} from 'node:crypto';
import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {getWorkspaceMediaKey} from '../../src/documents/documentMedia.ts';
import {
  findDocumentRow,
  runDocumentWrite,
  saveDocument,
} from '../../src/documents/documentWriter.ts';
import {createDocumentFromFiles} from '../../src/uploads/createDocument.ts';
import {createContent} from '../domain/extractedContent.ts';

const SIGNATURES = {pdf: '%PDF-1.7\n', jpg: '\xff\xd8\xff\n'};

/** Returns a file of unique content that tells `stubExtractor` which result to give. */
export function createTestFile(result = {}, extension = 'pdf') {
  const description = JSON.stringify({...result, uniqueId: randomUUID()});
  return Buffer.concat([Buffer.from(SIGNATURES[extension], 'latin1'), Buffer.from(description)]);
}

/** Reads files from `createTestFile`. The image of a page contains the text `page N`. */
export const stubExtractor = {
  async extractDocument({filePaths, outputDirectory}) {
    const content = await readFile(filePaths[0]);
    const result = JSON.parse(content.subarray(content.indexOf('\n')).toString());
    const pages = await Promise.all(
      filePaths.map(async (_, index) => {
        const filePath = path.join(outputDirectory, `page-${index + 1}.jpg`);
        await writeFile(filePath, `page ${index + 1}`);
        return {filePath, width: 600, height: 800};
      }),
    );
    const defaults = {text: '', headerKey: null, hasUnreadLineItems: false};
    return {...defaults, pages, thumbnailPath: pages[0].filePath, ...createContent(result)};
  },
  async close() {},
};

/** Sends `POST /uploads`. */
export function uploadFiles(
  member,
  files = [createTestFile()],
  {idempotencyKey = randomUUID(), source = 'import', fileName = 'scan.pdf'} = {},
) {
  const request = member.api
    .post('/uploads')
    .query({workspaceId: member.workspaceId})
    .set('Idempotency-Key', idempotencyKey)
    .field('source', source);
  return files.reduce((chain, file) => chain.attach('files', file, fileName), request);
}

/**
 * Creates a processed document and returns its identifier. `uploader` is a member, or
 * `{workspaceId, id: null}`. `result` overrides the extraction result, for example
 * `{fields: {grossTotal: '12.50'}}`; by default the document is `ready`. `columns` are then saved.
 */
export async function createDocument(
  {context},
  {workspaceId, id: uploaderId},
  {mailboxId = undefined, columns = undefined, file = undefined, ...result} = {},
) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'slipstack-test-'));
  try {
    const filePath = path.join(outputDirectory, 'original');
    await writeFile(filePath, file ?? createTestFile(result));
    const {documentId} = await createDocumentFromFiles(context, {
      workspaceId,
      uploaderId,
      mailboxId,
      source: mailboxId ? 'email' : 'import',
      idempotencyKey: randomUUID(),
      files: [{filePath, fileName: 'invoice.pdf'}],
      extraction: await stubExtractor.extractDocument({filePaths: [filePath], outputDirectory}),
    });
    if (columns) {
      await runDocumentWrite(context, workspaceId, async write => {
        const document = await findDocumentRow(write, documentId);
        await saveDocument(write, document, {...document, ...columns});
      });
    }
    return documentId;
  } finally {
    await rm(outputDirectory, {recursive: true});
  }
}

export async function getDocument(member, documentId) {
  return (await member.api.get(`/documents/${documentId}`).expect(200)).body;
}

export function patchDocument(member, documentId, changes, options = {}) {
  return member.api.patch(`/documents/${documentId}`).send({changes, ...options});
}

export function attachFile(member, documentId, content, idempotencyKey = randomUUID()) {
  return member.api
    .post(`/documents/${documentId}/attachments`)
    .set('Idempotency-Key', idempotencyKey)
    .attach('file', content, 'Übersicht.pdf');
}

/** Follows `nextCursor` to the end. */
export async function listDocumentIds(member, {filters = undefined, ...query} = {}) {
  const ids = [];
  let cursor;
  do {
    const {body} = await member.api
      .get('/documents')
      .query({...query, workspaceId: member.workspaceId, filters: JSON.stringify(filters), cursor})
      .expect(200);
    ids.push(...body.items.map(item => item.id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

/** A device's document cache, maintained by `GET /documents/sync`. */
export function createSyncClient(member, limit = undefined) {
  const documents = new Map();
  let cursor;
  return {
    documents,
    /** Returns the responses of one complete sync. */
    async syncDocuments() {
      const pages = [];
      do {
        const query = {workspaceId: member.workspaceId, cursor, limit};
        const {body} = await member.api.get('/documents/sync').query(query).expect(200);
        if (body.isReset) {
          documents.clear();
        }
        body.removedIds.forEach(id => documents.delete(id));
        body.items.forEach(item => documents.set(item.id, item));
        cursor = body.cursor;
        pages.push(body);
      } while (pages.at(-1).hasMore);
      return pages;
    },
  };
}

export async function listMediaFiles({context}, workspaceId) {
  const directory = path.join(context.config.mediaDirectory, getWorkspaceMediaKey(workspaceId));
  const entries = await readdir(directory, {recursive: true, withFileTypes: true}).catch(() => []);
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}
