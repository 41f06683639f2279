import type {ServerContext} from '../context.ts';
import type {Transaction} from '../db/database.ts';
import {queueAutomaticSends} from '../destinations/sending/changeHook.ts';
import type {DocumentRow} from './tables.ts';

export interface DocumentChange {
  context: ServerContext;
  transaction: Transaction;
  /** Null for a new document. */
  previous: DocumentRow | null;
  current: DocumentRow;
}

/**
 * Runs in the transaction of every insert and update of a document, while the workspace's write
 * lock is held. A hook records or enqueues work; it neither calls a remote system nor writes
 * documents.
 */
export type DocumentChangeHook = (change: DocumentChange) => Promise<void>;

/** A function, so that a hook's module may itself import the document writer. */
export function getDocumentChangeHooks(): DocumentChangeHook[] {
  return [queueAutomaticSends];
}
