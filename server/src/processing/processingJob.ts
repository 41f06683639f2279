import {eq} from 'drizzle-orm';
import type {ServerContext} from '../context.ts';
import {runInTransaction, type Queryable} from '../db/database.ts';
import {isTransientDatabaseError} from '../db/errors.ts';
import {
  findDocumentRow,
  runDocumentWrite,
  saveDocument,
  type DocumentWrite,
} from '../documents/documentWriter.ts';
import {documents, type DocumentRow} from '../documents/tables.ts';
import {isPendingStatus} from '../domain/documentState.ts';
import type {ExtractionFailure} from '../extraction/types.ts';
import {defineJob} from '../jobs/defineJob.ts';
import {isVolumeUnavailableError} from '../media/errors.ts';
import {
  acquireLease,
  cancelAttempt,
  claimIdleTasks,
  LEASE_SECONDS,
  releaseLease,
  renewLease,
  type Lease,
} from './leases.ts';
import {finishProcessing, processDocument} from './processDocument.ts';
import {processingTasks} from './tables.ts';

export const MAX_ATTEMPT_COUNT = 5;
const RENEWAL_INTERVAL_MS = (LEASE_SECONDS * 1000) / 4;
const OUTAGE_RETRY_DELAY_SECONDS = 20;
const MAX_IDLE_SECONDS = 6 * 3600;

/** A person waits for an `interactive` document, so it precedes every `background` one. */
const JOB_PRIORITIES = {interactive: 1, background: 0};
export type ProcessingPriority = keyof typeof JOB_PRIORITIES;

const ATTEMPTS_EXHAUSTED: ExtractionFailure = {
  outcome: 'failed',
  cause: 'internal_error',
  message: `Processing did not finish in ${MAX_ATTEMPT_COUNT} attempts`,
};

interface ProcessingPayload {
  documentId: string;
  priority: ProcessingPriority;
}

function enqueueDelivery(
  {jobQueue}: ServerContext,
  queryable: Queryable,
  payload: ProcessingPayload,
  delaySeconds?: number,
): Promise<void> {
  const options = {priority: JOB_PRIORITIES[payload.priority], startAfter: delaySeconds};
  return jobQueue.enqueueJob(queryable, processDocumentJob, payload, options);
}

function markAsProcessing(context: ServerContext, {id, workspaceId}: DocumentRow): Promise<void> {
  return runDocumentWrite(context, workspaceId, async write => {
    const document = await findDocumentRow(write, id);
    if (document?.status === 'queued') {
      await saveDocument(write, document, {...document, status: 'processing'});
    }
  });
}

async function runAttempt(
  context: ServerContext,
  lease: Lease,
  priority: ProcessingPriority,
): Promise<void> {
  const {database, logger} = context;
  const [document] = await database
    .select()
    .from(documents)
    .where(eq(documents.id, lease.documentId));
  if (!document) {
    return;
  }
  if (lease.attemptCount > MAX_ATTEMPT_COUNT) {
    await finishProcessing(context, document.workspaceId, lease, ATTEMPTS_EXHAUSTED);
    return;
  }
  const renewalTimer = setInterval(() => {
    renewLease(database, lease).catch(error => logger.warn({err: error}, 'Lease renewal failed'));
  }, RENEWAL_INTERVAL_MS);
  try {
    await markAsProcessing(context, document);
    await processDocument(context, document, lease, {isBackground: priority === 'background'});
  } catch (error) {
    // An outage is not the document's fault, so the document waits however long it lasts.
    if (isVolumeUnavailableError(error) || isTransientDatabaseError(error)) {
      logger.warn({err: error, documentId: document.id}, 'Processing deferred by a storage outage');
      await cancelAttempt(database, lease);
      const payload = {documentId: document.id, priority};
      await enqueueDelivery(context, database, payload, OUTAGE_RETRY_DELAY_SECONDS);
      return;
    }
    if (lease.attemptCount < MAX_ATTEMPT_COUNT) {
      await releaseLease(database, lease);
      throw error;
    }
    logger.error({err: error, documentId: document.id}, ATTEMPTS_EXHAUSTED.message);
    await finishProcessing(context, document.workspaceId, lease, ATTEMPTS_EXHAUSTED);
  } finally {
    clearInterval(renewalTimer);
  }
}

/**
 * The job's timeout is far shorter than a long extraction, so that the queue notices a dead worker
 * soon. The lease tells the redelivered job whether the worker is dead: while it is being renewed,
 * the job only schedules another check.
 */
export const processDocumentJob = defineJob<ProcessingPayload>({
  name: 'process-document',
  retryLimit: 16,
  retryDelaySeconds: 1,
  timeoutSeconds: LEASE_SECONDS,
  getConcurrency: config => config.workerConcurrency,
  async handler({context, payload}): Promise<void> {
    const lease = await acquireLease(context.database, payload.documentId);
    if (lease === 'held') {
      await enqueueDelivery(context, context.database, payload, LEASE_SECONDS);
    } else if (lease !== 'finished') {
      await runAttempt(context, lease, payload.priority);
    }
  },
});

/** The queue drops a job after its last retry, or when no worker has run for 14 days. */
export const resumeProcessingJob = defineJob({
  name: 'resume-processing',
  retryLimit: 0,
  retryDelaySeconds: 0,
  timeoutSeconds: 600,
  cron: '23 * * * *',
  handler: ({context}) =>
    runInTransaction(context.database, async transaction => {
      for (const documentId of await claimIdleTasks(transaction, MAX_IDLE_SECONDS)) {
        await enqueueDelivery(context, transaction, {documentId, priority: 'background'});
      }
    }),
});

export async function enqueueProcessing(
  {context, transaction}: DocumentWrite,
  {id: documentId}: DocumentRow,
  priority: ProcessingPriority,
): Promise<void> {
  await transaction.insert(processingTasks).values({documentId});
  await enqueueDelivery(context, transaction, {documentId, priority});
}

/** Queues the document again. Does nothing while it is queued or processing. */
export async function reprocessDocument(
  write: DocumentWrite,
  document: DocumentRow,
): Promise<DocumentRow> {
  if (isPendingStatus(document.status)) {
    return document;
  }
  await enqueueProcessing(write, document, 'interactive');
  return saveDocument(write, document, {...document, status: 'queued', failureCause: null});
}
