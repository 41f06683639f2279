import {
  type DocumentSort,
  getSortDate,
  parseSort,
  type SortField,
} from '../../../../server/src/domain/documentQuery';
import type {ListedDocument} from '../../../types/documents';

export type DocumentListEntry =
  /** `month` is `YYYY-MM`. */
  | {type: 'header'; key: string; month: string}
  | {type: 'document'; key: string; document: ListedDocument; isFirst: boolean; isLast: boolean};

function getMonth(document: ListedDocument, field: SortField): string | null {
  if (field === 'created') {
    const createdAt = new Date(document.createdAt);
    return `${createdAt.getFullYear()}-${String(createdAt.getMonth() + 1).padStart(2, '0')}`;
  }
  return field === 'date' ? getSortDate(document).slice(0, 7) : null;
}

/** Flattens sorted `documents` into rows, under month headings when `sort` is by a date. */
export function buildListEntries(
  documents: ListedDocument[],
  sort: DocumentSort,
): DocumentListEntry[] {
  const {field} = parseSort(sort);
  const months = documents.map(document => getMonth(document, field));
  const entries: DocumentListEntry[] = [];
  documents.forEach((document, index) => {
    const month = months[index];
    const isFirst = month !== months[index - 1];
    if (isFirst && month) {
      // An unsent edit can put a row of a server page out of order, so a month may repeat.
      entries.push({type: 'header', key: `header-${document.id}`, month});
    }
    const isLast = month !== months[index + 1];
    entries.push({type: 'document', key: document.id, document, isFirst, isLast});
  });
  return entries;
}
