import {StorageFullError} from '../../platform/FileStorage';

export type RejectionReason =
  'too_large' | 'unsupported_type' | 'empty' | 'unreadable' | 'too_many_pages' | 'storage_full';

/** The device refused to queue a document and stored no part of it. */
export class FileRejectedError extends Error {
  override name = 'FileRejectedError';
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason) {
    super(`File rejected with reason ${reason}`);
    this.reason = reason;
  }
}

/** Returns the reason for any failure of `enqueueDocument` or `replacePages`. */
export function getRejectionReason(error: unknown): RejectionReason {
  if (error instanceof FileRejectedError) {
    return error.reason;
  }
  // SQLite, which backs `KeyValueStorage`, reports a full disk only in its message.
  const isStorageFull = error instanceof StorageFullError || /disk is full/.test(String(error));
  return isStorageFull ? 'storage_full' : 'unreadable';
}
