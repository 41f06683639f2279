import {and, count, sql, type SQL} from 'drizzle-orm';
import {getOnlyRow, type Queryable} from '../db/database.ts';
import {DEFAULT_DOCUMENT_SORT, type DocumentCounts} from '../domain/documentQuery.ts';
import {normalizeTags} from '../domain/text.ts';
import {requirePermission, type WorkspaceAccess} from '../memberships/access.ts';
import {buildCursorCondition, encodeListCursor} from './listCursor.ts';
import {buildOrder, buildQueryCondition, IS_UNPAID} from './queryConditions.ts';
import type {CountQuery, ListQuery} from './requestSchemas.ts';
import type {DocumentPage} from './schemas.ts';
import {serializeSummaries, SUMMARY_COLUMNS} from './summaries.ts';
import {documents} from './tables.ts';
import {buildVisibilityCondition} from './visibility.ts';

const DEFAULT_PAGE_SIZE = 50;

function buildListCondition(access: WorkspaceAccess, query: CountQuery): SQL | undefined {
  const condition = buildQueryCondition(access, query);
  if (!query.previewScope) {
    return condition;
  }
  requirePermission(access, 'manageTeam');
  const previewCondition = buildVisibilityCondition({
    ...query.previewScope,
    visibleTags: normalizeTags(query.previewScope.visibleTags),
    workspaceId: access.workspaceId,
  });
  return and(condition, previewCondition);
}

export async function listDocuments(
  queryable: Queryable,
  access: WorkspaceAccess,
  query: ListQuery,
): Promise<DocumentPage> {
  const {sort = DEFAULT_DOCUMENT_SORT, limit = DEFAULT_PAGE_SIZE, cursor} = query;
  const rows = await queryable
    .select(SUMMARY_COLUMNS)
    .from(documents)
    .where(
      and(
        buildListCondition(access, query),
        cursor ? buildCursorCondition(sort, cursor) : undefined,
      ),
    )
    .orderBy(...buildOrder(sort))
    .limit(limit + 1);
  const items = await serializeSummaries(queryable, access, rows.slice(0, limit));
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return {items, nextCursor: lastItem ? encodeListCursor(sort, lastItem) : null};
}

export async function getDocumentCounts(
  queryable: Queryable,
  access: WorkspaceAccess,
  query: CountQuery,
): Promise<DocumentCounts> {
  const countRows = (condition: SQL | undefined): SQL<number> =>
    sql`count(*) filter (where ${condition})`.mapWith(Number);
  const rows = await queryable
    .select({
      all: count(),
      needsReview: countRows(sql`${documents.status} = 'needs_review'`),
      unpaid: countRows(IS_UNPAID),
      syncErrors: countRows(sql`${documents.hasSyncError}`),
    })
    .from(documents)
    .where(buildListCondition(access, query));
  return getOnlyRow(rows);
}
