import {applyDocumentEdit} from '../../server/src/domain/documentEdit';
import type {BulkAction} from '../../src/services/api/documentsApi';
import {listDocumentValues} from '../../src/services/cache/documentValues';
import {getBulkChanges} from '../../src/services/edits/queueBulkEdit';
import type {Schemas} from '../../src/types/api';
import {defineRoute, type RouteContext} from './defineRoute';
import {listDocuments} from './documentRoutes';
import {type FakeDocument, updateDocument} from './documents';

function applyAction(context: RouteContext, document: FakeDocument, action: BulkAction): void {
  const {id: documentId, workspaceId} = document;
  if (action.type === 'delete') {
    context.state.documents = context.state.documents.filter(other => other !== document);
    context.publishEvent({type: 'document.removed', workspaceId, documentId});
    return;
  }
  const changes = getBulkChanges(document, action);
  updateDocument(
    document,
    applyDocumentEdit(document, {changes, editedAt: new Date().toISOString()}),
  );
  context.publishEvent({type: 'document.changed', workspaceId, documentId});
}

export const documentListRoutes = [
  defineRoute('get', '/documents/values', request => {
    const documents = listDocuments(request, request.query.workspaceId);
    const addresses = documents.map(({mailboxId, mailboxAddress}) => [mailboxId, mailboxAddress]);
    return listDocumentValues(documents, Object.fromEntries(addresses));
  }),
  defineRoute('post', '/documents/bulk', request => {
    const {workspaceId, documentIds, action} = request.body;
    const documents = listDocuments(request, workspaceId);
    const result: Schemas['BulkDocumentResult'] = {succeededIds: [], failures: []};
    for (const documentId of documentIds) {
      const document = documents.find(({id}) => id === documentId);
      if (document?.permissions[action.type === 'delete' ? 'canDelete' : 'canEdit']) {
        applyAction(request, document, action);
        result.succeededIds.push(documentId);
      } else {
        result.failures.push({documentId, code: document ? 'forbidden' : 'not_found'});
      }
    }
    return result;
  }),
];
