import {MAX_BULK_DOCUMENT_COUNT} from '../../../../server/src/domain/limits';
import type {DocumentList} from '../../../hooks/useDocumentList';
import type {ExportSelection} from '../../../services/api/documentsApi';

/**
 * A URL holds at most `MAX_BULK_DOCUMENT_COUNT` identifiers, so a larger selection is described by
 * the rows that it leaves out. Returns null when neither description fits.
 */
export function getExportSelection(
  selectedIds: string[],
  list: Pick<DocumentList, 'hasMore' | 'isPartial'> & {documents: Array<{id: string}>},
): ExportSelection | null {
  if (selectedIds.length <= MAX_BULK_DOCUMENT_COUNT) {
    return {ids: selectedIds};
  }
  const selectedIdSet = new Set(selectedIds);
  const excludedIds = list.documents.map(({id}) => id).filter(id => !selectedIdSet.has(id));
  const isListComplete = !list.hasMore && !list.isPartial;
  return isListComplete && excludedIds.length <= MAX_BULK_DOCUMENT_COUNT ? {excludedIds} : null;
}
