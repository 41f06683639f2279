import {
  EDITABLE_FIELD_NAMES,
  type EditableFieldName,
} from '../../../server/src/domain/documentState';
import type {ExternalFile} from '../../platform/types';
import type {DocumentDetail} from '../../types/documents';
import {createStore, type ReadableStore} from '../../utils/createStore';
import {logError, runDetached} from '../../utils/logError';
import {ApiError, hasErrorCode} from '../api/ApiError';
import {createDocumentEditsApi} from '../api/documentEditsApi';
import type {DocumentCache} from '../cache/createDocumentCache';
import type {WorkspaceCache} from '../cache/workspaceCacheTypes';
import type {CoreServices} from '../createCoreServices';
import type {Outbox} from '../outbox/createOutbox';
import {createAttachmentOutbox} from './attachmentOutbox';
import {createDrafts, type Drafts} from './drafts';
import {createEditOutbox} from './editOutbox';
import type {AttachmentPayload, EditContent, EditPayload} from './editPayload';
import {getPendingChanges, overlayEdit} from './overlayEdits';
import {createSentValues, type SentValuesRecord} from './sentValues';

export interface Edits {
  drafts: Drafts;
  editOutbox: Outbox<EditPayload>;
  attachmentOutbox: Outbox<AttachmentPayload>;
  sentValues: ReadableStore<SentValuesRecord[]>;
  /** The latest response. It bridges the time until a view has read it from the cache. */
  latestResponse: ReadableStore<DocumentDetail | null>;
  /** Resolves once the edit is stored on the device. `document` includes earlier pending edits. */
  saveEdit(document: DocumentDetail, edit: EditContent): Promise<void>;
  addAttachment(document: DocumentDetail, file: ExternalFile): Promise<void>;
  removeAttachment(document: DocumentDetail, attachmentId: string): Promise<void>;
  /** Ends "Changed elsewhere" for these fields. */
  dismissConflicts(documentIds: string[], fieldNames: readonly EditableFieldName[]): Promise<void>;
  /** Requires a connection. Also discards the document's unsent changes. */
  deleteDocument(document: DocumentDetail): Promise<void>;
  /** Requires a connection. */
  reprocessDocument(document: DocumentDetail): Promise<void>;
}

/** The next sync repairs the cache, so its failure must not fail a request that succeeded. */
function ignoreCacheError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    logError('Updating the document cache', error);
  }
}

export function createEdits(core: CoreServices, documentCache: DocumentCache): Edits {
  const {platform, session} = core;
  const editsApi = createDocumentEditsApi(core.api);
  const drafts = createDrafts(session);
  const sentValues = createSentValues(core);
  const latestResponse = createStore<DocumentDetail | null>(null);

  function getCache(workspaceId: string): WorkspaceCache {
    const accountKey = session.getState().account?.key ?? '';
    return documentCache.getWorkspaceCache({accountKey, workspaceId});
  }

  async function storeResponse(document: DocumentDetail): Promise<void> {
    await getCache(document.workspaceId).storeDetail(document).catch(ignoreCacheError);
    latestResponse.setState(document);
  }

  const editOutbox = createEditOutbox(core, editsApi, async (document, changes) => {
    await sentValues.recordSentChanges(document, changes);
    await storeResponse(document);
  });
  const attachmentOutbox = createAttachmentOutbox(core, editsApi, ({workspaceId, documentId}) =>
    getCache(workspaceId).fetchDetail(documentId).then(latestResponse.setState, ignoreCacheError),
  );

  editOutbox.subscribe(() => {
    const pendingChanges = getPendingChanges(editOutbox.getState());
    documentCache.pendingChanges.setState(pendingChanges);
  });
  session.subscribeToEvents(() => latestResponse.setState(null));
  documentCache.subscribeToRemovals(({documentIds}) =>
    runDetached(
      'Forgetting sent values',
      sentValues.deleteFields(documentIds, EDITABLE_FIELD_NAMES),
    ),
  );

  return {
    drafts,
    editOutbox,
    attachmentOutbox,
    sentValues,
    latestResponse,
    dismissConflicts: sentValues.deleteFields,
    async saveEdit(document, edit) {
      const {id: documentId, workspaceId, status, flaggedFields} = overlayEdit(document, edit);
      const expectedResult = {status, flaggedFields};
      await editOutbox.addEntry({...edit, workspaceId, documentId, expectedResult});
    },
    async addAttachment({id: documentId, workspaceId}, file) {
      try {
        await attachmentOutbox.addEntry({workspaceId, documentId, removedAttachmentId: null}, file);
      } finally {
        runDetached('Releasing a picked file', platform.fileStorage.releaseExternalFile(file.uri));
      }
    },
    async removeAttachment({id: documentId, workspaceId}, removedAttachmentId) {
      await attachmentOutbox.addEntry({workspaceId, documentId, removedAttachmentId});
    },
    async deleteDocument({id, workspaceId}) {
      await editsApi
        .deleteDocument(id)
        .catch(error => hasErrorCode(error, 'not_found') || Promise.reject(error));
      drafts.discardDraft(id);
      for (const outbox of [editOutbox, attachmentOutbox]) {
        const entries = outbox.getState().filter(entry => entry.payload.documentId === id);
        await Promise.all(entries.map(entry => outbox.removeEntry(entry.id)));
      }
      await getCache(workspaceId).removeDocuments([id]).catch(ignoreCacheError);
    },
    reprocessDocument: async ({id}) => storeResponse(await editsApi.reprocessDocument(id)),
  };
}
