import type {SecureStorage} from '../../src/platform/SecureStorage';

export interface MemorySecureStorage extends SecureStorage {
  secrets: Map<string, string>;
  /** While true, every operation rejects, as the keystore of a locked device does. */
  setLocked(isLocked: boolean): void;
}

export function createMemorySecureStorage(): MemorySecureStorage {
  const secrets = new Map<string, string>();
  let isDeviceLocked = false;

  function getUnlockedSecrets(): Map<string, string> {
    if (isDeviceLocked) {
      throw new Error('Secure storage is unavailable while the device is locked');
    }
    return secrets;
  }

  return {
    secrets,
    setLocked: isLocked => {
      isDeviceLocked = isLocked;
    },
    getSecret: async key => getUnlockedSecrets().get(key) ?? null,
    setSecret: async (key, value) => {
      getUnlockedSecrets().set(key, value);
    },
    removeSecret: async key => {
      getUnlockedSecrets().delete(key);
    },
  };
}
