import {MAX_BULK_DOCUMENT_COUNT} from '../../../server/src/domain/limits';
import type {Schemas} from '../../types/api';
import type {BulkAction} from '../api/documentsApi';
import type {WorkspaceCache} from './workspaceCacheTypes';

export type BulkResult = Schemas['BulkDocumentResult'];

/** Sends `action` in batches and updates the cache. Repeating it after a failure is harmless. */
export async function applyBulkAction(
  cache: WorkspaceCache,
  documentIds: string[],
  action: BulkAction,
): Promise<BulkResult> {
  const result: BulkResult = {succeededIds: [], failures: []};
  for (let index = 0; index < documentIds.length; index += MAX_BULK_DOCUMENT_COUNT) {
    const batchIds = documentIds.slice(index, index + MAX_BULK_DOCUMENT_COUNT);
    const {succeededIds, failures} = await cache.documentsApi.applyBulkAction(batchIds, action);
    result.succeededIds.push(...succeededIds);
    result.failures.push(...failures);
    if (action.type === 'delete') {
      await cache.removeDocuments(succeededIds);
    }
  }
  const sync = cache.syncDocuments();
  // The first sync of a large workspace may still be running.
  if (cache.getState().isComplete) {
    await sync;
  }
  return result;
}
