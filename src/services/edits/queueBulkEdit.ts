import {normalizeTags} from '../../../server/src/domain/text';
import type {DocumentSummary} from '../../types/documents';
import type {BulkAction} from '../api/documentsApi';
import type {Outbox} from '../outbox/createOutbox';
import {type EditContent, type EditPayload, EMPTY_EDIT} from './editPayload';

export type BulkEdit = Exclude<BulkAction, {type: 'delete'}>;

/** Returns the field values that `action` gives `document`. */
export function getBulkChanges(
  document: Pick<DocumentSummary, 'tags' | 'paidAt'>,
  action: BulkEdit,
): EditContent['changes'] {
  if (action.type === 'mark_paid') {
    return {isPaid: true, paidAt: document.paidAt ?? action.paidAt};
  }
  const tags = normalizeTags([...document.tags, ...(action.addedTags ?? [])]);
  return {tags: tags.filter(tag => !action.removedTags?.includes(tag))};
}

/** Stores one unsent edit per document that `action` changes. `documents` include earlier edits. */
export async function queueBulkEdit(
  editOutbox: Outbox<EditPayload>,
  documents: DocumentSummary[],
  action: BulkEdit,
): Promise<void> {
  for (const document of documents) {
    const {id: documentId, workspaceId, status, flaggedFields} = document;
    const changes = getBulkChanges(document, action);
    // Repeating the cached tags would overwrite a change that was made elsewhere.
    if (changes.tags && JSON.stringify(changes.tags) === JSON.stringify(document.tags)) {
      continue;
    }
    await editOutbox.addEntry({
      ...EMPTY_EDIT,
      changes,
      workspaceId,
      documentId,
      expectedResult: {status, flaggedFields},
    });
  }
}
