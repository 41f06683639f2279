import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {ExternalFile} from './types';

export type CameraPermission = 'granted' | 'denied';

/** 8-bit luminance in row-major order. */
export interface LumaFrame {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface CameraHandle {
  /** Takes a JPEG photo. Its EXIF orientation is not applied to the pixels. */
  capturePhoto(): Promise<ExternalFile>;
  /**
   * Resolves to the region that the viewfinder shows, in the screen's orientation and scaled so
   * that its longer side is `maxSide` pixels, or to null while no frame is available.
   */
  getPreviewFrame(maxSide: number): Promise<LumaFrame | null>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<CameraPermission>;
  /** Returns the current permission without a prompt. */
  getPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
  /** The viewfinder. It fills its bounds and crops the sensor image around the centre. */
  CameraView: ComponentType<CameraViewProps>;
}
