import {sql} from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../auth/tables.ts';
import {createTimestampColumn} from '../db/columns.ts';
import {documents} from '../documents/tables.ts';
import type {ExportedDocument} from '../exports/spreadsheetColumns.ts';
import {workspaces} from '../workspaces/tables.ts';
import {DESTINATION_ERROR_CODES} from './destinationErrors.ts';

export const DESTINATION_KINDS = [
  'erpnext',
  'bills_inbox',
  'nextcloud',
  'webdav',
  'nextcloud_ledger',
  'webdav_ledger',
] as const;
export const DESTINATION_STATES = ['connected', 'expired', 'error'] as const;
export const SYNC_STATES = ['pending', 'sent', 'error'] as const;

export interface ErpnextAccounts {
  company: string;
  expenseAccount: string;
  taxAccount: string;
}

/** A row outlives a disconnect, so that connecting the same target again sends nothing twice. */
export const destinations = pgTable(
  'destinations',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    kind: text({enum: DESTINATION_KINDS}).notNull(),
    /** A URL without a trailing slash, or the email address of a bills inbox. */
    address: text().notNull(),
    /** Empty unless the destination is on a drive. */
    username: text().notNull().default(''),
    directory: text().notNull().default(''),
    accounts: jsonb().$type<ErpnextAccounts>(),
    encryptedCredentials: text(),
    /** The user who supplied the credentials. Null when there are none. */
    connectorId: uuid().references(() => users.id, {onDelete: 'set null'}),
    /** Changes on each connect and disconnect, which voids the failures of a run in progress. */
    connectionId: uuid().notNull().defaultRandom(),
    /** What the adapter has recorded about the remote state. */
    checkpoint: jsonb(),
    state: text({enum: DESTINATION_STATES}).notNull().default('connected'),
    errorCode: text({enum: DESTINATION_ERROR_CODES}),
    failureCount: integer().notNull().default(0),
    retryAt: createTimestampColumn(),
    isDefault: boolean().notNull().default(false),
    autoSend: boolean().notNull().default(false),
    isDisconnected: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [
    unique('destinations_target_unique').on(
      table.workspaceId,
      table.kind,
      table.address,
      table.username,
      table.directory,
    ),
    uniqueIndex('destinations_default_index')
      .on(table.workspaceId)
      .where(sql`is_default`),
  ],
);

/** Change `state` only inside `runDocumentWrite`, and then call `publishSyncChanges`. */
export const syncRecords = pgTable(
  'sync_records',
  {
    id: uuid().primaryKey().defaultRandom(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, {onDelete: 'cascade'}),
    destinationId: uuid()
      .notNull()
      .references(() => destinations.id, {onDelete: 'cascade'}),
    state: text({enum: SYNC_STATES}).notNull().default('pending'),
    externalId: text(),
    error: text({enum: DESTINATION_ERROR_CODES}),
    remoteMessage: text(),
    attemptCount: integer().notNull().default(0),
    /** What the adapter recorded before a remote write, in order to recognise it on a retry. */
    checkpoint: jsonb(),
    /** A hash of the values that the destination has. */
    sentFingerprint: text(),
    sentAt: createTimestampColumn(),
    at: createTimestampColumn().notNull().defaultNow(),
  },
  table => [
    unique('sync_records_document_unique').on(table.documentId, table.destinationId),
    index('sync_records_destination_index').on(table.destinationId, table.state, table.at),
  ],
);

/** The content of each ledger. A row stays when its document is deleted. */
export const ledgerRows = pgTable(
  'ledger_rows',
  {
    destinationId: uuid()
      .notNull()
      .references(() => destinations.id, {onDelete: 'cascade'}),
    documentId: uuid().notNull(),
    sequenceNumber: bigserial({mode: 'number'}).notNull(),
    content: jsonb().$type<ExportedDocument>().notNull(),
  },
  table => [primaryKey({columns: [table.destinationId, table.documentId]})],
);

export type DestinationRow = typeof destinations.$inferSelect;
export type DestinationKind = DestinationRow['kind'];
export type SyncRecordRow = typeof syncRecords.$inferSelect;
