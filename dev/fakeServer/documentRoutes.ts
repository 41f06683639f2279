import {getCalendarDate} from '../../server/src/domain/calendarDate';
import {applyDocumentEdit, getServerEditTime} from '../../server/src/domain/documentEdit';
import {
  countDocuments,
  type DocumentSort,
  queryDocuments,
} from '../../server/src/domain/documentQuery';
import {validateChanges} from '../../server/src/domain/validation';
import {defineRoute, FakeProblem, type RouteContext} from './defineRoute';
import {type FakeDocument, listVisibleDocuments, updateDocument} from './documents';

const DEFAULT_PAGE_SIZE = 50;

export function listDocuments(context: RouteContext, workspaceId: string): FakeDocument[] {
  return listVisibleDocuments(
    context.state,
    context.requireWorkspace(workspaceId),
    context.requireUser().id,
  );
}

function searchDocuments(
  context: RouteContext,
  query: {workspaceId: string; q?: string; filters?: string; sort?: DocumentSort},
): FakeDocument[] {
  const filters = JSON.parse(query.filters ?? '{}');
  return queryDocuments(listDocuments(context, query.workspaceId), {...query, filters});
}

export function requireDocument(context: RouteContext, documentId: string): FakeDocument {
  context.requireUser();
  const document = context.state.documents.find(({id}) => id === documentId);
  if (!document || !listDocuments(context, document.workspaceId).includes(document)) {
    throw new FakeProblem('not_found');
  }
  return document;
}

export const documentRoutes = [
  defineRoute('get', '/documents', request => {
    const documents = searchDocuments(request, request.query);
    const startIndex = Number(request.query.cursor ?? 0);
    const endIndex = startIndex + (request.query.limit ?? DEFAULT_PAGE_SIZE);
    return {
      items: documents.slice(startIndex, endIndex),
      nextCursor: endIndex < documents.length ? String(endIndex) : null,
    };
  }),
  defineRoute('get', '/documents/counts', request =>
    countDocuments(searchDocuments(request, request.query)),
  ),
  // The cursor holds the access version, and `updatedAt` for each document that the client knows.
  defineRoute('get', '/documents/sync', request => {
    const {workspaceId, cursor, maxCount = Infinity, limit = DEFAULT_PAGE_SIZE} = request.query;
    const {accessVersion} = request.requireWorkspace(workspaceId);
    const documents = listDocuments(request, workspaceId);
    const position = cursor ? JSON.parse(atob(cursor)) : {};
    const isReset = position.accessVersion !== accessVersion;
    const skippedDocuments = documents.slice(0, Math.max(documents.length - maxCount, 0));
    const versionsById = new Map<string, string>(
      isReset ? skippedDocuments.map(({id, updatedAt}) => [id, updatedAt]) : position.versions,
    );
    const {servedDocumentIds} = request.state;
    const servedIds = isReset ? [] : servedDocumentIds.slice(position.servedCount);
    const removedIds = [...new Set([...versionsById.keys(), ...servedIds])].filter(
      id => !documents.some(document => document.id === id),
    );
    const changedDocuments = documents.filter(
      ({id, updatedAt}) => versionsById.get(id) !== updatedAt,
    );
    const items = changedDocuments.slice(0, limit);
    removedIds.forEach(id => versionsById.delete(id));
    items.forEach(({id, updatedAt}) => versionsById.set(id, updatedAt));
    return {
      isReset,
      isTruncated: isReset && skippedDocuments.length > 0,
      removedIds,
      items,
      cursor: btoa(
        JSON.stringify({
          accessVersion,
          servedCount: servedDocumentIds.length,
          versions: [...versionsById],
        }),
      ),
      hasMore: changedDocuments.length > limit,
    };
  }),
  defineRoute('get', '/documents/{id}', request => {
    const document = requireDocument(request, request.path.id);
    request.state.servedDocumentIds.push(document.id);
    return document;
  }),
  defineRoute('patch', '/documents/{id}', request => {
    const {body, path, publishEvent} = request;
    const document = requireDocument(request, path.id);
    const now = new Date();
    const errors = validateChanges(
      document,
      body.changes,
      getCalendarDate(now, body.utcOffsetMinutes ?? 0),
    );
    if (errors.length > 0) {
      throw new FakeProblem('validation_failed', {errors});
    }
    updateDocument(
      document,
      applyDocumentEdit(document, {...body, editedAt: getServerEditTime(now, body)}),
    );
    publishEvent({
      type: 'document.changed',
      workspaceId: document.workspaceId,
      documentId: path.id,
    });
    return document;
  }),
  defineRoute('delete', '/documents/{id}', request => {
    const {state, path, publishEvent} = request;
    const {workspaceId} = requireDocument(request, path.id);
    state.documents = state.documents.filter(({id}) => id !== path.id);
    publishEvent({type: 'document.removed', workspaceId, documentId: path.id});
  }),
];
