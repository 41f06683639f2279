import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import type {CameraHandle} from '../Camera';
import {createCamera} from './camera';

jest.mock('./specs/NativePreviewFrame', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-camera-kit', () => ({
  CameraType: {},
  Camera({ref, ...props}) {
    const {View} = require('react-native');
    ref.current = {capture: async () => ({uri: 'file:///photo.jpg', name: 'photo.jpg', size: 3})};
    return <View testID="camera" {...props} />;
  },
}));

function renderAndroidCamera() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const {CameraView} = createCamera();
  const ref = createRef<CameraHandle>();
  render(<CameraView ref={ref} isTorchOn onError={jest.fn()} />);
  return ref;
}

const getCameraProps = () => screen.getByTestId('camera').props;
const bindCamera = () => act(() => getCameraProps().onZoom());

it('refuses a photo before the camera is bound', async () => {
  const ref = renderAndroidCamera();

  await expect(ref.current!.capturePhoto()).rejects.toThrow('bound camera');
});

it('takes a photo once the camera is bound', async () => {
  const ref = renderAndroidCamera();

  bindCamera();

  await expect(ref.current!.capturePhoto()).resolves.toMatchObject({uri: 'file:///photo.jpg'});
});

it('turns the torch on only once the camera is bound', () => {
  renderAndroidCamera();
  const initialTorchMode = getCameraProps().torchMode;

  bindCamera();

  expect([initialTorchMode, getCameraProps().torchMode]).toEqual(['off', 'on']);
});
