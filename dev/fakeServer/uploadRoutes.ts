import {createHash} from 'node:crypto';
import {detectFileType} from '../../server/src/domain/fileType';
import {MAX_FILE_SIZE_BYTES} from '../../server/src/domain/limits';
import {defineRoute, FakeProblem} from './defineRoute';
import {type FakeDocument, insertDocument, processDocument} from './documents';

async function describeFiles(files: File[]): Promise<Partial<FakeDocument>> {
  const hash = createHash('sha256');
  const originals = [];
  for (const file of files) {
    const content = new Uint8Array(await file.arrayBuffer());
    const fileType = detectFileType(content);
    if (!fileType || file.size > MAX_FILE_SIZE_BYTES) {
      throw new FakeProblem(fileType ? 'file_too_large' : 'unsupported_file');
    }
    hash.update(content);
    originals.push({
      fileName: file.name,
      mime: fileType.mime,
      sizeBytes: file.size,
      kind: fileType.kind,
    });
  }
  if (!originals[0]) {
    throw new FakeProblem('invalid_upload');
  }
  const {fileName, kind} = originals[0];
  return {
    fileName,
    fileKind: kind,
    originals,
    pageCount: files.length,
    contentHash: hash.digest('hex'),
  };
}

export const uploadRoutes = [
  defineRoute('post', '/uploads', async request => {
    const {state, body, headers, requireUser, requireWorkspace, publishEvent} = request;
    const workspaceId = requireWorkspace(request.query.workspaceId).id;
    const user = requireUser();
    const fileValues = await describeFiles(body.getAll('files') as File[]);
    const uploadKey = [workspaceId, user.id, headers['idempotency-key']].join('/');
    const existingId = state.documentIdsByUploadKey.get(uploadKey);
    if (existingId) {
      return {documentId: existingId};
    }
    const document = insertDocument(state, {
      ...fileValues,
      workspaceId,
      uploaderId: user.id,
      uploaderName: user.displayName,
      source: body.get('source') as FakeDocument['source'],
    });
    state.documentIdsByUploadKey.set(uploadKey, document.id);
    if (state.extraction) {
      processDocument(state, document, state.extraction);
    }
    publishEvent({type: 'document.changed', workspaceId, documentId: document.id});
    return {documentId: document.id};
  }),
];
