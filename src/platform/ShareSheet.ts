export interface OutgoingFile {
  /** A result of `FileStorage.getUri`. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Opens the system share sheet. Resolves when it closes, also after a cancellation. */
  shareFiles(files: OutgoingFile[]): Promise<void>;
}
