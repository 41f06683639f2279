import {and, eq} from 'drizzle-orm';
import type {UserRow} from '../auth/tables.ts';
import type {ServerContext} from '../context.ts';
import {getOnlyRow, runInTransaction, type Database} from '../db/database.ts';
import {applyGrantChanges, INVITATION_VALIDITY_DAYS, MINIMAL_GRANT} from '../domain/policy.ts';
import {createNotFoundError, ProblemError} from '../http/problems.ts';
import {consumeRateLimit, type RateLimit} from '../http/rateLimit.ts';
import {requireWorkspaceAccess} from './access.ts';
import {
  applyMembershipChange,
  lockMemberships,
  recordMembershipChange,
  requireManageableRole,
  requireWorkspaceMailboxes,
  runWithLockedMembership,
  type MembershipChange,
} from './changes.ts';
import {sendInvitationMailJob} from './invitationMail.ts';
import {getMembership, isInvitationExpired} from './queries.ts';
import type {Membership, NewInvitation} from './schemas.ts';
import {memberships, type MembershipRow} from './tables.ts';

const INVITER_LIMIT: RateLimit = {name: 'invite', requestCount: 100, windowSeconds: 3600};
const RESEND_LIMIT: RateLimit = {name: 'invite-resend', requestCount: 5, windowSeconds: 3600};

function getInvitationExpiry(): Date {
  return new Date(Date.now() + INVITATION_VALIDITY_DAYS * 24 * 60 * 60_000);
}

function requireInvitable(membership: MembershipRow): void {
  if (membership.status === 'active') {
    throw new ProblemError('already_member', 'The address belongs to an active member.');
  }
  if (membership.status === 'invited' && !isInvitationExpired(membership)) {
    throw new ProblemError('already_invited', 'The address has an open invitation.');
  }
}

export async function inviteMember(
  {database, jobQueue}: ServerContext,
  inviter: UserRow,
  {workspaceId, email, ...requestedGrant}: NewInvitation,
): Promise<Membership> {
  await consumeRateLimit(database, INVITER_LIMIT, inviter.id);
  return runInTransaction(database, async transaction => {
    await lockMemberships(transaction, workspaceId);
    const access = await requireWorkspaceAccess(transaction, inviter.id, workspaceId);
    const grant = applyGrantChanges(MINIMAL_GRANT, requestedGrant);
    requireManageableRole(access, grant.role);
    await requireWorkspaceMailboxes(transaction, workspaceId, grant);

    const change: MembershipChange = {action: 'invited', actorId: inviter.id};
    const values = {
      ...grant,
      status: 'invited',
      invitedById: inviter.id,
      invitationExpiresAt: getInvitationExpiry(),
      invitationMailError: null,
    } as const;
    let [membership] = await transaction
      .select()
      .from(memberships)
      .where(and(eq(memberships.workspaceId, workspaceId), eq(memberships.email, email)));
    if (membership) {
      requireInvitable(membership);
      await applyMembershipChange(transaction, membership, change, values);
    } else {
      membership = getOnlyRow(
        await transaction
          .insert(memberships)
          .values({...values, workspaceId, email})
          .returning(),
      );
      await recordMembershipChange(transaction, membership, change);
    }
    await jobQueue.enqueueJob(transaction, sendInvitationMailJob, {membershipId: membership.id});
    return getMembership(transaction, membership.id, access.role);
  });
}

/** Also renews the invitation, whether or not it has expired. */
export async function resendInvitation(
  {database, jobQueue}: ServerContext,
  actorId: string,
  membershipId: string,
): Promise<Membership> {
  await consumeRateLimit(database, INVITER_LIMIT, actorId);
  await consumeRateLimit(database, RESEND_LIMIT, `${actorId}:${membershipId}`);
  return runWithLockedMembership(database, membershipId, async (transaction, membership) => {
    const access = await requireWorkspaceAccess(transaction, actorId, membership.workspaceId);
    requireManageableRole(access, membership.role);
    if (membership.status === 'removed') {
      throw createNotFoundError();
    }
    if (membership.status === 'active') {
      throw new ProblemError('already_member', 'The invitation has been accepted.');
    }
    await applyMembershipChange(
      transaction,
      membership,
      {action: 'invitation_resent', actorId},
      {invitedById: actorId, invitationExpiresAt: getInvitationExpiry(), invitationMailError: null},
    );
    await jobQueue.enqueueJob(transaction, sendInvitationMailJob, {membershipId});
    return getMembership(transaction, membershipId, access.role);
  });
}

/** Accepting again, as after a lost response, returns the same membership. */
export function acceptInvitation(
  database: Database,
  user: UserRow,
  membershipId: string,
): Promise<Membership> {
  return runWithLockedMembership(database, membershipId, async (transaction, membership) => {
    if (membership.email !== user.email || membership.status === 'removed') {
      throw createNotFoundError();
    }
    if (isInvitationExpired(membership)) {
      throw new ProblemError(
        'invitation_expired',
        `An invitation is valid for ${INVITATION_VALIDITY_DAYS} days.`,
      );
    }
    if (membership.status === 'invited') {
      await applyMembershipChange(
        transaction,
        membership,
        {action: 'accepted', actorId: user.id},
        {status: 'active', userId: user.id},
      );
    }
    return getMembership(transaction, membershipId, membership.role);
  });
}

export function declineInvitation(
  database: Database,
  user: UserRow,
  membershipId: string,
): Promise<void> {
  return runWithLockedMembership(database, membershipId, async (transaction, membership) => {
    if (membership.email !== user.email) {
      throw createNotFoundError();
    }
    if (membership.status === 'active') {
      throw new ProblemError('already_member', 'The invitation has been accepted.');
    }
    if (membership.status === 'invited') {
      const change: MembershipChange = {action: 'declined', actorId: user.id};
      await applyMembershipChange(transaction, membership, change, {status: 'removed'});
    }
  });
}
