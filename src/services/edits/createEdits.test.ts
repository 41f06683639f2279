import {createExtraction} from '../../../dev/fakeServer/documents';
import {createTestServices, type TestServices} from '../../../dev/testing/createTestServices';
import {editElsewhere, saveChanges} from '../../../dev/testing/editFixtures';
import {advanceTime, createFile, setUpQueueTests} from '../../../dev/testing/uploadFixtures';
import {getConflicts} from './sentValues';

setUpQueueTests();

async function createOfflineDocument(outcome = createExtraction()) {
  const services = await createTestServices();
  const document = services.server.addDocument({}, outcome);
  services.network.setOnline(false);
  return {services, document};
}

async function restoreConnection({network}: TestServices) {
  network.setOnline(true);
  await advanceTime();
}

describe('an edit made offline', () => {
  it('shows in the list with the status that it leads to', async () => {
    const {services, document} = await createOfflineDocument(
      createExtraction({grossTotal: '12.50'}),
    );

    await saveChanges(services, document, {grossTotal: '12.00'});

    expect(services.documentCache.pendingChanges.getState().get(document.id)).toEqual({
      grossTotal: '12.00',
      status: 'ready',
      flaggedFields: [],
    });
  });

  it('survives deleting the local cache', async () => {
    const {services, document} = await createOfflineDocument();
    await saveChanges(services, document, {notes: 'Lunch'});

    await services.documentCache.clearCache();
    await services.restartApp();
    await restoreConnection(services);

    expect(document.notes).toBe('Lunch');
  });

  it('survives a 401 and is sent after the next sign-in', async () => {
    const {services, document} = await createOfflineDocument();
    await saveChanges(services, document, {notes: 'Lunch'});
    services.server.revokeTokens();
    await restoreConnection(services);
    expect(services.session.getState().status).toBe('signedOut');

    await services.signIn();
    await advanceTime();

    expect(document.notes).toBe('Lunch');
  });

  it('is sent by the background task, whatever its backoff', async () => {
    const {services, document} = await createOfflineDocument();
    await saveChanges(services, document, {notes: 'Lunch'});
    services.server.failRequests('PATCH', 'service_unavailable', 1);
    await restoreConnection(services);

    await services.runBackgroundTask(new AbortController().signal);

    expect(document.notes).toBe('Lunch');
  });

  it('loses only the field that was edited later elsewhere, and reports its own value', async () => {
    const {services, document} = await createOfflineDocument();
    await saveChanges(services, document, {vendorName: 'Mine', notes: 'Lunch'});
    await advanceTime(1000);
    editElsewhere(services, document, {vendorName: 'Theirs'});

    await restoreConnection(services);
    const {edits} = await services.restartApp();
    await advanceTime();

    expect(document).toMatchObject({vendorName: 'Theirs', notes: 'Lunch'});
    expect(getConflicts(document, edits.sentValues.getState())).toEqual({vendorName: 'Mine'});
  });

  it('is not superseded by an earlier edit of the same device whose request was slow', async () => {
    const {services, document} = await createOfflineDocument();
    await saveChanges(services, document, {notes: 'First'});
    await advanceTime(1000);
    await saveChanges(services, document, {notes: 'Second'});
    services.server.stallRequests('PATCH');
    await restoreConnection(services);

    await advanceTime(5000);
    services.server.resumeRequests();
    await advanceTime();

    expect(document.notes).toBe('Second');
  });

  it('stays on the device when its document was deleted meanwhile', async () => {
    const {services, document} = await createOfflineDocument();
    await saveChanges(services, document, {notes: 'Lunch'});
    services.server.state.documents = [];

    await restoreConnection(services);

    expect(services.edits.editOutbox.getState()).toMatchObject([
      {payload: {changes: {notes: 'Lunch'}}, rejection: {code: 'not_found'}},
    ]);
  });
});

describe('an attachment', () => {
  it('is added once although the first response is lost', async () => {
    const {services, document} = await createOfflineDocument();
    await services.edits.addAttachment(
      document,
      createFile(services, {name: 'note.txt', format: 'text'}),
    );
    services.server.failRequests('POST /documents', 'lost_response', 1);

    await restoreConnection(services);
    await advanceTime(10_000);

    expect(services.server.getRequests('POST /documents')).toHaveLength(2);
    expect(document.attachments).toMatchObject([{fileName: 'note.txt'}]);
  });

  it('counts as removed when the server no longer has it', async () => {
    const {services, document} = await createOfflineDocument();
    await services.edits.removeAttachment(document, 'missing');

    await restoreConnection(services);

    expect(services.edits.attachmentOutbox.getState()).toEqual([]);
  });
});
