import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type EncodedLumaFrame = {
  width: number;
  height: number;
  /** 8-bit luminance in row-major order. */
  pixelsBase64: string;
};

/** Samples the visible camera-kit viewfinder, which gives JavaScript no frames itself. */
export interface Spec extends TurboModule {
  getFrame(maxSide: number): Promise<EncodedLumaFrame | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PreviewFrame');
