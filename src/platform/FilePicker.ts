import type {ExternalFile} from './types';

/** Each method resolves to an empty list when the user cancels. */
export interface FilePicker {
  pickFiles(): Promise<ExternalFile[]>;
  pickPhotos(maxCount: number): Promise<ExternalFile[]>;
  /** Opens the system camera for one photo. */
  takePhoto(): Promise<ExternalFile[]>;
}
