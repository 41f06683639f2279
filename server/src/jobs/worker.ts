import {EventEmitter, once, setMaxListeners} from 'node:events';
import type {ServerContext} from '../context.ts';
import {serializeError} from '../logger.ts';
import type {JobDefinition} from './defineJob.ts';

/** A notification wakes the worker for a new job. Polling finds retries and scheduled jobs. */
const POLLING_INTERVAL_MS = 2_000;

export interface Worker {
  /** Resolves when the active jobs have finished. */
  stop(): Promise<void>;
}

/** Runs one due job and records its outcome. Returns false when the queue has none. */
export async function runNextJob(
  context: ServerContext,
  definition: JobDefinition,
  shutdownSignal?: AbortSignal,
): Promise<boolean> {
  const {boss} = context.jobQueue;
  const [job] = await boss.fetch<object | null>(definition.name, {includeMetadata: true});
  if (!job) {
    return false;
  }
  const logger = context.logger.child({queueName: job.name, jobId: job.id});
  const abortController = new AbortController();
  const abortJob = (): void => abortController.abort();
  const timeoutTimer = setTimeout(abortJob, definition.timeoutSeconds * 1000);
  shutdownSignal?.addEventListener('abort', abortJob);
  try {
    await definition.handler({
      context: {...context, logger},
      payload: job.data ?? {},
      isLastAttempt: job.retryCount >= job.retryLimit,
      signal: abortController.signal,
    });
    await boss.complete(job.name, job.id);
  } catch (error) {
    logger.error({err: error, retryCount: job.retryCount}, 'Job failed');
    await boss.fail(job.name, job.id, {message: serializeError(error).message});
  } finally {
    clearTimeout(timeoutTimer);
    shutdownSignal?.removeEventListener('abort', abortJob);
  }
  return true;
}

/**
 * Uses `fetch` rather than pg-boss's `work`, which sleeps between consecutive jobs and leaves a
 * rejection unhandled when the database is unreachable as a job ends.
 */
export function startWorker(context: ServerContext, definitions: JobDefinition[]): Worker {
  const shutdownController = new AbortController();
  const {signal} = shutdownController;
  const wakeEmitter = new EventEmitter();
  setMaxListeners(0, signal, wakeEmitter);

  function wakeAllQueues(): void {
    definitions.forEach(({name}) => wakeEmitter.emit(name));
  }

  async function consumeQueue(definition: JobDefinition): Promise<void> {
    while (!signal.aborted) {
      // Subscribing before the fetch catches a job that is enqueued while the fetch is running.
      const wakeUp = once(wakeEmitter, definition.name);
      try {
        let hasRunJob = true;
        while (hasRunJob && !signal.aborted) {
          hasRunJob = await runNextJob(context, definition, signal);
        }
      } catch (error) {
        context.logger.error({err: error, queueName: definition.name}, 'Job queue unavailable');
      }
      await wakeUp;
    }
  }

  const pollingTimer = setInterval(wakeAllQueues, POLLING_INTERVAL_MS);
  const unsubscribe = context.notificationListener.subscribe({
    onNotification(notification) {
      if (notification.kind === 'job_enqueued') {
        wakeEmitter.emit(notification.queueName);
      }
    },
  });
  const consumers = definitions.flatMap(definition =>
    Array.from({length: definition.getConcurrency?.(context.config) ?? 1}, () =>
      consumeQueue(definition),
    ),
  );

  return {
    async stop() {
      clearInterval(pollingTimer);
      unsubscribe();
      shutdownController.abort();
      wakeAllQueues();
      await Promise.all(consumers);
    },
  };
}
