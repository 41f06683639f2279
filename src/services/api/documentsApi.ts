import type {DocumentQuery} from '../../../server/src/domain/documentQuery';
import type {Schemas} from '../../types/api';
import type {DocumentDetail, DocumentValues} from '../../types/documents';
import {ApiError} from './ApiError';
import type {ApiClient} from './createApiClient';

/** The access of another person, for an administrator's preview. */
export interface PreviewScope {
  userId: string | null;
  visibility: Schemas['Visibility'];
  visibleMailboxIds: string[];
  visibleTags: string[];
}

export interface ServerDocumentQuery extends DocumentQuery {
  previewScope?: PreviewScope;
}

export type BulkAction = Schemas['BulkDocumentRequest']['action'];
export type ExportFormat = Schemas['ExportFormat'];

export interface SyncRequest {
  cursor?: string;
  limit: number;
  /** Limits a reset to this many of the most recently changed documents. */
  maxCount?: number;
}

export interface DocumentsApi {
  listDocuments(query: ServerDocumentQuery, cursor?: string): Promise<Schemas['DocumentList']>;
  countDocuments(query: ServerDocumentQuery): Promise<Schemas['DocumentCounts']>;
  listValues(): Promise<DocumentValues>;
  syncDocuments(request: SyncRequest): Promise<Schemas['DocumentSync']>;
  getDocument(documentId: string): Promise<DocumentDetail>;
  applyBulkAction(
    documentIds: string[],
    action: BulkAction,
  ): Promise<Schemas['BulkDocumentResult']>;
}

export interface WorkspaceScope {
  accountKey: string;
  workspaceId: string;
}

/** Prefixes the key of every query whose result derives from a workspace's documents. */
export function getDocumentsQueryKey(workspaceId: string): string[] {
  return ['documents', workspaceId];
}

function serializeSearch({q, filters, previewScope}: ServerDocumentQuery): {
  q?: string;
  filters?: string;
  previewScope?: string;
} {
  return {
    q: q || undefined,
    filters: filters && JSON.stringify(filters),
    previewScope: previewScope && JSON.stringify(previewScope),
  };
}

/** `ids` replaces the search and filters of a query, and `excludedIds` narrows its results. */
export type ExportSelection = {ids: string[]} | {excludedIds: string[]};

export function getExportUrlPath(
  workspaceId: string,
  format: ExportFormat,
  query: DocumentQuery,
  selection: ExportSelection = {excludedIds: []},
): string {
  const criteria =
    'ids' in selection
      ? {ids: selection.ids.join(',')}
      : {...serializeSearch(query), excludedIds: selection.excludedIds.join(',') || undefined};
  const parameters = Object.entries({workspaceId, format, sort: query.sort, ...criteria}).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return `/documents/export?${new URLSearchParams(parameters)}`;
}

/** Binds the document calls to one account and workspace. They reject under any other account. */
export function createDocumentsApi(
  api: ApiClient,
  {accountKey, workspaceId}: WorkspaceScope,
): DocumentsApi {
  return {
    listDocuments: (query, cursor) =>
      api.request('get', '/documents', {
        accountKey,
        query: {workspaceId, ...serializeSearch(query), sort: query.sort, cursor},
      }),
    countDocuments: query =>
      api.request('get', '/documents/counts', {
        accountKey,
        query: {workspaceId, ...serializeSearch(query)},
      }),
    listValues: () => api.request('get', '/documents/values', {accountKey, query: {workspaceId}}),
    async syncDocuments(request) {
      const query = {workspaceId, ...request};
      const page = await api.request('get', '/documents/sync', {accountKey, query});
      if (!Array.isArray(page.items) || typeof page.cursor !== 'string') {
        throw new ApiError('unexpected_response');
      }
      return page;
    },
    getDocument: id => api.request('get', '/documents/{id}', {accountKey, path: {id}}),
    applyBulkAction: (documentIds, action) =>
      api.request('post', '/documents/bulk', {
        accountKey,
        body: {workspaceId, documentIds, action},
      }),
  };
}
