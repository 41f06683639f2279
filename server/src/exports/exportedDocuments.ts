import {and, inArray} from 'drizzle-orm';
import type {Queryable} from '../db/database.ts';
import {buildOrder, buildQueryCondition} from '../documents/queryConditions.ts';
import {SUMMARY_COLUMNS} from '../documents/summaries.ts';
import {documents, type DocumentRow} from '../documents/tables.ts';
import {buildVisibilityCondition} from '../documents/visibility.ts';
import {DEFAULT_DOCUMENT_SORT, type DocumentQuery} from '../domain/documentQuery.ts';
import {requireWorkspaceAccess, type WorkspaceAccess} from '../memberships/access.ts';

const BATCH_SIZE = 500;

export type ExportRow = Pick<DocumentRow, keyof typeof SUMMARY_COLUMNS>;

/** Fixes the set and its order, so that an edit during the export cannot repeat or skip a row. */
export async function listExportedIds(
  queryable: Queryable,
  access: WorkspaceAccess,
  query: DocumentQuery & {ids?: string[]},
): Promise<string[]> {
  const rows = await queryable
    .select({id: documents.id})
    .from(documents)
    .where(and(buildQueryCondition(access, query), query.ids && inArray(documents.id, query.ids)))
    .orderBy(...buildOrder(query.sort ?? DEFAULT_DOCUMENT_SORT));
  return rows.map(row => row.id);
}

/** Holds no database connection between batches, and checks the membership again for each. */
export async function* readDocumentBatches(
  queryable: Queryable,
  {userId, workspaceId}: WorkspaceAccess,
  documentIds: string[],
): AsyncGenerator<ExportRow[]> {
  for (let offset = 0; offset < documentIds.length; offset += BATCH_SIZE) {
    const batchIds = documentIds.slice(offset, offset + BATCH_SIZE);
    const access = await requireWorkspaceAccess(queryable, userId, workspaceId, 'exportDocuments');
    const rows = await queryable
      .select(SUMMARY_COLUMNS)
      .from(documents)
      .where(and(inArray(documents.id, batchIds), buildVisibilityCondition(access)));
    const rowsById = new Map(rows.map(row => [row.id, row]));
    yield batchIds.flatMap(id => rowsById.get(id) ?? []);
  }
}
