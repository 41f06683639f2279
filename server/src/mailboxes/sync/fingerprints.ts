import {and, eq} from 'drizzle-orm';
import {computeSignature} from '../../auth/tokens.ts';
import type {Queryable} from '../../db/database.ts';
import {mailboxFingerprints} from '../tables.ts';
import type {MailboxRun} from './mailboxRun.ts';

type FingerprintRow = typeof mailboxFingerprints.$inferSelect;

/** Keyed, so that the database alone cannot confirm a guess about someone's mail. */
export function computeFingerprint({context, mailbox}: MailboxRun, values: unknown[]): string {
  const message = JSON.stringify([mailbox.id, ...values]);
  return computeSignature(context.config.encryptionKey, 'mailbox-fingerprint', message);
}

export async function findFingerprint(
  {context, mailbox}: MailboxRun,
  fingerprint: string,
): Promise<FingerprintRow | null> {
  const [row] = await context.database
    .select()
    .from(mailboxFingerprints)
    .where(
      and(
        eq(mailboxFingerprints.mailboxId, mailbox.id),
        eq(mailboxFingerprints.fingerprint, fingerprint),
      ),
    );
  return row ?? null;
}

export async function storeFingerprint(queryable: Queryable, row: FingerprintRow): Promise<void> {
  await queryable.insert(mailboxFingerprints).values(row).onConflictDoNothing();
}
