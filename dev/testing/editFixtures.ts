import {applyDocumentEdit} from '../../server/src/domain/documentEdit';
import type {DocumentChanges} from '../../server/src/domain/fieldValues';
import {EMPTY_EDIT} from '../../src/services/edits/editPayload';
import {type FakeDocument, updateDocument} from '../fakeServer/documents';
import type {TestServices} from './createTestServices';

export function saveChanges(
  {edits}: TestServices,
  document: FakeDocument,
  changes: DocumentChanges,
): Promise<void> {
  return edits.saveEdit(document, {...EMPTY_EDIT, changes});
}

/** Edits `document` on the server, as another device would at this moment. */
export function editElsewhere(
  {server}: TestServices,
  document: FakeDocument,
  changes: DocumentChanges,
): void {
  const editedAt = new Date().toISOString();
  updateDocument(document, applyDocumentEdit(document, {changes, editedAt}));
  const {id: documentId, workspaceId} = document;
  server.publishEvent({type: 'document.changed', workspaceId, documentId});
}
