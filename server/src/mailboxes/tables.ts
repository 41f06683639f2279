import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../auth/tables.ts';
import {createTimestampColumn} from '../db/columns.ts';
import type {DateString} from '../domain/documentFields.ts';
import {workspaces} from '../workspaces/tables.ts';
import type {ImapServer} from './imap/imapSession.ts';
import {MAILBOX_ERROR_CODES} from './mailboxErrors.ts';

export const WEBMAIL_PROVIDERS = ['gmail', 'outlook', 'yahoo'] as const;
export const MAILBOX_PROVIDERS = [...WEBMAIL_PROVIDERS, 'imap'] as const;
export const MAILBOX_STATES = ['connected', 'error', 'disconnected'] as const;
export const BACKFILL_STATES = ['idle', 'running', 'done', 'failed'] as const;
export const SKIP_REASONS = [
  'too_large',
  'too_many_pages',
  'password_protected',
  'damaged',
  'unreadable',
  'not_recognised',
] as const;

/** Every message of the folder up to `lastUid` has been handled. */
export interface FolderCursor {
  path: string;
  uidValidity: string;
  lastUid: number;
  /** The message at which the latest scans broke off, and how many of them did. */
  failure?: {uid: number; count: number};
}

export interface BackfillRange {
  from: DateString;
  to: DateString;
  utcOffsetMinutes: number;
}

/** A row outlives a disconnect, because documents and visibility scopes refer to it. */
export const mailboxes = pgTable(
  'mailboxes',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    provider: text({enum: MAILBOX_PROVIDERS}).notNull(),
    /** In lower case. */
    address: text().notNull(),
    state: text({enum: MAILBOX_STATES}).notNull().default('connected'),
    /** Hides a disconnected mailbox from the Mailboxes screen until it is connected again. */
    isArchived: boolean().notNull().default(false),
    /** Null for a webmail provider. */
    imapAccount: jsonb().$type<ImapServer & {user: string}>(),
    /** Null after a disconnect. */
    encryptedCredentials: text(),
    /** The user who supplied the credentials. */
    connectorId: uuid().references(() => users.id, {onDelete: 'set null'}),
    /** Changes on each connect and disconnect, which voids the writes of a run in progress. */
    connectionId: uuid().notNull().defaultRandom(),
    errorCode: text({enum: MAILBOX_ERROR_CODES}),
    failureCount: integer().notNull().default(0),
    retryAt: createTimestampColumn(),
    /** Scheduled fetches ignore mail that arrived earlier. */
    fetchSince: createTimestampColumn().notNull().defaultNow(),
    fetchCursors: jsonb().$type<FolderCursor[]>().notNull().default([]),
    lastFetchAt: createTimestampColumn(),
    nextFetchAt: createTimestampColumn().notNull().defaultNow(),
    /** Changes with each backfill, which voids the writes of a cancelled one. */
    backfillId: uuid().notNull().defaultRandom(),
    backfillState: text({enum: BACKFILL_STATES}).notNull().default('idle'),
    backfillRange: jsonb().$type<BackfillRange>(),
    backfillCursors: jsonb().$type<FolderCursor[]>().notNull().default([]),
    backfillScannedCount: integer().notNull().default(0),
    backfillTotalCount: integer(),
    backfillFoundCount: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [unique('mailboxes_address_unique').on(table.workspaceId, table.address)],
);

/** Keyed hashes of the messages and files that have been examined. They reveal no content. */
export const mailboxFingerprints = pgTable(
  'mailbox_fingerprints',
  {
    mailboxId: uuid()
      .notNull()
      .references(() => mailboxes.id, {onDelete: 'cascade'}),
    fingerprint: text().notNull(),
    hasInvoice: boolean().notNull().default(false),
  },
  table => [
    primaryKey({name: 'mailbox_fingerprints_pk', columns: [table.mailboxId, table.fingerprint]}),
  ],
);

/** Messages that the mail server or the extractor failed on, until a retry succeeds. */
export const deferredMessages = pgTable(
  'deferred_messages',
  {
    mailboxId: uuid()
      .notNull()
      .references(() => mailboxes.id, {onDelete: 'cascade'}),
    path: text().notNull(),
    uidValidity: text().notNull(),
    uid: bigint({mode: 'number'}).notNull(),
    retryCount: integer().notNull().default(0),
    retryAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({
      name: 'deferred_messages_pk',
      columns: [table.mailboxId, table.path, table.uidValidity, table.uid],
    }),
  ],
);

/** Files that call themselves an invoice and did not become a document. */
export const skippedInvoices = pgTable(
  'skipped_invoices',
  {
    /** A fingerprint of the mailbox, the message and the part. */
    id: text().primaryKey(),
    mailboxId: uuid()
      .notNull()
      .references(() => mailboxes.id, {onDelete: 'cascade'}),
    sender: text().notNull(),
    subject: text().notNull(),
    fileName: text().notNull(),
    reason: text({enum: SKIP_REASONS}).notNull(),
    receivedAt: createTimestampColumn().notNull(),
  },
  table => [index('skipped_invoices_mailbox_id_index').on(table.mailboxId, table.receivedAt)],
);

export type MailboxRow = typeof mailboxes.$inferSelect;
export type WebmailProvider = (typeof WEBMAIL_PROVIDERS)[number];
export type SkipReason = (typeof SKIP_REASONS)[number];
