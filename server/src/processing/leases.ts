import {randomUUID} from 'node:crypto';
import {and, eq, sql, type SQL} from 'drizzle-orm';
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

/** Deletes the task. Returns false when the document is gone or another worker has taken over. */
export async function completeTask(queryable: Queryable, lease: Lease): Promise<boolean> {
  const {rowCount} = await queryable.delete(processingTasks).where(buildHolderCondition(lease));
  return rowCount === 1;
}
