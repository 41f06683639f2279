import type {SQL} from 'drizzle-orm';
import type {ServerContext} from '../../context.ts';
import type {ImapSession} from '../imap/imapSession.ts';
import type {MailboxRow} from '../tables.ts';

/** One fetch, or one slice of a backfill. */
export interface MailboxRun {
  context: ServerContext;
  /** The row as it was when the run started. */
  mailbox: MailboxRow;
  baseCurrency: string;
  session: ImapSession;
  signal: AbortSignal;
  isBackfill: boolean;
  /** Matches the mailbox's row until the user disconnects, reconnects or cancels. */
  isCurrent: SQL | undefined;
}
