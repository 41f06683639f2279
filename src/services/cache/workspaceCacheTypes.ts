import type {DocumentDetail, SyncedDocument} from '../../types/documents';
import type {ReadableStore} from '../../utils/createStore';
import type {DocumentsApi} from '../api/documentsApi';
import type {DocumentFile} from './documentFiles';

export interface WorkspaceCacheState {
  /** False until the stored list has been read. */
  isLoaded: boolean;
  /** True when `documents` holds every document that the account may see. */
  isComplete: boolean;
  /** True when the workspace exceeds the cache's limits, so that it never becomes complete. */
  isTruncated: boolean;
  /** In no particular order. */
  documents: SyncedDocument[];
  mailboxAddresses: Record<string, string>;
  /** Increases when a change of access has dropped the stored details. */
  accessChangeCount: number;
  /** The failure of the latest sync, or null. */
  syncError: unknown;
}

/** The documents of one account in one workspace. After `close`, it reads and writes nothing. */
export interface WorkspaceCache extends ReadableStore<WorkspaceCacheState> {
  documentsApi: DocumentsApi;
  loadList(): Promise<void>;
  /** Applies the server's changes. It reports a failure in `syncError` and never rejects. */
  syncDocuments(): Promise<void>;
  getListEntry(documentId: string): SyncedDocument | undefined;
  /** Resolves to the stored detail, which may be older than the list entry, or to null. */
  readDetail(documentId: string): Promise<DocumentDetail | null>;
  /** Fetches and stores a detail. On `not_found` it purges the document, then rejects. */
  fetchDetail(documentId: string): Promise<DocumentDetail>;
  /** Stores the response of an edit, unless the document has left the list meanwhile. */
  storeDetail(document: DocumentDetail): Promise<void>;
  /** Purges documents that the server has deleted. */
  removeDocuments(documentIds: string[]): Promise<void>;
  /** Downloads the details and images of the documents, ahead of others. Never rejects. */
  prefetchDocuments(documentIds: string[]): Promise<void>;
  /** Resolves to a local URI, after a download if needed. Rejects with `ApiError` when offline. */
  getFileUri(file: DocumentFile, signal?: AbortSignal): Promise<string>;
  /** Downloads `urlPath` as `fileName`, replacing the previous export. Resolves to a local URI. */
  downloadExport(urlPath: string, fileName: string): Promise<string>;
  close(): void;
}
