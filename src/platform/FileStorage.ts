export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
}

/** Thrown by every write operation when the device has no free space. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/**
 * Files in the app's documents directory. Every `path` is relative to that directory, because its
 * absolute location changes between iOS app updates. A write creates the parent directories and
 * leaves either the complete file or none.
 */
export interface FileStorage {
  /** Copies the file at `sourceUri` (an `ExternalFile` or a result of `getUri`) to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Deletes an `ExternalFile` if it is a temporary copy that the app owns. */
  releaseExternalFile(sourceUri: string): Promise<void>;
  writeBase64(path: string, base64Content: string): Promise<void>;
  /** Reads at most `byteCount` bytes from the start of the file. */
  readHeader(path: string, byteCount: number): Promise<Uint8Array>;
  /** Resolves to null when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Resolves to an empty list when the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Renames a file, replacing any file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /** Resolves to the HTTP status, and stores the body only for 200. Rejects on a network error. */
  downloadFile(request: DownloadRequest): Promise<number>;
  /** Resolves to a URI that `Image`, Skia, `PdfView` and `ShareSheet` can open. */
  getUri(path: string): Promise<string>;
  /** Appends the file to a multipart body. */
  appendToForm(
    form: FormData,
    fieldName: string,
    file: {path: string; name: string; mimeType: string},
  ): Promise<void>;
}
