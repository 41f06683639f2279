import type {Readable} from 'node:stream';

export interface MediaFile {
  /** The caller must consume or destroy it. */
  stream: Readable;
  sizeBytes: number;
}

/** A key is a slash-separated path of letters, digits, `_`, `-` and `.`, never a user's file name. */
export interface MediaStorage {
  /** Resolves when the file is durable. A failed write leaves the previous content, if any. */
  writeFile(key: string, content: Readable | Uint8Array): Promise<{sizeBytes: number}>;
  /** Resolves to null when `key` does not exist. */
  openFile(key: string): Promise<MediaFile | null>;
  /** Copies the file to a local path, for libraries that read files. */
  downloadFile(key: string, targetPath: string): Promise<void>;
  /** Deletes the file `key`, or every file under `key/`. A missing key is not an error. */
  deleteFiles(key: string): Promise<void>;
}
