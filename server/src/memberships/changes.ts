import {and, eq, inArray, sql} from 'drizzle-orm';
import {users} from '../auth/tables.ts';
import {
  getOnlyRow,
  runInTransaction,
  type Database,
  type Queryable,
  type Transaction,
} from '../db/database.ts';
import {canManageRole, normalizeGrant, type AccessGrant, type Role} from '../domain/policy.ts';
import {publishEvent, publishWorkspaceEvent} from '../events/publishEvent.ts';
import {createNotFoundError, createValidationError, ProblemError} from '../http/problems.ts';
import {mailboxes} from '../mailboxes/tables.ts';
import type {WorkspaceAccess} from './access.ts';
import {findMembership} from './queries.ts';
import {accessHistory, memberships, type AccessAction, type MembershipRow} from './tables.ts';

export interface MembershipChange {
  action: AccessAction;
  actorId: string;
}

/**
 * Serializes the membership changes of one workspace until the transaction ends. Permissions and
 * the number of owners must be read after this call.
 */
export async function lockMemberships(
  transaction: Transaction,
  workspaceId: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`memberships:${workspaceId}`}, 0))`,
  );
}

/** Calls `callback` with the current state of a membership, under its workspace's lock. */
export function runWithLockedMembership<Result>(
  database: Database,
  membershipId: string,
  callback: (transaction: Transaction, membership: MembershipRow) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async transaction => {
    const unlockedMembership = await findMembership(transaction, membershipId);
    if (unlockedMembership) {
      await lockMemberships(transaction, unlockedMembership.workspaceId);
    }
    const membership = unlockedMembership && (await findMembership(transaction, membershipId));
    if (!membership) {
      throw createNotFoundError();
    }
    return callback(transaction, membership);
  });
}

export function requireManageableRole(access: WorkspaceAccess, role: Role): void {
  if (!canManageRole(access.role, role)) {
    throw new ProblemError('forbidden', `Role ${access.role} cannot manage role ${role}.`);
  }
}

export async function requireWorkspaceMailboxes(
  queryable: Queryable,
  workspaceId: string,
  {visibleMailboxIds}: AccessGrant,
): Promise<void> {
  const mailboxCount = await queryable.$count(
    mailboxes,
    and(eq(mailboxes.workspaceId, workspaceId), inArray(mailboxes.id, visibleMailboxIds)),
  );
  if (mailboxCount !== visibleMailboxIds.length) {
    const message = 'Contains a mailbox that does not belong to the workspace';
    throw createValidationError([{field: 'visibleMailboxIds', code: 'unknown_mailbox', message}]);
  }
}

/** Adds the history entry and notifies the affected user and those who manage the team. */
export async function recordMembershipChange(
  transaction: Transaction,
  membership: MembershipRow,
  change: MembershipChange & {previousGrant?: AccessGrant},
): Promise<void> {
  const {id: membershipId, workspaceId, email} = membership;
  await transaction
    .insert(accessHistory)
    .values({...change, workspaceId, membershipId, grant: normalizeGrant(membership)});
  const affectedUsers = await transaction.select().from(users).where(eq(users.email, email));
  const affectedUserIds = affectedUsers.map(user => user.id);
  await publishEvent(transaction, affectedUserIds, {type: 'access.changed', workspaceId});
  await publishWorkspaceEvent(transaction, 'manageTeam', {type: 'members.changed', workspaceId});
}

/** The only update of a membership's access. Requires the lock of `lockMemberships`. */
export async function applyMembershipChange(
  transaction: Transaction,
  membership: MembershipRow,
  change: MembershipChange,
  values: Partial<MembershipRow>,
): Promise<MembershipRow> {
  const updatedMembership = getOnlyRow(
    await transaction
      .update(memberships)
      .set({...values, accessVersion: membership.accessVersion + 1})
      .where(eq(memberships.id, membership.id))
      .returning(),
  );
  const previousGrant = change.action === 'access_changed' ? normalizeGrant(membership) : undefined;
  await recordMembershipChange(transaction, updatedMembership, {...change, previousGrant});
  return updatedMembership;
}
