import type {Queryable} from '../db/database.ts';
import type {WorkspaceAccess} from '../memberships/access.ts';
import {listVisibleDocuments} from './documentAccess.ts';
import type {DocumentNotice} from './schemas.ts';
import type {DocumentRow} from './tables.ts';

type OpenNotice = Omit<DocumentNotice, 'previousIban'>;

/** Returns the notices that nobody has dismissed. Each one holds automatic sending. */
export function getOpenNotices(document: DocumentRow): OpenNotice[] {
  const candidates = [
    ['possible_duplicate', document.possibleDuplicateOfId],
    ['bank_details_changed', document.otherIbanDocumentId],
  ] as const;
  return candidates.flatMap(([kind, relatedDocumentId]) =>
    relatedDocumentId === null || document.dismissedNotices.includes(kind)
      ? []
      : [{kind, relatedDocumentId}],
  );
}

/** Omits a notice whose related document is hidden, because it would disclose that document. */
export async function listVisibleNotices(
  queryable: Queryable,
  access: WorkspaceAccess,
  document: DocumentRow,
): Promise<DocumentNotice[]> {
  const notices = getOpenNotices(document);
  if (notices.length === 0) {
    return [];
  }
  const relatedIds = notices.map(notice => notice.relatedDocumentId);
  const relatedDocuments = await listVisibleDocuments(queryable, access, relatedIds);
  return notices.flatMap(notice => {
    const related = relatedDocuments.find(({id}) => id === notice.relatedDocumentId);
    const isBankNotice = notice.kind === 'bank_details_changed';
    return related ? [{...notice, previousIban: isBankNotice ? related.paymentIban : null}] : [];
  });
}
