import type {ServerContext} from '../context.ts';
import {runWithAdvisoryLock} from '../db/advisoryLock.ts';
import type {Queryable} from '../db/database.ts';
import {defineJob} from '../jobs/defineJob.ts';
import {listDueMailboxes, syncMailbox} from './sync/syncMailbox.ts';

/**
 * One run of about 30 s. Its progress and its retries are kept in the mailbox's row, so a run that
 * is killed needs no retry of its own: `scheduleMailboxesJob` finds the mailbox still due.
 */
export const syncMailboxJob = defineJob<{mailboxId: string}>({
  name: 'sync-mailbox',
  policy: 'short',
  retryLimit: 0,
  retryDelaySeconds: 0,
  timeoutSeconds: 1800,
  getConcurrency: () => 3,
  async handler({context, payload: {mailboxId}, signal}) {
    const hasRun = await runWithAdvisoryLock(
      context.config.databaseUrl,
      `mailbox:${mailboxId}`,
      () => syncMailbox(context, mailboxId, signal),
    );
    if (hasRun && (await listDueMailboxes(context.database, mailboxId)).length > 0) {
      await enqueueMailboxSync(context, context.database, mailboxId);
    }
  },
});

export const scheduleMailboxesJob = defineJob({
  name: 'schedule-mailboxes',
  cron: '* * * * *',
  retryLimit: 0,
  retryDelaySeconds: 0,
  timeoutSeconds: 60,
  async handler({context}) {
    for (const {id} of await listDueMailboxes(context.database)) {
      await enqueueMailboxSync(context, context.database, id);
    }
  },
});

export function enqueueMailboxSync(
  {jobQueue}: ServerContext,
  queryable: Queryable,
  mailboxId: string,
): Promise<void> {
  return jobQueue.enqueueJob(queryable, syncMailboxJob, {mailboxId}, {singletonKey: mailboxId});
}
