import {
  attachFile,
  createDocument,
  createTestFile,
  patchDocument,
  uploadFiles,
} from '../../support/documents.ts';
import {ADMINISTRATORS, ALL_ROLES, type AccessRow} from '../accessRow.ts';

/** Another person's document that every scope except `own` includes. */
function createTarget({server, owner, mailboxId, tag}) {
  return createDocument(server, owner, {mailboxId, columns: {tags: [tag]}});
}

const sharedTargets = new Map();

async function getSharedTarget(input) {
  if (!sharedTargets.has(input.workspaceId)) {
    sharedTargets.set(input.workspaceId, await createTarget(input));
  }
  return sharedTargets.get(input.workspaceId);
}

async function createAttachmentPath(input, documentId) {
  const {body} = await attachFile(input.owner, documentId, createTestFile());
  return `/documents/${documentId}/attachments/${body.id}`;
}

function createCollectionRow(operationId, path, query = {}): AccessRow {
  return {
    operationId,
    audience: ALL_ROLES,
    sendRequest: ({caller, workspaceId}) => caller.api.get(path).query({workspaceId, ...query}),
  };
}

export function createItemRow(operationId, sendRequest): AccessRow {
  return {
    operationId,
    audience: ALL_ROLES,
    visibleTo: ['all', 'mailboxes', 'tags'],
    sendRequest: async input => sendRequest(input.caller, await getSharedTarget(input), input),
  };
}

const previewQuery = {previewScope: JSON.stringify({visibility: 'all'})};

export const documentRows: AccessRow[] = [
  {
    operationId: 'createUpload',
    audience: ALL_ROLES,
    sendRequest: ({caller, workspaceId}) => uploadFiles({...caller, workspaceId}),
  },
  createCollectionRow('listDocuments', '/documents'),
  createCollectionRow('getDocumentCounts', '/documents/counts'),
  ...[
    createCollectionRow('listDocuments', '/documents', previewQuery),
    createCollectionRow('getDocumentCounts', '/documents/counts', previewQuery),
  ].map(row => ({...row, variant: 'with previewScope', audience: ADMINISTRATORS})),
  createCollectionRow('listDocumentValues', '/documents/values'),
  createCollectionRow('syncDocuments', '/documents/sync'),
  createCollectionRow('exportDocuments', '/documents/export', {format: 'csv'}),
  {
    operationId: 'runBulkDocumentAction',
    audience: ALL_ROLES,
    sendRequest: ({caller, workspaceId}) =>
      caller.api
        .post('/documents/bulk')
        .send({workspaceId, documentIds: [crypto.randomUUID()], action: {type: 'delete'}}),
  },
  createItemRow('getDocument', ({api}, id) => api.get(`/documents/${id}`)),
  createItemRow('getDocumentPage', ({api}, id) => api.get(`/documents/${id}/pages/1`)),
  createItemRow('getDocumentThumbnail', ({api}, id) => api.get(`/documents/${id}/thumbnail`)),
  createItemRow('getDocumentOriginal', ({api}, id) => api.get(`/documents/${id}/originals/1`)),
  createItemRow('updateDocument', (caller, id) => patchDocument(caller, id, {notes: 'Checked'})),
  createItemRow('reprocessDocument', ({api}, id) => api.post(`/documents/${id}/reprocess`)),
  createItemRow('addAttachment', (caller, id) => attachFile(caller, id, createTestFile())),
  createItemRow('getAttachment', async ({api}, id, input) =>
    api.get(await createAttachmentPath(input, id)),
  ),
  createItemRow('removeAttachment', async ({api}, id, input) =>
    api.delete(await createAttachmentPath(input, id)),
  ),
  {
    operationId: 'deleteDocument',
    variant: "of another person's upload",
    audience: ADMINISTRATORS,
    visibleTo: ['all', 'mailboxes', 'tags'],
    sendRequest: async input => input.caller.api.delete(`/documents/${await createTarget(input)}`),
  },
];
