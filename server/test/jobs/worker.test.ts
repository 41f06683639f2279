import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {describe, expect, it, vi} from 'vitest';
import {runInTransaction} from '../../src/db/database.ts';
import {defineJob, type JobDefinition} from '../../src/jobs/defineJob.ts';
import {runNextJob, startWorker} from '../../src/jobs/worker.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer({environment: {LOG_LEVEL: 'silent'}});

async function createJob(handler: JobDefinition['handler']) {
  const name = `test-${randomUUID()}`;
  await server.context.jobQueue.boss.createQueue(name, {name, retryLimit: 1, retryDelay: 0});
  return defineJob({name, retryLimit: 1, retryDelaySeconds: 0, timeoutSeconds: 60, handler});
}

describe('jobs', () => {
  it('are discarded with a transaction that rolls back', async () => {
    const job = await createJob(vi.fn());

    const result = runInTransaction(server.database, async transaction => {
      await server.context.jobQueue.enqueueJob(transaction, job, {});
      throw new Error('Rollback');
    });

    await expect(result).rejects.toThrow('Rollback');
    expect(await runNextJob(server.context, job)).toBe(false);
  });

  it('are retried up to the limit, with the last attempt marked', async () => {
    const handler = vi.fn().mockRejectedValue(new Error('Failure'));
    const job = await createJob(handler);
    await server.context.jobQueue.enqueueJob(server.database, job, {});

    for (let runIndex = 0; runIndex < 3; runIndex++) {
      await runNextJob(server.context, job);
    }

    expect(handler.mock.calls.map(([{isLastAttempt}]) => isLastAttempt)).toEqual([false, true]);
  });

  it('run once each across two workers', async () => {
    const handler = vi.fn();
    const job = await createJob(handler);
    const workers = [startWorker(server.context, [job]), startWorker(server.context, [job])];

    for (const index of [0, 1, 2, 3, 4]) {
      await server.context.jobQueue.enqueueJob(server.database, job, {index});
    }

    await vi.waitUntil(() => handler.mock.calls.length >= 5, {timeout: 10_000});
    await Promise.all(workers.map(worker => worker.stop()));
    expect(handler.mock.calls.map(([{payload}]) => payload.index).sort()).toEqual([0, 1, 2, 3, 4]);
  });

  it('are signalled and awaited when the worker stops', async () => {
    const steps: string[] = [];
    const job = await createJob(async ({signal}) => {
      steps.push('started');
      await once(signal, 'abort');
      steps.push('finished');
    });
    await server.context.jobQueue.enqueueJob(server.database, job, {});
    const worker = startWorker(server.context, [job]);
    await vi.waitUntil(() => steps.length > 0, {timeout: 10_000});

    await worker.stop();

    expect(steps).toEqual(['started', 'finished']);
  });
});
