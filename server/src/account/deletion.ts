import {and, eq} from 'drizzle-orm';
import {z} from 'zod';
import {revokeSessions} from '../auth/sessions.ts';
import {signInCodes, users, type UserRow} from '../auth/tables.ts';
import {getThreadMediaKey} from '../chat/images.ts';
import type {ServerContext} from '../context.ts';
import {getOnlyRow, runInTransaction, type Queryable, type Transaction} from '../db/database.ts';
import {revokeUserCredentials, revokeWorkspaceCredentials} from '../destinations/revocation.ts';
import {getWorkspaceMediaKey} from '../documents/documentMedia.ts';
import {publishEvent} from '../events/publishEvent.ts';
import {ProblemError} from '../http/problems.ts';
import {idSchema} from '../http/schemas.ts';
import {disconnectUserMailboxes} from '../mailboxes/service.ts';
import {listWorkspaceAccesses, type WorkspaceAccess} from '../memberships/access.ts';
import {lockMemberships} from '../memberships/changes.ts';
import {changeMemberAccess} from '../memberships/service.ts';
import {memberships} from '../memberships/tables.ts';
import {listWorkspaces} from '../workspaces/service.ts';
import {workspaces} from '../workspaces/tables.ts';
import {deleteMediaDirectoryJob} from './jobs.ts';

export const workspaceOutcomeSchema = z
  .object({
    workspaceId: idSchema,
    name: z.string(),
    outcome: z.enum(['deleted', 'left', 'blocked']).meta({
      description:
        '`deleted` for the sole member, `blocked` for the last owner among several members.',
    }),
  })
  .meta({id: 'WorkspaceOutcome'});

type WorkspaceOutcome = z.infer<typeof workspaceOutcomeSchema>;

function getOutcome(otherAccesses: WorkspaceAccess[]): WorkspaceOutcome['outcome'] {
  if (otherAccesses.length === 0) {
    return 'deleted';
  }
  return otherAccesses.some(access => access.role === 'owner') ? 'left' : 'blocked';
}

/** Returns what deleting the account does to each of its workspaces. */
export async function listWorkspaceOutcomes(
  queryable: Queryable,
  user: UserRow,
): Promise<WorkspaceOutcome[]> {
  const outcomes: WorkspaceOutcome[] = [];
  for (const {id: workspaceId, name} of (await listWorkspaces(queryable, user)).items) {
    const accesses = await listWorkspaceAccesses(queryable, workspaceId);
    const outcome = getOutcome(accesses.filter(access => access.userId !== user.id));
    outcomes.push({workspaceId, name, outcome});
  }
  return outcomes;
}

/** Foreign keys delete its documents, mailboxes, destinations, credentials, tokens and chats. */
async function deleteWorkspace(
  context: ServerContext,
  transaction: Transaction,
  workspaceId: string,
): Promise<void> {
  const invitees = await transaction
    .select({id: users.id})
    .from(memberships)
    .innerJoin(users, eq(users.email, memberships.email))
    .where(and(eq(memberships.workspaceId, workspaceId), eq(memberships.status, 'invited')));
  await revokeWorkspaceCredentials(context, transaction, workspaceId);
  await transaction.delete(workspaces).where(eq(workspaces.id, workspaceId));
  await publishEvent(
    transaction,
    invitees.map(invitee => invitee.id),
    {type: 'access.changed', workspaceId},
  );
  const mediaKey = getWorkspaceMediaKey(workspaceId);
  await context.jobQueue.enqueueJob(transaction, deleteMediaDirectoryJob, {mediaKey});
}

async function leaveWorkspace(
  transaction: Transaction,
  userId: string,
  workspaceId: string,
): Promise<void> {
  const membership = getOnlyRow(
    await transaction
      .select()
      .from(memberships)
      .where(and(eq(memberships.userId, userId), eq(memberships.workspaceId, workspaceId))),
  );
  await changeMemberAccess(
    transaction,
    membership,
    {action: 'left', actorId: userId},
    {status: 'removed'},
  );
}

/**
 * Throws `last_owner` when a workspace would be left without an owner, and `conflict` when a
 * workspace outside `confirmedWorkspaceIds` would be deleted.
 */
export function deleteAccount(
  context: ServerContext,
  user: UserRow,
  confirmedWorkspaceIds: string[],
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    // The row lock blocks new memberships, whose foreign key needs a share lock on it.
    await transaction.select().from(users).where(eq(users.id, user.id)).for('update');
    const ownMemberships = await transaction
      .select()
      .from(memberships)
      .where(eq(memberships.userId, user.id))
      .orderBy(memberships.workspaceId);
    for (const {workspaceId} of ownMemberships) {
      await lockMemberships(transaction, workspaceId);
      const mediaKey = getThreadMediaKey({workspaceId, userId: user.id});
      await context.jobQueue.enqueueJob(transaction, deleteMediaDirectoryJob, {mediaKey});
    }
    for (const {workspaceId, outcome} of await listWorkspaceOutcomes(transaction, user)) {
      if (outcome !== 'deleted') {
        await leaveWorkspace(transaction, user.id, workspaceId);
      } else if (confirmedWorkspaceIds.includes(workspaceId)) {
        await deleteWorkspace(context, transaction, workspaceId);
      } else {
        const detail = `Workspace ${workspaceId} would be deleted but is not in deletedWorkspaceIds.`;
        throw new ProblemError('conflict', detail);
      }
    }
    await disconnectUserMailboxes(transaction, user.id);
    await revokeUserCredentials(context, transaction, user.id);
    // Left to the cascade, this would conflict with clearing the actor of the new history entries.
    await transaction.delete(memberships).where(eq(memberships.userId, user.id));
    await revokeSessions(transaction, user.id);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
  });
}
