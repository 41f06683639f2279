import type pg from 'pg';
import PgBoss from 'pg-boss';
import type {Database, Queryable} from '../db/database.ts';
import {sendNotification} from '../db/notifications.ts';
import type {Logger} from '../logger.ts';
import type {JobDefinition} from './defineJob.ts';

const MAINTENANCE_INTERVAL_SECONDS = 15;

export type EnqueueOptions = Pick<PgBoss.SendOptions, 'startAfter' | 'singletonKey' | 'priority'>;

export interface JobQueue {
  /** With a transaction as `queryable`, the job exists only if that transaction commits. */
  enqueueJob<Payload extends object>(
    queryable: Queryable,
    job: JobDefinition<Payload>,
    payload: Payload,
    options?: EnqueueOptions,
  ): Promise<void>;
  /** For the worker. Features use `enqueueJob`. */
  boss: PgBoss;
}

function createBossAdapter(client: pg.Pool | pg.ClientBase): PgBoss.Db {
  return {executeSql: (text, values) => client.query(text, values)};
}

/** Creates or upgrades the pg-boss schema and stores each job's queue options and schedule. */
export async function installJobQueues(client: pg.Client, jobs: JobDefinition[]): Promise<void> {
  const boss = new PgBoss({db: createBossAdapter(client), supervise: false, schedule: false});
  await boss.start();
  for (const job of jobs) {
    const queue: PgBoss.Queue = {
      name: job.name,
      policy: job.policy ?? 'standard',
      retryLimit: job.retryLimit,
      retryDelay: job.retryDelaySeconds,
      retryBackoff: true,
      expireInSeconds: job.timeoutSeconds,
    };
    await boss.createQueue(job.name, queue);
    await boss.updateQueue(job.name, queue);
    await (job.cron ? boss.schedule(job.name, job.cron) : boss.unschedule(job.name));
  }
  await boss.stop({graceful: false});
}

/** Only a worker process expires stalled jobs and runs the schedules. */
export async function startJobQueue(
  database: Database,
  logger: Logger,
  isWorker: boolean,
): Promise<JobQueue> {
  const boss = new PgBoss({
    db: createBossAdapter(database.$client),
    migrate: false,
    supervise: isWorker,
    schedule: isWorker,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', error => logger.error(`Job queue error: ${error.message}`));
  await boss.start();

  return {
    boss,
    async enqueueJob(queryable, job, payload, options) {
      await boss.send(job.name, payload, {...options, db: createBossAdapter(queryable.$client)});
      await sendNotification(queryable, {kind: 'job_enqueued', queueName: job.name});
    },
  };
}
