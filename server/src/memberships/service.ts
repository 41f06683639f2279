import {isDeepStrictEqual} from 'node:util';
import {and, eq} from 'drizzle-orm';
import {getOnlyRow, type Database, type Transaction} from '../db/database.ts';
import {applyGrantChanges, canManageRole, normalizeGrant} from '../domain/policy.ts';
import {createNotFoundError, ProblemError} from '../http/problems.ts';
import {listWorkspaceAccesses, requireWorkspaceAccess} from './access.ts';
import {
  applyMembershipChange,
  requireManageableRole,
  requireWorkspaceMailboxes,
  runWithLockedMembership,
  type MembershipChange,
} from './changes.ts';
import {getMembership} from './queries.ts';
import type {GrantChanges, Membership} from './schemas.ts';
import {memberships, type MembershipRow} from './tables.ts';

/** Otherwise an administrator could regain lost access through an invitation that they had sent. */
async function revokeUnauthorizedInvitations(
  transaction: Transaction,
  inviter: MembershipRow,
  actorId: string,
): Promise<void> {
  if (inviter.userId === null) {
    return;
  }
  const invitations = await transaction
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.workspaceId, inviter.workspaceId),
        eq(memberships.status, 'invited'),
        eq(memberships.invitedById, inviter.userId),
      ),
    );
  for (const invitation of invitations) {
    if (inviter.status !== 'active' || !canManageRole(inviter.role, invitation.role)) {
      const change: MembershipChange = {action: 'invitation_revoked', actorId};
      await applyMembershipChange(transaction, invitation, change, {status: 'removed'});
    }
  }
}

/**
 * Applies a change that may reduce access. Requires the lock of `lockMemberships`. Throws
 * `last_owner`, which rolls the transaction back, when no active owner would remain.
 */
export async function changeMemberAccess(
  transaction: Transaction,
  membership: MembershipRow,
  change: MembershipChange,
  values: Partial<MembershipRow>,
): Promise<void> {
  const updatedMembership = await applyMembershipChange(transaction, membership, change, values);
  const accesses = await listWorkspaceAccesses(transaction, membership.workspaceId);
  if (!accesses.some(access => access.role === 'owner')) {
    throw new ProblemError('last_owner', 'A workspace must keep at least one active owner.');
  }
  await revokeUnauthorizedInvitations(transaction, updatedMembership, change.actorId);
}

export function updateMembership(
  database: Database,
  actorId: string,
  membershipId: string,
  changes: GrantChanges,
): Promise<Membership> {
  return runWithLockedMembership(database, membershipId, async (transaction, membership) => {
    const {workspaceId} = membership;
    const access = await requireWorkspaceAccess(transaction, actorId, workspaceId, 'manageTeam');
    if (membership.status === 'removed') {
      throw createNotFoundError();
    }
    const grant = applyGrantChanges(membership, changes);
    requireManageableRole(access, membership.role);
    requireManageableRole(access, grant.role);
    await requireWorkspaceMailboxes(transaction, workspaceId, grant);

    if (!isDeepStrictEqual(grant, normalizeGrant(membership))) {
      // Whoever changes an open invitation becomes its inviter, since they authorize its new role.
      const invitedById = membership.status === 'invited' ? actorId : membership.invitedById;
      const change: MembershipChange = {action: 'access_changed', actorId};
      await changeMemberAccess(transaction, membership, change, {...grant, invitedById});
    }
    const callerRole = membership.id === access.membershipId ? grant.role : access.role;
    return getMembership(transaction, membershipId, callerRole);
  });
}

/** Removes a member, revokes an invitation, or leaves when the membership is the caller's own. */
export function removeMembership(
  database: Database,
  actorId: string,
  membershipId: string,
): Promise<void> {
  return runWithLockedMembership(database, membershipId, async (transaction, membership) => {
    const access = await requireWorkspaceAccess(transaction, actorId, membership.workspaceId);
    const isLeaving = membership.id === access.membershipId;
    if (!isLeaving) {
      requireManageableRole(access, membership.role);
    }
    if (membership.status === 'removed') {
      return;
    }
    const removalAction = membership.status === 'invited' ? 'invitation_revoked' : 'removed';
    const change: MembershipChange = {action: isLeaving ? 'left' : removalAction, actorId};
    await changeMemberAccess(transaction, membership, change, {status: 'removed'});
  });
}

/** Makes another active member an owner and the caller an admin, atomically. */
export function transferOwnership(
  database: Database,
  actorId: string,
  membershipId: string,
): Promise<Membership> {
  return runWithLockedMembership(database, membershipId, async (transaction, membership) => {
    const {workspaceId} = membership;
    const access = await requireWorkspaceAccess(transaction, actorId, workspaceId, 'manageOwners');
    if (membership.status !== 'active' || membership.id === access.membershipId) {
      throw new ProblemError('conflict', 'The new owner must be another active member.');
    }
    const change: MembershipChange = {action: 'access_changed', actorId};
    if (membership.role !== 'owner') {
      const ownerGrant = applyGrantChanges(membership, {role: 'owner'});
      await applyMembershipChange(transaction, membership, change, ownerGrant);
    }
    const actorMembership = getOnlyRow(
      await transaction.select().from(memberships).where(eq(memberships.id, access.membershipId)),
    );
    await changeMemberAccess(transaction, actorMembership, change, {role: 'admin'});
    return getMembership(transaction, membershipId, 'admin');
  });
}
