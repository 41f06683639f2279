import {arrayOverlaps, eq, inArray, sql, type AnyColumn, type SQL} from 'drizzle-orm';
import type {Scope} from '../domain/policy.ts';
import {documents} from './tables.ts';

/** A `WorkspaceAccess`, or the scope of a person who has not joined yet (`userId` is null). */
export interface Viewer extends Scope {
  workspaceId: string;
  userId: string | null;
}

type VisibilityColumns = Record<'workspaceId' | 'uploaderId' | 'mailboxId' | 'tags', AnyColumn>;

function buildScopeCondition(viewer: Viewer, table: VisibilityColumns): SQL {
  if (viewer.visibility === 'all') {
    return sql`true`;
  }
  if (viewer.visibility === 'mailboxes' && viewer.visibleMailboxIds.length > 0) {
    return inArray(table.mailboxId, viewer.visibleMailboxIds);
  }
  if (viewer.visibility === 'tags' && viewer.visibleTags.length > 0) {
    return arrayOverlaps(table.tags, viewer.visibleTags);
  }
  return sql`false`;
}

/**
 * The visibility predicate that every query on behalf of a member must include: the viewer's own
 * uploads and the documents in their scope, within their workspace. `table` may be an alias.
 */
export function buildVisibilityCondition(
  viewer: Viewer,
  table: VisibilityColumns = documents,
): SQL {
  const isInWorkspace = eq(table.workspaceId, viewer.workspaceId);
  const isOwnUpload = viewer.userId === null ? sql`false` : eq(table.uploaderId, viewer.userId);
  return sql`(${isInWorkspace} and (${isOwnUpload} or ${buildScopeCondition(viewer, table)}))`;
}
