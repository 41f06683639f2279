import {and, eq, lte, type SQL} from 'drizzle-orm';
import {deferredMessages} from '../tables.ts';
import {importMessage} from './importMessage.ts';
import type {MailboxRun} from './mailboxRun.ts';
import type {MessageLocation} from './scanFolders.ts';

/** The delay before each retry. A message is given up after the last one. */
const RETRY_DELAYS_MINUTES = [10, 60, 360, 1440] as const;
const MAX_RETRY_COUNT_PER_RUN = 50;

type DeferredMessage = typeof deferredMessages.$inferSelect;

function getRetryTime(delayMinutes: number): Date {
  return new Date(Date.now() + delayMinutes * 60_000);
}

function matchMessage({mailboxId, path, uidValidity, uid}: DeferredMessage): SQL | undefined {
  return and(
    eq(deferredMessages.mailboxId, mailboxId),
    eq(deferredMessages.path, path),
    eq(deferredMessages.uidValidity, uidValidity),
    eq(deferredMessages.uid, uid),
  );
}

/** Remembers a message that a scan has passed without reading it. */
export async function deferMessage(run: MailboxRun, location: MessageLocation): Promise<void> {
  await run.context.database
    .insert(deferredMessages)
    .values({
      ...location,
      mailboxId: run.mailbox.id,
      retryAt: getRetryTime(RETRY_DELAYS_MINUTES[0]),
    })
    .onConflictDoNothing();
}

async function retryMessage(run: MailboxRun, deferred: DeferredMessage): Promise<void> {
  const {context, session} = run;
  const retryCount = deferred.retryCount + 1;
  const delayMinutes = RETRY_DELAYS_MINUTES[retryCount];
  // The retry is counted first, because the message may break the connection again.
  await (delayMinutes === undefined
    ? context.database.delete(deferredMessages).where(matchMessage(deferred))
    : context.database
        .update(deferredMessages)
        .set({retryCount, retryAt: getRetryTime(delayMinutes)})
        .where(matchMessage(deferred)));
  if ((await session.openFolder(deferred.path))?.uidValidity !== deferred.uidValidity) {
    return;
  }
  const [message] = await session.fetchSummaries([deferred.uid]);
  if (message && (await importMessage(run, {...message, isUnreadable: false}))) {
    await context.database.delete(deferredMessages).where(matchMessage(deferred));
  }
}

/** Makes another attempt at the deferred messages whose delay has elapsed. */
export async function retryDeferredMessages(run: MailboxRun): Promise<void> {
  const dueMessages = await run.context.database
    .select()
    .from(deferredMessages)
    .where(
      and(
        eq(deferredMessages.mailboxId, run.mailbox.id),
        lte(deferredMessages.retryAt, new Date()),
      ),
    )
    .orderBy(deferredMessages.retryAt)
    .limit(MAX_RETRY_COUNT_PER_RUN);
  for (const deferred of dueMessages) {
    await retryMessage(run, deferred);
  }
}
