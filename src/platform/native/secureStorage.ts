import {
  deleteItem,
  getItem,
  isIntegrityViolationError,
  isKeyInvalidatedError,
  setItem,
  type SensitiveInfoOptions,
} from 'react-native-sensitive-info';
import type {SecureStorage} from '../SecureStorage';

/** The library defaults to a biometric prompt, which a background upload cannot answer. */
const OPTIONS: SensitiveInfoOptions = {
  service: 'app.slipstack',
  accessControl: 'none',
  iosSynchronizable: false,
};

export function createSecureStorage(): SecureStorage {
  return {
    async getSecret(key) {
      try {
        return (await getItem(key, OPTIONS))?.value ?? null;
      } catch (error) {
        // Both are permanent, for example after a backup is restored to another device.
        if (isIntegrityViolationError(error) || isKeyInvalidatedError(error)) {
          return null;
        }
        throw error;
      }
    },
    async setSecret(key, value) {
      await setItem(key, value, OPTIONS);
    },
    async removeSecret(key) {
      await deleteItem(key, OPTIONS);
    },
  };
}
