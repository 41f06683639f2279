import {refreshSearchKeys} from '../../../server/src/domain/searchText';
import type {DocumentSummary, SyncedDocument} from '../../types/documents';

/** The field values of this device's unsent edits, by document id. */
export type PendingChanges = ReadonlyMap<string, Partial<DocumentSummary>>;

/** Applies `pendingChanges` to the rows, so that they are also searched and sorted as edited. */
export function applyPendingChanges<Document extends DocumentSummary | SyncedDocument>(
  documents: Document[],
  pendingChanges: PendingChanges,
): Array<Document & {hasPendingEdit?: boolean}> {
  if (pendingChanges.size === 0) {
    return documents;
  }
  return documents.map(document => {
    const changes = pendingChanges.get(document.id);
    if (!changes) {
      return document;
    }
    const edited = {searchText: '', ...document, ...changes, hasPendingEdit: true};
    return {...edited, ...refreshSearchKeys(edited)};
  });
}
