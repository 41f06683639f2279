import {randomUUID} from 'node:crypto';
import {and, eq, lt, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../db/database.ts';
import {processingTasks} from './tables.ts';

/** A worker that has not renewed its lease for this long counts as dead. */
export const LEASE_SECONDS = 10;

export interface Lease {
  documentId: string;
  leaseId: string;
  /** Includes this attempt. */
  attemptCount: number;
}

function getExpiryTime(seconds: number): SQL {
  return sql`clock_timestamp() + make_interval(secs => ${seconds})`;
}

function buildHolderCondition({documentId, leaseId}: Lease): SQL | undefined {
  return and(eq(processingTasks.documentId, documentId), eq(processingTasks.leaseId, leaseId));
}

/** Returns `held` while another worker has the lease, and `finished` when the task is gone. */
export async function acquireLease(
  queryable: Queryable,
  documentId: string,
): Promise<Lease | 'held' | 'finished'> {
  const isTask = eq(processingTasks.documentId, documentId);
  const leaseId = randomUUID();
  const [task] = await queryable
    .update(processingTasks)
    .set({
      leaseId,
      leaseExpiresAt: getExpiryTime(LEASE_SECONDS),
      attemptCount: sql`${processingTasks.attemptCount} + 1`,
    })
    .where(
      and(
        isTask,
        sql`(${processingTasks.leaseId} is null or ${processingTasks.leaseExpiresAt} < clock_timestamp())`,
      ),
    )
    .returning();
  if (task) {
    return {documentId, leaseId, attemptCount: task.attemptCount};
  }
  return (await queryable.$count(processingTasks, isTask)) > 0 ? 'held' : 'finished';
}

export async function renewLease(queryable: Queryable, lease: Lease): Promise<void> {
  await queryable
    .update(processingTasks)
    .set({leaseExpiresAt: getExpiryTime(LEASE_SECONDS)})
    .where(buildHolderCondition(lease));
}

export async function releaseLease(queryable: Queryable, lease: Lease): Promise<void> {
  await queryable.update(processingTasks).set({leaseId: null}).where(buildHolderCondition(lease));
}

/** Releases the lease without counting its attempt. */
export async function cancelAttempt(queryable: Queryable, lease: Lease): Promise<void> {
  await queryable
    .update(processingTasks)
    .set({leaseId: null, attemptCount: lease.attemptCount - 1})
    .where(buildHolderCondition(lease));
}

/** Returns the documents that no worker has leased for `idleSeconds`, and restarts that period. */
export async function claimIdleTasks(queryable: Queryable, idleSeconds: number): Promise<string[]> {
  const tasks = await queryable
    .update(processingTasks)
    .set({leaseId: null, leaseExpiresAt: getExpiryTime(0)})
    .where(lt(processingTasks.leaseExpiresAt, getExpiryTime(-idleSeconds)))
    .returning();
  return tasks.map(task => task.documentId);
}

/** Deletes the task. Returns false when the document is gone or another worker has taken over. */
export async function completeTask(queryable: Queryable, lease: Lease): Promise<boolean> {
  const {rowCount} = await queryable.delete(processingTasks).where(buildHolderCondition(lease));
  return rowCount === 1;
}
