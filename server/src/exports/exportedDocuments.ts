import {and, inArray, notInArray, sql} from 'drizzle-orm';
import type {Queryable} from '../db/database.ts';
import {buildOrder, buildQueryCondition} from '../documents/queryConditions.ts';
import {SUMMARY_COLUMNS} from '../documents/summaries.ts';
import {documents, type DocumentRow} from '../documents/tables.ts';
import {buildVisibilityCondition} from '../documents/visibility.ts';
import {DEFAULT_DOCUMENT_SORT, type DocumentQuery} from '../domain/documentQuery.ts';
import {requireWorkspaceAccess, type WorkspaceAccess} from '../memberships/access.ts';

const UUID_BYTE_COUNT = 16;
const BATCH_BYTE_COUNT = 500 * UUID_BYTE_COUNT;

export type ExportRow = Pick<DocumentRow, keyof typeof SUMMARY_COLUMNS>;

/**
 * Fixes the set and its order, so that an edit during the export cannot repeat or skip a row.
 * Returns the identifiers in binary, concatenated.
 */
export async function listExportedIds(
  queryable: Queryable,
  access: WorkspaceAccess,
  query: DocumentQuery & {ids?: string[]; excludedIds?: string[]},
): Promise<Buffer> {
  const order = sql.join(buildOrder(query.sort ?? DEFAULT_DOCUMENT_SORT), sql`, `);
  const [row] = await queryable
    .select({ids: sql<Buffer | null>`string_agg(uuid_send(${documents.id}), '' order by ${order})`})
    .from(documents)
    .where(
      and(
        buildQueryCondition(access, query),
        query.ids && inArray(documents.id, query.ids),
        query.excludedIds && notInArray(documents.id, query.excludedIds),
      ),
    );
  return row?.ids ?? Buffer.alloc(0);
}

/** Holds no database connection between batches, and checks the membership again for each. */
export async function* readDocumentBatches(
  queryable: Queryable,
  {userId, workspaceId}: WorkspaceAccess,
  documentIds: Buffer,
): AsyncGenerator<ExportRow[]> {
  for (let offset = 0; offset < documentIds.length; offset += BATCH_BYTE_COUNT) {
    const batchIds =
      documentIds.toString('hex', offset, offset + BATCH_BYTE_COUNT).match(/.{32}/g) ?? [];
    const access = await requireWorkspaceAccess(queryable, userId, workspaceId, 'exportDocuments');
    const rows = await queryable
      .select(SUMMARY_COLUMNS)
      .from(documents)
      .where(and(inArray(documents.id, batchIds), buildVisibilityCondition(access)));
    const rowsById = new Map(rows.map(row => [row.id.replaceAll('-', ''), row]));
    yield batchIds.flatMap(id => rowsById.get(id) ?? []);
  }
}
