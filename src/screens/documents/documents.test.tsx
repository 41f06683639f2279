import {FlashList} from '@shopify/flash-list';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {createExtraction} from '../../../dev/fakeServer/documents';
import {changeAccess, createCacheServices} from '../../../dev/testing/cacheFixtures';
import type {TestServices} from '../../../dev/testing/createTestServices';
import {renderApp} from '../../../dev/testing/renderApp';
import {advanceTime, setUpQueueTests} from '../../../dev/testing/uploadFixtures';

setUpQueueTests();

const ANIMATION_TIME_MS = 500;

async function waitForAnimations() {
  await act(() => advanceTime(ANIMATION_TIME_MS));
  await act(() => advanceTime(ANIMATION_TIME_MS));
}

async function pressElement(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1)!);
  await waitForAnimations();
}

async function searchDocuments(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search documents'), text);
  await waitForAnimations();
}

function getRowLabels(): string[] {
  return screen.queryAllByTestId('document-row').map(row => row.props.accessibilityLabel);
}

function getVendors() {
  return getRowLabels().map(label => label.split(',')[0]);
}

async function createWorkspaceWithDocuments() {
  const services = await createCacheServices();
  const {server} = services;
  server.addDocument(
    {tags: ['travel'], uploaderId: 'colleague'},
    createExtraction({vendorName: 'Westline Rail', invoiceDate: '2026-01-07'}),
  );
  server.addDocument(
    {},
    createExtraction({vendorName: 'Café Lumière', invoiceDate: '2025-12-20', grossTotal: '12.50'}),
  );
  return services;
}

async function openDocuments(prepare?: (services: TestServices) => void) {
  const services = await createWorkspaceWithDocuments();
  prepare?.(services);
  await renderApp(services);
  await waitForAnimations();
  return services;
}

async function goOffline({network}: TestServices) {
  await act(async () => network.setOnline(false));
}

async function selectAll() {
  await pressElement('Select');
  await pressElement('Select all');
}

describe('the list', () => {
  it('groups the documents by month, newest first', async () => {
    await openDocuments();

    expect(getVendors()).toEqual(['Westline Rail', 'Café Lumière']);
    expect(screen.getByRole('heading', {name: 'December 2025'})).toBeVisible();
  });

  it('searches offline, ignoring case and accents', async () => {
    await goOffline(await openDocuments());

    await searchDocuments('CAFE lumiere');

    expect(getVendors()).toEqual(['Café Lumière']);
  });

  it('offers to clear a search without results', async () => {
    await openDocuments();
    await searchDocuments('zeppelin');

    await pressElement('Clear search');

    expect(getVendors()).toHaveLength(2);
  });

  it('applies a quick filter', async () => {
    await openDocuments();

    await pressElement('Needs review', 'checkbox');

    expect(getVendors()).toEqual(['Café Lumière']);
  });

  it('shows the page of the server while the first sync is running', async () => {
    await openDocuments(({server}) => server.stallRequests('GET /documents/sync'));

    expect(getVendors()).toEqual(['Westline Rail', 'Café Lumière']);
  });

  it('loads after Retry when the first request failed', async () => {
    const {server} = await openDocuments(services =>
      services.server.failRequests('GET /documents', 'service_unavailable'),
    );
    server.resumeRequests();

    await pressElement('Retry');

    expect(getVendors()).toHaveLength(2);
  });

  it('repeats a failed sync by itself', async () => {
    const {server, workspace} = await openDocuments();
    server.addDocument();
    server.failRequests('GET /documents/sync', 'service_unavailable', 1);
    server.publishEvent({type: 'document.changed', workspaceId: workspace.id});
    await waitForAnimations();
    expect(screen.getByText('This list may be out of date')).toBeVisible();

    await act(() => advanceTime(30_000));

    expect(getVendors()).toHaveLength(3);
  });

  it('loads the next page of the server at the end of the list', async () => {
    const {server} = await openDocuments(services => {
      Array.from({length: 60}, () => services.server.addDocument());
      services.server.stallRequests('GET /documents/sync');
    });

    await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());
    await waitForAnimations();

    expect(server.getRequests('GET /documents').at(-1)?.query).toMatchObject({cursor: '50'});
  });

  it('drops the rows that a narrowed scope hides', async () => {
    const services = await openDocuments();

    changeAccess(services, {visibility: 'own'});
    services.server.publishEvent({type: 'access.changed', workspaceId: services.workspace.id});
    await waitForAnimations();

    expect(getVendors()).toEqual(['Café Lumière']);
  });

  it('has no Scan button for an accountant', async () => {
    const services = await createWorkspaceWithDocuments();
    changeAccess(services, {
      permissions: {...services.workspace.permissions, scanDocuments: false},
    });

    await renderApp(services);
    await waitForAnimations();

    expect(screen.queryByRole('button', {name: 'Scan'})).toBeNull();
  });
});

describe('a selection', () => {
  it('is tagged', async () => {
    const {server} = await openDocuments();
    await selectAll();
    await pressElement('Tag');

    fireEvent.changeText(screen.getByLabelText('New tag'), ' Client A ');
    await pressElement('Save tags');

    expect(server.state.documents.map(({tags}) => tags)).toEqual([
      ['travel', 'client a'],
      ['client a'],
    ]);
  });

  it('is marked paid offline and shows the pending change', async () => {
    await goOffline(await openDocuments());
    await selectAll();
    await pressElement('Mark paid');

    await pressElement('Mark paid');

    expect(
      getRowLabels().filter(label => label.endsWith('Paid, Changes waiting to send')),
    ).toHaveLength(2);
  });

  it('queues no edit offline for a document that already has the tag', async () => {
    const services = await openDocuments();
    await goOffline(services);
    await selectAll();
    await pressElement('Tag');

    fireEvent.changeText(screen.getByLabelText('New tag'), 'travel');
    await pressElement('Save tags');

    expect(services.edits.editOutbox.getState()).toMatchObject([
      {payload: {documentId: services.server.state.documents[1]!.id}},
    ]);
  });

  it('is deleted, except what the user may not delete', async () => {
    await openDocuments(({server}) => {
      server.state.documents[0]!.permissions.canDelete = false;
    });
    await selectAll();
    await pressElement('Delete');

    await pressElement('Delete');

    expect(getVendors()).toEqual(['Westline Rail']);
  });

  it('leaves out the documents that a search hides', async () => {
    await openDocuments();
    await selectAll();

    await searchDocuments('rail');

    expect(screen.getByText('1 selected')).toBeVisible();
  });

  it('warns before the removal of the tag that makes a document visible', async () => {
    await openDocuments(services =>
      changeAccess(services, {visibility: 'tags', visibleTags: ['travel']}),
    );
    await searchDocuments('rail');
    await selectAll();
    await pressElement('Tag');

    await pressElement('travel', 'checkbox');

    expect(screen.getByRole('button', {name: 'Save and lose access'})).toBeVisible();
  });
});

describe('an export', () => {
  it('opens the share sheet with the file', async () => {
    const {device} = await openDocuments();
    await pressElement('Export');

    await pressElement(/CSV file/);

    expect(device.shareSheet.sharedFiles).toMatchObject([
      {mimeType: 'text/csv', name: expect.stringMatching(/\.csv$/)},
    ]);
  });

  it('says that it includes a duplicate', async () => {
    await openDocuments(({server}) => server.addDocument({status: 'duplicate'}));

    await pressElement('Export');

    expect(screen.getByText(/includes duplicates/)).toBeOnTheScreen();
  });

  it('shows a failure and shares nothing', async () => {
    const {device} = await openDocuments();
    device.fileStorage.setDownloadHandler(async () => ({status: 503}));
    await pressElement('Export');

    await pressElement(/CSV file/);

    expect(screen.getByText(/The server has a problem/)).toBeVisible();
    expect(device.shareSheet.sharedFiles).toEqual([]);
  });
});
