import {and, eq, gt, sql} from 'drizzle-orm';
import {users, type UserRow} from '../auth/tables.ts';
import {getOnlyRow, runInTransaction, type Database, type Queryable} from '../db/database.ts';
import {getPermissions, normalizeGrant} from '../domain/policy.ts';
import {publishEvent} from '../events/publishEvent.ts';
import {memberships, type MembershipRow} from '../memberships/tables.ts';
import type {NewWorkspace, PendingInvitation, Workspace, WorkspaceList} from './schemas.ts';
import {workspaces, type WorkspaceRow} from './tables.ts';

/** How long an expired invitation stays listed, so that its recipient learns of the expiry. */
const EXPIRED_INVITATION_LISTING_MS = 30 * 24 * 60 * 60_000;

function serializeWorkspace(workspace: WorkspaceRow, membership: MembershipRow): Workspace {
  return {
    ...workspace,
    createdAt: workspace.createdAt.toISOString(),
    membershipId: membership.id,
    ...normalizeGrant(membership),
    accessVersion: membership.accessVersion,
    permissions: getPermissions(membership.role),
  };
}

export function createWorkspace(
  database: Database,
  owner: UserRow,
  values: NewWorkspace,
): Promise<Workspace> {
  return runInTransaction(database, async transaction => {
    const workspace = getOnlyRow(await transaction.insert(workspaces).values(values).returning());
    const membership = getOnlyRow(
      await transaction
        .insert(memberships)
        .values({
          workspaceId: workspace.id,
          userId: owner.id,
          email: owner.email,
          status: 'active',
          role: 'owner',
          visibility: 'all',
        })
        .returning(),
    );
    await publishEvent(transaction, [owner.id], {
      type: 'access.changed',
      workspaceId: workspace.id,
    });
    return serializeWorkspace(workspace, membership);
  });
}

async function listPendingInvitations(
  queryable: Queryable,
  email: string,
): Promise<PendingInvitation[]> {
  const rows = await queryable
    .select({
      id: memberships.id,
      workspaceId: workspaces.id,
      workspaceName: workspaces.name,
      invitedByName: users.displayName,
      role: memberships.role,
      visibility: memberships.visibility,
      expiresAt: sql`${memberships.invitationExpiresAt}`.mapWith(memberships.createdAt),
    })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .leftJoin(users, eq(users.id, memberships.invitedById))
    .where(
      and(
        eq(memberships.email, email),
        eq(memberships.status, 'invited'),
        gt(memberships.invitationExpiresAt, new Date(Date.now() - EXPIRED_INVITATION_LISTING_MS)),
      ),
    )
    .orderBy(memberships.invitationExpiresAt);
  return rows.map(row => ({
    ...row,
    expiresAt: row.expiresAt.toISOString(),
    isExpired: row.expiresAt <= new Date(),
  }));
}

export async function listWorkspaces(queryable: Queryable, user: UserRow): Promise<WorkspaceList> {
  const rows = await queryable
    .select({workspace: workspaces, membership: memberships})
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .where(and(eq(memberships.userId, user.id), eq(memberships.status, 'active')))
    .orderBy(sql`lower(${workspaces.name})`, workspaces.createdAt);
  return {
    items: rows.map(({workspace, membership}) => serializeWorkspace(workspace, membership)),
    invitations: await listPendingInvitations(queryable, user.email),
  };
}

/** Does no authorization. */
export async function getWorkspace(
  queryable: Queryable,
  workspaceId: string,
): Promise<WorkspaceRow> {
  return getOnlyRow(
    await queryable.select().from(workspaces).where(eq(workspaces.id, workspaceId)),
  );
}
