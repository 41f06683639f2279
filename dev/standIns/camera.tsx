import {type ReactElement, useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {PixelRatio, View} from 'react-native';
import type {Camera, CameraPermission, CameraViewProps} from '../../src/platform/Camera';
import {useLayoutSize} from '../../src/hooks/useLayoutSize';
import {limitSize} from '../../src/services/scanner/geometry';
import {drawViewfinder, encodePhoto, readLumaFrame, renderScene} from './cameraScene';

const SEED_KEY = 'previewCamera.seed';
/** Set this `localStorage` key to `denied`, `broken`, `dark` or `blurred` to simulate that condition. */
const CONDITION_KEY = 'previewCamera.condition';
const CANVAS_STYLE = {position: 'absolute', width: '100%', height: '100%'} as const;

function getSceneFilter(isTorchOn: boolean): string {
  const condition = localStorage.getItem(CONDITION_KEY);
  if (condition === 'blurred') {
    return 'blur(5px)';
  }
  return condition === 'dark' && !isTorchOn ? 'brightness(0.2)' : 'none';
}

async function getPermission(): Promise<CameraPermission> {
  return localStorage.getItem(CONDITION_KEY) === 'denied' ? 'denied' : 'granted';
}

/** Shows a generated receipt on a table, and another one after each shot. */
function PreviewCameraView({ref, isTorchOn, onError, style}: CameraViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const {size, onLayout} = useLayoutSize();
  const [seed, setSeed] = useState(() => Number(localStorage.getItem(SEED_KEY)));
  const isLandscape = window.innerWidth > window.innerHeight;
  const scene = useMemo(() => renderScene(seed, isLandscape), [seed, isLandscape]);

  useEffect(() => {
    if (localStorage.getItem(CONDITION_KEY) === 'broken') {
      onError(new Error(`${CONDITION_KEY} is broken`));
    }
  }, [onError]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await encodePhoto(await scene, getSceneFilter(isTorchOn));
      localStorage.setItem(SEED_KEY, String(seed + 1));
      setSeed(seed + 1);
      return {uri: URL.createObjectURL(photo), name: 'photo.jpg', sizeBytes: photo.size};
    },
    async getPreviewFrame(maxSide) {
      const context = canvasRef.current?.getContext('2d', {willReadFrequently: true});
      if (!context) {
        return null;
      }
      drawViewfinder(context, await scene, getSceneFilter(isTorchOn));
      return readLumaFrame(context.canvas, limitSize(context.canvas, maxSide));
    },
  }));

  return (
    <View style={style} onLayout={onLayout}>
      {size && (
        <canvas
          ref={canvasRef}
          width={size.width * PixelRatio.get()}
          height={size.height * PixelRatio.get()}
          style={CANVAS_STYLE}
        />
      )}
    </View>
  );
}

export function createPreviewCamera(): Camera {
  return {
    requestPermission: getPermission,
    getPermission,
    async openSystemSettings() {
      // Simulates granting the permission there and returning to the app.
      localStorage.removeItem(CONDITION_KEY);
      document.dispatchEvent(new Event('visibilitychange'));
    },
    CameraView: PreviewCameraView,
  };
}
