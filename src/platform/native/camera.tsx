import {useImperativeHandle, useRef, useState, type ReactElement} from 'react';
import {Linking, Platform} from 'react-native';
import {Camera as KitCamera, CameraType, type CameraApi} from 'react-native-camera-kit';
import {check, PERMISSIONS, request, type PermissionStatus} from 'react-native-permissions';
import type {Camera, CameraPermission, CameraViewProps, LumaFrame} from '../Camera';
import {decodeBase64} from './base64';
import NativePreviewFrame from './specs/NativePreviewFrame';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

function convertStatus(status: PermissionStatus): CameraPermission {
  return status === 'granted' ? 'granted' : 'denied';
}

async function getPreviewFrame(maxSide: number): Promise<LumaFrame | null> {
  const frame = await NativePreviewFrame.getFrame(maxSide);
  return frame
    ? {width: frame.width, height: frame.height, pixels: decodeBase64(frame.pixelsBase64)}
    : null;
}

function CameraView({ref, isTorchOn, onError, style}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraApi>(null);
  // Until the camera is bound on Android, the library drops `torchMode` and never settles `capture`.
  // Its first zoom event follows the binding.
  const [isBound, setIsBound] = useState(Platform.OS !== 'android');

  useImperativeHandle(
    ref,
    () => ({
      getPreviewFrame,
      async capturePhoto() {
        if (!cameraRef.current || !isBound) {
          throw new Error('capturePhoto requires a mounted CameraView with a bound camera.');
        }
        const {uri, name, size} = await cameraRef.current.capture();
        return {uri, name, sizeBytes: size ?? null};
      },
    }),
    [isBound],
  );

  return (
    <KitCamera
      ref={cameraRef}
      style={style}
      cameraType={CameraType.Back}
      resizeMode="cover"
      flashMode="off"
      torchMode={isTorchOn && isBound ? 'on' : 'off'}
      focusMode="on"
      zoomMode="off"
      zoom={1}
      maxZoom={1}
      maxPhotoQualityPrioritization="balanced"
      resetFocusTimeout={0}
      resetFocusWhenMotionDetected
      iOsDeferredStart={false}
      shutterPhotoSound
      scanBarcode={false}
      showFrame={false}
      allowedBarcodeTypes={[]}
      scanThrottleDelay={-1}
      faceDetectionEnabled={false}
      faceDetectionThrottleMs={-1}
      onZoom={() => setIsBound(true)}
      onError={event => onError(new Error(event.nativeEvent.errorMessage))}
    />
  );
}

export function createCamera(): Camera {
  return {
    CameraView,
    getPermission: async () => convertStatus(await check(CAMERA_PERMISSION)),
    requestPermission: async () => convertStatus(await request(CAMERA_PERMISSION)),
    openSystemSettings: () => Linking.openSettings(),
  };
}
