export type Unsubscribe = () => void;

/** A temporary file outside `FileStorage`, from the camera, a picker or the share menu. */
export interface ExternalFile {
  uri: string;
  name: string;
  /** Null when the source does not report a size. */
  sizeBytes: number | null;
}
