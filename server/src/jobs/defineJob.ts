import type {Config} from '../config.ts';
import type {ServerContext} from '../context.ts';

export interface JobExecution<Payload> {
  context: ServerContext;
  payload: Payload;
  /** True when a rejection is not followed by a retry. */
  isLastAttempt: boolean;
  /** Aborts on shutdown and when `timeoutSeconds` has elapsed. */
  signal: AbortSignal;
}

export interface JobDefinition<Payload extends object = object> {
  /** Letters, digits, hyphens and underscores. Stored with each job, so it must not change. */
  name: string;
  /** Retries after the first attempt, with exponential backoff from `retryDelaySeconds`. */
  retryLimit: number;
  retryDelaySeconds: number;
  /** An attempt that runs longer counts as failed, also when its process has crashed. */
  timeoutSeconds: number;
  /** `stately` allows one queued and one active job per `singletonKey`. */
  policy?: 'standard' | 'short' | 'singleton' | 'stately';
  /** A cron expression in UTC. Scheduled jobs receive an empty payload. */
  cron?: string;
  /** Parallel jobs per process. The default is 1. */
  getConcurrency?(config: Config): number;
  /** Must be idempotent: a job runs again when its process stops before completion is recorded. */
  handler(execution: JobExecution<Payload>): Promise<void>;
}

export function defineJob<Payload extends object = object>(
  definition: JobDefinition<Payload>,
): JobDefinition<Payload> {
  return definition;
}
