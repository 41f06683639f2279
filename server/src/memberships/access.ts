import {and, eq} from 'drizzle-orm';
import type {Queryable} from '../db/database.ts';
import {
  hasPermission,
  normalizeGrant,
  type AccessGrant,
  type Permission,
} from '../domain/policy.ts';
import {createNotFoundError, ProblemError} from '../http/problems.ts';
import {memberships, type MembershipRow} from './tables.ts';

/** An active membership. Its `visibility` is always `all` for an owner or admin. */
export interface WorkspaceAccess extends AccessGrant {
  workspaceId: string;
  userId: string;
  membershipId: string;
  accessVersion: number;
}

function createAccess(membership: MembershipRow, userId: string): WorkspaceAccess {
  const {id: membershipId, workspaceId, accessVersion} = membership;
  return {workspaceId, userId, membershipId, accessVersion, ...normalizeGrant(membership)};
}

export function requirePermission(access: WorkspaceAccess, permission: Permission): void {
  if (!hasPermission(access.role, permission)) {
    throw new ProblemError('forbidden', `Role ${access.role} lacks permission ${permission}.`);
  }
}

/**
 * The authorization check of every workspace route. Throws `not_found` for a user who has never
 * been a member, `membership_revoked` for a former member and `forbidden` without `permission`.
 */
export async function requireWorkspaceAccess(
  queryable: Queryable,
  userId: string,
  workspaceId: string,
  permission?: Permission,
): Promise<WorkspaceAccess> {
  const [membership] = await queryable
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.workspaceId, workspaceId)));
  if (!membership) {
    throw createNotFoundError();
  }
  if (membership.status !== 'active') {
    throw new ProblemError('membership_revoked', 'The membership has ended.', {workspaceId});
  }
  const access = createAccess(membership, userId);
  if (permission) {
    requirePermission(access, permission);
  }
  return access;
}

export async function listWorkspaceAccesses(
  queryable: Queryable,
  workspaceId: string,
): Promise<WorkspaceAccess[]> {
  const rows = await queryable
    .select()
    .from(memberships)
    .where(and(eq(memberships.workspaceId, workspaceId), eq(memberships.status, 'active')));
  return rows.flatMap(row => (row.userId === null ? [] : [createAccess(row, row.userId)]));
}
