/** The keychain on iOS and the keystore on Android. */
export interface SecureStorage {
  /** Resolves to null when `key` is absent. Rejects when it is unreadable, as on a locked device. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
