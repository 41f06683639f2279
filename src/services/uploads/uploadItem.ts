import {z} from 'zod';
import {parseJson} from '../../utils/parseJson';

const FORMAT_VERSION = 1;

export const uploadSourceSchema = z.enum(['camera', 'import', 'share']);

const uploadErrorSchema = z.enum([
  // Interruptions, which consume no attempt.
  'connection_lost',
  // Failures that are retried automatically.
  'timeout',
  'server_error',
  'server_busy',
  'unexpected_response',
  'file_unreadable',
  // Permanent failures.
  'too_large',
  'unsupported_type',
  'too_many_pages',
  'rejected',
  'forbidden',
  'workspace_removed',
  'file_missing',
]);

const pageSchema = z.object({
  /** Relative to `FileStorage`. */
  path: z.string(),
  name: z.string(),
  mimeType: z.string(),
});

const resultSchema = z.object({
  status: z.enum(['ready', 'needs_review', 'duplicate', 'not_invoice', 'failed']),
  vendorName: z.string().nullable(),
  grossTotal: z.string().nullable(),
  currency: z.string().nullable(),
  pageCount: z.number(),
});

const itemSchema = z.object({
  /** The idempotency key of the upload. */
  localId: z.string(),
  accountKey: z.string(),
  workspaceId: z.string(),
  source: uploadSourceSchema,
  mode: z.enum(['single', 'multipage', 'batch']),
  /** The position in the queue. Unlike `createdAtMs`, it is independent of the device clock. */
  sequenceNumber: z.number(),
  createdAtMs: z.number(),
  /** The `FileStorage` directory that holds `pages`. */
  directory: z.string(),
  /** Increases each time that the pages are replaced. */
  revision: z.number(),
  pages: z.array(pageSchema).min(1),
  state: z.enum(['queued', 'uploading', 'processing', 'done', 'failed']),
  /** An integer from 0 to 100. */
  progress: z.number(),
  /** The number of failed attempts since the item was queued or manually retried. */
  attempts: z.number(),
  nextAttemptAtMs: z.number().nullable(),
  lastError: uploadErrorSchema.nullable(),
  documentId: z.string().nullable(),
  result: resultSchema.nullable(),
});

const recordSchema = z.object({formatVersion: z.literal(FORMAT_VERSION), item: itemSchema});

export type UploadItem = z.infer<typeof itemSchema>;
export type UploadPage = z.infer<typeof pageSchema>;
export type UploadResult = z.infer<typeof resultSchema>;
export type UploadErrorCode = z.infer<typeof uploadErrorSchema>;
export type UploadSource = UploadItem['source'];
export type CaptureMode = UploadItem['mode'];

/** The part of an item that is known when its pages have been stored. */
export type NewItemFields = Omit<
  UploadItem,
  'state' | 'progress' | 'attempts' | 'nextAttemptAtMs' | 'lastError' | 'documentId' | 'result'
>;

export function createItem(fields: NewItemFields): UploadItem {
  return {
    ...fields,
    state: 'queued',
    progress: 0,
    attempts: 0,
    nextAttemptAtMs: null,
    lastError: null,
    documentId: null,
    result: null,
  };
}

/** Returns true while the device holds the only known copy of the item's pages. */
export function isUnsent(item: UploadItem): boolean {
  return item.documentId === null;
}

/** An upload does not outlive its process, so `uploading` is stored as `queued`. */
export function serializeItem(item: UploadItem): string {
  const storedItem = item.state === 'uploading' ? {...item, state: 'queued', progress: 0} : item;
  return JSON.stringify({formatVersion: FORMAT_VERSION, item: storedItem});
}

/** Returns null when `record` is damaged or has an unknown format version. */
export function parseItem(record: string | null): UploadItem | null {
  return parseJson(record, recordSchema)?.item ?? null;
}
