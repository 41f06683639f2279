import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {AppState} from 'react-native';
import {createMemoryDevice} from '../../../dev/standIns/memoryDevice';
import {renderApp} from '../../../dev/testing/renderApp';
import {createScanServices, createShot, readQueuedImages} from '../../../dev/testing/scanFixtures';
import {navigationRef} from '../../navigation/navigationRef';
import type {Camera, CameraPermission, CameraViewProps} from '../../platform/Camera';

/** The camera yields one photo for each of `labels`, then fails. */
async function openCapture(labels: string[], initialPermission: CameraPermission = 'granted') {
  const device = createMemoryDevice();
  const capturePhoto = async () => {
    const label = labels.shift();
    return label ? createShot(device, label).photo : Promise.reject(new Error('No photo'));
  };
  let permission = initialPermission;
  const viewfinder: {props?: CameraViewProps} = {};
  const camera: Camera = {
    requestPermission: async () => permission,
    getPermission: async () => permission,
    openSystemSettings: async () => {
      permission = 'granted';
    },
    CameraView(props) {
      viewfinder.props = props;
      useImperativeHandle(props.ref, () => ({capturePhoto, getPreviewFrame: async () => null}));
      return null;
    },
  };
  const app = await createScanServices({camera}, device);
  await renderApp(app);
  await act(async () => navigationRef.navigate('Capture'));
  return {...app, viewfinder};
}

async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, {name, disabled: false});
  await act(async () => {
    fireEvent.press(control);
  });
}

const pressAndroidBack = () => act(async () => navigationRef.goBack());
const waitUntilClosed = () =>
  waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Documents'));

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it('queues a single scan with the rotation chosen in the review', async () => {
  const app = await openCapture(['a']);

  await pressControl('Take photo');
  await pressControl('Rotate');
  await pressControl('Done');
  await waitUntilClosed();

  expect(readQueuedImages(app)).toEqual([['a|64x48']]);
});

it('queues the pages that remain after moving one and deleting another', async () => {
  const app = await openCapture(['a', 'b', 'c']);
  await pressControl('Multi-page', 'radio');
  for (let count = 0; count < 3; count++) {
    await pressControl('Add page');
  }

  await pressControl(/3 pages scanned/);
  await pressControl('Move left');
  await pressControl('Page 1', 'tab');
  await pressControl('Delete');
  await pressControl('Delete page');
  await pressControl('Done');
  await waitUntilClosed();

  expect(readQueuedImages(app)).toEqual([['c|48x64', 'b|48x64']]);
});

it('replaces a dark photo with its retake', async () => {
  const app = await openCapture(['dark', 'b']);
  await pressControl('Take photo');

  await pressControl('Retake it');
  await pressControl('Take photo');
  await pressControl('Done');
  await waitUntilClosed();

  expect(readQueuedImages(app)).toEqual([['b|48x64']]);
});

it('warns about the last shot of a batch when Done is pressed before it has been checked', async () => {
  const app = await openCapture(['dark']);
  const resumeDecoding = app.photoProcessor.pauseDecoding();
  await pressControl('Batch', 'radio');
  await pressControl('Take photo');

  await pressControl('Done');
  resumeDecoding();

  expect(await screen.findByRole('button', {name: 'Retake'})).toBeOnTheScreen();
  expect(screen.getByText('Receipt 1 looks too dark')).toBeOnTheScreen();
});

it('offers a scan that was left with Android’s back button for resuming', async () => {
  await openCapture(['a']);
  await pressControl('Take photo');

  await pressAndroidBack();
  await pressControl('Keep for later');
  await waitUntilClosed();
  await pressControl('Resume scan');

  expect(await screen.findByText(/This scan wasn’t finished/)).toBeOnTheScreen();
});

it('deletes a discarded scan', async () => {
  const app = await openCapture(['a']);
  await pressControl('Take photo');

  await pressControl('Close');
  await pressControl('Discard scan');
  await waitUntilClosed();

  expect(app.device.fileStorage.files.size).toBe(0);
});

it('closes without a question when nothing has been scanned', async () => {
  await openCapture([]);

  await pressAndroidBack();

  await waitUntilClosed();
});

it('says that the disk is full and counts no shot', async () => {
  const app = await openCapture(['a']);
  app.device.fileStorage.setFull(true);
  await pressControl('Batch', 'radio');

  await pressControl('Take photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/storage|space/i);
  expect(screen.queryByRole('button', {name: 'Done'})).toBeNull();
});

it('says when the camera takes no photo', async () => {
  await openCapture([]);

  await pressControl('Take photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t take the photo/);
});

it('switches the torch on', async () => {
  const {viewfinder} = await openCapture([]);

  await pressControl('Turn torch on');

  expect(viewfinder.props?.isTorchOn).toBe(true);
});

describe('going to the background', () => {
  const enterBackground = () =>
    act(async () =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener('background')),
    );

  beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

  it('shows the torch as off', async () => {
    const {viewfinder} = await openCapture([]);
    await pressControl('Turn torch on');

    await enterBackground();

    expect(viewfinder.props?.isTorchOn).toBe(false);
  });

  it('ends the review of a batch shot', async () => {
    await openCapture(['a']);
    await pressControl('Batch', 'radio');
    await pressControl('Take photo');
    await pressControl(/Review$/);

    await enterBackground();

    expect(screen.getByRole('button', {name: '1 receipt scanned. Review'})).toBeDisabled();
  });
});

it('restarts the camera after a failure', async () => {
  const {viewfinder} = await openCapture([]);
  act(() => viewfinder.props?.onError(new Error('In use')));

  await pressControl('Try again');

  expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});

it('starts the camera after permission is granted in the system settings', async () => {
  const {foreground} = await openCapture([], 'denied');

  await pressControl('Open settings');
  await act(async () => foreground.emit());

  expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});

it('mentions an unfinished scan before signing out', async () => {
  await openCapture(['a']);
  await pressControl('Take photo');
  await pressControl('Close');
  await pressControl('Keep for later');
  await waitUntilClosed();

  await act(async () => navigationRef.navigate('Tabs', {screen: 'Settings'}));
  await pressControl('Sign out');

  expect(await screen.findByText('1 scan is unfinished.')).toBeOnTheScreen();
});
