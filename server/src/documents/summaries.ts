import {and, getTableColumns, inArray} from 'drizzle-orm';
import type {Queryable} from '../db/database.ts';
import type {WorkspaceAccess} from '../memberships/access.ts';
import {getDocumentPermissions} from './documentAccess.ts';
import type {DocumentSummary} from './schemas.ts';
import {documents, type DocumentRow} from './tables.ts';
import {buildVisibilityCondition} from './visibility.ts';

const {lineItems: _lineItems, searchText: _searchText, ...columns} = getTableColumns(documents);

/** Every column except the two that can be large. */
export const SUMMARY_COLUMNS = columns;

type SummaryRow = Pick<DocumentRow, keyof typeof SUMMARY_COLUMNS>;

async function listVisibleOriginalIds(
  queryable: Queryable,
  access: WorkspaceAccess,
  rows: SummaryRow[],
): Promise<Set<string | null>> {
  const originalIds = rows.flatMap(row => row.duplicateOfId ?? []);
  if (originalIds.length === 0) {
    return new Set();
  }
  const originals = await queryable
    .select({id: documents.id})
    .from(documents)
    .where(and(inArray(documents.id, originalIds), buildVisibilityCondition(access)));
  return new Set(originals.map(original => original.id));
}

/** Adds the computed properties of a summary. The response schema drops the internal columns. */
export async function serializeSummaries<Row extends SummaryRow>(
  queryable: Queryable,
  access: WorkspaceAccess,
  rows: Row[],
): Promise<(Omit<Row, keyof DocumentSummary> & DocumentSummary)[]> {
  const visibleOriginalIds = await listVisibleOriginalIds(queryable, access, rows);
  return rows.map(row => ({
    ...row,
    duplicateOfId:
      row.status === 'duplicate' && visibleOriginalIds.has(row.duplicateOfId)
        ? row.duplicateOfId
        : null,
    fileName: row.originals[0]?.fileName ?? '',
    pageCount: row.pages.length || row.originals.length,
    pageKeys: row.pages.map(page => page.key),
    permissions: getDocumentPermissions(access, row),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}
