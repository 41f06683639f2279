import {createTestServices} from '../testing/createTestServices';
import {createExtraction} from './documents';

async function uploadPdf({api, workspace}, idempotencyKey) {
  const body = new FormData();
  body.append('source', 'import');
  body.append('files', new File(['%PDF-1.7\n'], 'invoice.pdf'));
  const headers = {'Idempotency-Key': idempotencyKey};
  const {documentId} = await api.request('post', '/uploads', {
    query: {workspaceId: workspace.id},
    headers,
    body,
  });
  return api.request('get', '/documents/{id}', {path: {id: documentId}});
}

it('returns the same document for a replayed upload', async () => {
  const services = await createTestServices();
  const {id} = await uploadPdf(services, 'key');

  expect(await uploadPdf(services, 'key')).toMatchObject({id, status: 'ready'});
});

it('marks a second upload of the same content as a duplicate', async () => {
  const services = await createTestServices();
  const {id} = await uploadPdf(services, 'first');

  expect(await uploadPdf(services, 'second')).toMatchObject({
    status: 'duplicate',
    duplicateOfId: id,
  });
});

it('clears the flags of inconsistent totals when an edit corrects them', async () => {
  const {api, server} = await createTestServices();
  const {id, status} = server.addDocument({}, createExtraction({grossTotal: '12.50'}));
  expect(status).toBe('needs_review');

  const document = await api.request('patch', '/documents/{id}', {
    path: {id},
    body: {changes: {grossTotal: '12.00'}},
  });

  expect(document).toMatchObject({status: 'ready', flaggedFields: []});
});

it('reports a document that became hidden as removed in the next sync', async () => {
  const {api, server, workspace} = await createTestServices();
  const {id} = server.addDocument({uploaderId: null});
  const {cursor} = await api.request('get', '/documents/sync', {
    query: {workspaceId: workspace.id},
  });
  workspace.visibility = 'own';

  const changes = await api.request('get', '/documents/sync', {
    query: {workspaceId: workspace.id, cursor},
  });

  expect(changes).toMatchObject({removedIds: [id], items: []});
});
