import {applyDocumentEdit} from '../../../server/src/domain/documentEdit';
import {isPendingStatus} from '../../../server/src/domain/documentState';
import type {DocumentDetail, DocumentSummary} from '../../types/documents';
import type {PendingChanges} from '../cache/pendingChanges';
import type {EditContent, EditEntry} from './editPayload';

const EPOCH = new Date(0).toISOString();

/** Applies a valid edit as the latest one, whatever the device clock says. */
export function overlayEdit(document: DocumentDetail, edit: EditContent): DocumentDetail {
  const edited = applyDocumentEdit({...document, fieldEditTimes: {}}, {...edit, editedAt: EPOCH});
  return {
    ...edited,
    fieldEditTimes: document.fieldEditTimes,
    notices: document.notices.filter(notice => !edit.dismissedNotices.includes(notice.kind)),
  };
}

export function selectPendingEntries(entries: EditEntry[], documentId: string): EditEntry[] {
  return entries.filter(entry => !entry.rejection && entry.payload.documentId === documentId);
}

export function overlayPendingEdits(
  document: DocumentDetail,
  entries: EditEntry[],
): DocumentDetail {
  return selectPendingEntries(entries, document.id).reduce(
    (edited, entry) => overlayEdit(edited, entry.payload),
    document,
  );
}

/** Returns the values that the list shows until the edits are sent. */
export function getPendingChanges(entries: EditEntry[]): PendingChanges {
  const changesById = new Map<string, Partial<DocumentSummary>>();
  for (const {payload} of entries.filter(entry => !entry.rejection)) {
    const {documentId, changes, expectedResult} = payload;
    changesById.set(documentId, {
      ...changesById.get(documentId),
      ...changes,
      ...(!isPendingStatus(expectedResult.status) && expectedResult),
    });
  }
  return changesById;
}
