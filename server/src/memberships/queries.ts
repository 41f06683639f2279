import {and, desc, eq, lt, ne, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {users} from '../auth/tables.ts';
import {getOnlyRow, type Queryable} from '../db/database.ts';
import {canManageRole, ROLES, type Role} from '../domain/policy.ts';
import type {WorkspaceAccess} from './access.ts';
import type {AccessHistory, Membership} from './schemas.ts';
import {accessHistory, memberships, type MembershipRow} from './tables.ts';

const HISTORY_PAGE_SIZE = 50;

export function isInvitationExpired({status, invitationExpiresAt}: MembershipRow): boolean {
  return status === 'invited' && invitationExpiresAt !== null && invitationExpiresAt <= new Date();
}

export async function findMembership(
  queryable: Queryable,
  membershipId: string,
): Promise<MembershipRow | undefined> {
  const [row] = await queryable.select().from(memberships).where(eq(memberships.id, membershipId));
  return row;
}

/** Joins users by identifier, so an invitation does not reveal whether its address has an account. */
async function selectMemberships(
  queryable: Queryable,
  condition: SQL | undefined,
  callerRole: Role,
): Promise<Membership[]> {
  const rows = await queryable
    .select({row: memberships, displayName: users.displayName})
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(condition)
    .orderBy(sql`lower(coalesce(${users.displayName}, ${memberships.email}))`);
  return rows.map(({row, displayName}) => ({
    ...row,
    displayName,
    invitedEmail: row.invitationExpiresAt && row.email,
    invitationExpiresAt:
      row.status === 'invited' ? (row.invitationExpiresAt?.toISOString() ?? null) : null,
    isExpired: isInvitationExpired(row),
    invitationMailError: row.status === 'invited' ? row.invitationMailError : null,
    canManage: canManageRole(callerRole, row.role),
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function getMembership(
  queryable: Queryable,
  membershipId: string,
  callerRole: Role,
): Promise<Membership> {
  const condition = eq(memberships.id, membershipId);
  return getOnlyRow(await selectMemberships(queryable, condition, callerRole));
}

/** Returns active members and open invitations, ordered by role and then by name. */
export async function listMemberships(
  queryable: Queryable,
  {workspaceId, role}: WorkspaceAccess,
): Promise<Membership[]> {
  const condition = and(
    eq(memberships.workspaceId, workspaceId),
    ne(memberships.status, 'removed'),
  );
  const items = await selectMemberships(queryable, condition, role);
  return items.sort((first, second) => ROLES.indexOf(first.role) - ROLES.indexOf(second.role));
}

export function listFormerMembers(
  queryable: Queryable,
  workspaceId: string,
): Promise<Array<{email: string; userId: string}>> {
  return queryable
    .select({email: memberships.email, userId: users.id})
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.workspaceId, workspaceId), eq(memberships.status, 'removed')));
}

/** Returns one page of entries, newest first. */
export async function listAccessHistory(
  queryable: Queryable,
  workspaceId: string,
  cursor: string | undefined,
): Promise<AccessHistory> {
  const actors = alias(users, 'actors');
  const rows = await queryable
    .select({
      entry: accessHistory,
      actorName: actors.displayName,
      memberEmail: memberships.email,
      memberName: users.displayName,
    })
    .from(accessHistory)
    .innerJoin(memberships, eq(memberships.id, accessHistory.membershipId))
    .leftJoin(users, eq(users.id, memberships.userId))
    .leftJoin(actors, eq(actors.id, accessHistory.actorId))
    .where(
      and(
        eq(accessHistory.workspaceId, workspaceId),
        cursor === undefined ? undefined : lt(accessHistory.id, Number(cursor)),
      ),
    )
    .orderBy(desc(accessHistory.id))
    .limit(HISTORY_PAGE_SIZE + 1);
  const items = rows.slice(0, HISTORY_PAGE_SIZE).map(({entry, ...names}) => ({
    ...entry,
    ...names,
    id: String(entry.id),
    createdAt: entry.createdAt.toISOString(),
  }));
  return {items, nextCursor: rows.length > items.length ? (items.at(-1)?.id ?? null) : null};
}
