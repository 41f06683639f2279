import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestServices, type TestServices} from '../../../dev/testing/createTestServices';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  advanceTime,
  createFile,
  enqueueScan,
  getSentKeys,
  setUpQueueTests,
} from '../../../dev/testing/uploadFixtures';

setUpQueueTests();

const ANIMATION_TIME_MS = 500;

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', {name}).at(-1)!);
  // A sheet's action starts after its closing animation and may open another sheet.
  await act(() => advanceTime(ANIMATION_TIME_MS));
  await act(() => advanceTime(ANIMATION_TIME_MS));
}

async function openUploads(services: TestServices) {
  await advanceTime();
  await renderApp(services);
  await pressButton(/^Open uploads/);
}

async function createOfflineServices() {
  const services = await createTestServices();
  services.network.setOnline(false);
  return services;
}

describe('Uploads', () => {
  it('explains an empty queue', async () => {
    await openUploads(await createTestServices());

    expect(screen.getByText('Nothing waiting to send')).toBeVisible();
  });

  it('counts the waiting items on the home badge', async () => {
    const services = await createOfflineServices();
    await enqueueScan(services);
    await enqueueScan(services);

    await renderApp(services);

    expect(screen.getByRole('button', {name: 'Open uploads, 2 waiting'})).toBeVisible();
  });

  it('shows the page count and the progress of an upload', async () => {
    const services = await createTestServices();
    services.server.stallUploads();
    await enqueueScan(services, {pages: [createFile(services), createFile(services)]});
    await openUploads(services);

    act(() => services.server.getStalledRequests()[0]?.reportProgress(0.64));

    expect(screen.getByText('2 pages · Uploading')).toBeVisible();
    expect(screen.getByText('64%')).toBeVisible();
  });

  it('counts down to the next attempt', async () => {
    const services = await createTestServices();
    services.server.failRequests('POST /uploads', {status: 500});
    await enqueueScan(services);
    await openUploads(services);

    await act(() => advanceTime(3500));

    expect(screen.getByText(/Trying again in 0:0[56]/)).toBeVisible();
  });

  it('sends a failed item on Retry and shows its result', async () => {
    const services = await createTestServices();
    services.server.failRequests('POST /uploads', {status: 500}, 4);
    await enqueueScan(services);
    await advanceTime(400_000);
    await openUploads(services);

    await pressButton('Retry');
    await act(() => advanceTime(5000));

    expect(screen.getByText('Ready')).toBeVisible();
  });

  it('shows the page count of a failed item', async () => {
    const services = await createTestServices();
    services.server.failRequests('POST /uploads', {status: 422});
    await enqueueScan(services);
    await advanceTime(1000);

    await openUploads(services);

    expect(screen.getByText('1 page · Failed')).toBeVisible();
  });

  it('deletes an unsent item only after a confirmation', async () => {
    const services = await createTestServices();
    services.server.failRequests('POST /uploads', {status: 422});
    await enqueueScan(services);
    await openUploads(services);

    await pressButton('Delete');
    expect(services.uploadQueue.getState()).toHaveLength(1);

    await pressButton('Delete');
    expect(services.uploadQueue.getState()).toEqual([]);
  });

  it('moves the scan of a removed workspace to another one', async () => {
    const services = await createOfflineServices();
    const otherWorkspace = services.server.addWorkspace({name: 'Other Studio'});
    const {localId} = await enqueueScan(services);
    services.server.revokeMembership(services.workspace.id);
    services.network.setOnline(true);
    await openUploads(services);

    await pressButton('Move to another workspace');
    await pressButton('Move and send');

    expect(services.uploadQueue.getItem(localId)).toMatchObject({
      workspaceId: otherWorkspace.id,
      documentId: expect.any(String),
    });
  });

  it('renders only a window of 500 items', async () => {
    const services = await createOfflineServices();
    for (let index = 0; index < 500; index += 1) {
      await enqueueScan(services);
    }

    await openUploads(services);

    expect(screen.getByText('500 left')).toBeVisible();
    expect(screen.getAllByTestId('upload-row').length).toBeLessThan(40);
  });
});

describe('Import', () => {
  it('names a rejected file with its reason', async () => {
    const services = await renderApp(await createOfflineServices());
    services.device.filePicker.setNextSelection([
      createFile(services),
      createFile(services, {name: 'notes.txt', format: 'text'}),
    ]);

    await pressButton('Import files');
    await pressButton(/^Files/);

    expect(screen.getByText('notes.txt')).toBeOnTheScreen();
    expect(screen.getByText(/^Unsupported file/)).toBeOnTheScreen();
    expect(services.uploadQueue.getState()).toHaveLength(1);
  });
});

describe('a share', () => {
  async function renderWithShare() {
    const services = await createTestServices();
    const otherWorkspace = services.server.addWorkspace({name: 'Other Studio'});
    await services.session.refreshWorkspaces();
    services.device.shareIntake.receiveFiles([createFile(services)]);
    await advanceTime();
    return {...(await renderApp(services)), otherWorkspace};
  }

  it('goes to the chosen workspace', async () => {
    const {uploadQueue, otherWorkspace} = await renderWithShare();

    fireEvent.press(screen.getByRole('radio', {name: /Other Studio/}));
    await pressButton('Add 1 file');

    expect(uploadQueue.getState()).toMatchObject([
      {source: 'share', workspaceId: otherWorkspace.id},
    ]);
  });

  it('waits until another sheet has closed', async () => {
    const services = await renderApp(await createTestServices());
    await pressButton('Import files');
    services.device.shareIntake.receiveFiles([createFile(services)]);
    await act(() => advanceTime(ANIMATION_TIME_MS));
    expect(screen.queryByText('Add to Slipstack')).toBeNull();

    await pressButton('Close sheet');

    expect(screen.getByText('Add to Slipstack')).toBeOnTheScreen();
  });

  it('stays in the inbox, unsent, after a tap outside the sheet', async () => {
    const services = await renderWithShare();

    await pressButton('Close sheet');

    expect(await services.device.shareIntake.getSharedFiles()).toHaveLength(1);
    expect(getSentKeys(services)).toEqual([]);
  });
});

it('says at sign-out how many uploads are waiting', async () => {
  const services = await createOfflineServices();
  await enqueueScan(services);
  await renderApp(services);

  fireEvent.press(screen.getByLabelText('Settings'));
  await pressButton(/Sign out/);

  expect(screen.getByText('1 upload is waiting to be sent.')).toBeOnTheScreen();
});
