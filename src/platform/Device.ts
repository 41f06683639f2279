export interface Device {
  /** The version name, such as `1.0.0`. */
  appVersion: string;
  /** The server address that Sign-in proposes. Null when the build has none. */
  defaultServerUrl: string | null;
  /** Returns cryptographically secure random bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
}
