import type {ServerContext} from '../../context.ts';
import {runWithAdvisoryLock} from '../../db/advisoryLock.ts';
import type {Queryable} from '../../db/database.ts';
import {defineJob} from '../../jobs/defineJob.ts';
import {listDueDestinationIds} from './dueSends.ts';
import {runSends} from './runSends.ts';

/** Retries are kept in the rows, so `scheduleSendsJob` also resumes a run that was killed. */
export const sendDocumentsJob = defineJob<{destinationId: string}>({
  name: 'send-documents',
  policy: 'short',
  retryLimit: 0,
  retryDelaySeconds: 0,
  timeoutSeconds: 900,
  getConcurrency: () => 4,
  async handler({context, payload: {destinationId}, signal}) {
    const hasRun = await runWithAdvisoryLock(
      context.config.databaseUrl,
      `destination:${destinationId}`,
      () => runSends(context, destinationId, signal),
    );
    if (hasRun && (await listDueDestinationIds(context.database, destinationId)).length > 0) {
      await enqueueSends(context, context.database, destinationId);
    }
  },
});

export const scheduleSendsJob = defineJob({
  name: 'schedule-sends',
  cron: '* * * * *',
  retryLimit: 0,
  retryDelaySeconds: 0,
  timeoutSeconds: 60,
  async handler({context}) {
    for (const destinationId of await listDueDestinationIds(context.database)) {
      await enqueueSends(context, context.database, destinationId);
    }
  },
});

export function enqueueSends(
  {jobQueue}: ServerContext,
  queryable: Queryable,
  destinationId: string,
): Promise<void> {
  const options = {singletonKey: destinationId};
  return jobQueue.enqueueJob(queryable, sendDocumentsJob, {destinationId}, options);
}
