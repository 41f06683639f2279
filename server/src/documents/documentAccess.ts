import {and, eq, inArray, sql} from 'drizzle-orm';
import type {Queryable} from '../db/database.ts';
import {isPendingStatus} from '../domain/documentState.ts';
import {hasPermission, type Permission} from '../domain/policy.ts';
import {createNotFoundError} from '../http/problems.ts';
import {
  requirePermission,
  requireWorkspaceAccess,
  type WorkspaceAccess,
} from '../memberships/access.ts';
import type {DocumentPermissions} from './schemas.ts';
import {documents, type DocumentRow} from './tables.ts';
import {buildVisibilityCondition} from './visibility.ts';

export interface DocumentAccess {
  access: WorkspaceAccess;
  document: DocumentRow;
}

/** Returns those of `documentIds` that exist and are visible, oldest first. */
export function listVisibleDocuments(
  queryable: Queryable,
  access: WorkspaceAccess,
  documentIds: string[],
): Promise<DocumentRow[]> {
  return queryable
    .select()
    .from(documents)
    .where(and(inArray(documents.id, documentIds), buildVisibilityCondition(access)))
    .orderBy(documents.creationNumber);
}

/** The authorization check of every route on one document. A hidden document is `not_found`. */
export async function requireDocumentAccess(
  queryable: Queryable,
  userId: string,
  documentId: string,
  permission?: Permission,
): Promise<DocumentAccess> {
  const [location] = await queryable
    .select({workspaceId: documents.workspaceId})
    .from(documents)
    .where(eq(documents.id, documentId));
  if (!location) {
    throw createNotFoundError();
  }
  const access = await requireWorkspaceAccess(queryable, userId, location.workspaceId);
  const [document] = await listVisibleDocuments(queryable, access, [documentId]);
  if (!document) {
    throw createNotFoundError();
  }
  if (permission) {
    requirePermission(access, permission);
  }
  return {access, document};
}

/** Returns the user identifiers of those `accesses` to whom the document is visible. */
export async function listViewerIds(
  queryable: Queryable,
  accesses: WorkspaceAccess[],
  documentId: string,
): Promise<string[]> {
  const conditions = accesses.map(access => buildVisibilityCondition(access));
  const [row] = await queryable
    .select({isVisible: sql<boolean[]>`array[${sql.join(conditions, sql`, `)}]::boolean[]`})
    .from(documents)
    .where(eq(documents.id, documentId));
  return accesses.filter((_access, index) => row?.isVisible[index]).map(access => access.userId);
}

export function getDocumentPermissions(
  {role, userId}: WorkspaceAccess,
  {status, uploaderId}: Pick<DocumentRow, 'status' | 'uploaderId'>,
): DocumentPermissions {
  const canEdit = hasPermission(role, 'editDocuments');
  return {
    canEdit,
    canDelete: uploaderId === userId || hasPermission(role, 'deleteAnyDocument'),
    canReprocess: canEdit && !isPendingStatus(status),
    canSend: hasPermission(role, 'sendDocuments') && status === 'ready',
  };
}
