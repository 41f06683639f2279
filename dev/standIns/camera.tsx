import {useImperativeHandle, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Camera, CameraViewProps} from '../../src/platform/Camera';

function PreviewCameraView({ref, style}: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const canvas = new OffscreenCanvas(1200, 1600);
      canvas.getContext('2d')?.fillText('TOTAL 12.00', 600, 800);
      const blob = await canvas.convertToBlob({type: 'image/jpeg'});
      return {uri: URL.createObjectURL(blob), name: 'photo.jpg', sizeBytes: blob.size};
    },
    getPreviewFrame: async () => null,
  }));
  return <View style={style} />;
}

export function createPreviewCamera(): Camera {
  return {
    requestPermission: async () => 'granted',
    getPermission: async () => 'granted',
    openSystemSettings: async () => {},
    CameraView: PreviewCameraView,
  };
}
