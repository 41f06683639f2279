import {createCipheriv, createDecipheriv, hkdfSync, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 'v1';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** The ciphertext was altered, belongs to another record, or ENCRYPTION_KEY has changed. */
export class DecryptionError extends Error {
  override name = 'DecryptionError';
}

/**
 * Encrypts JSON values for storage. `context` names the owning record, such as `mailbox:<id>`. It
 * is authenticated, so a ciphertext copied to another record does not decrypt.
 */
export interface CredentialCipher {
  encryptJson(value: unknown, context: string): string;
  decryptJson<Value>(ciphertext: string, context: string): Value;
}

export function createCredentialCipher(encryptionKey: Buffer): CredentialCipher {
  const key = Buffer.from(hkdfSync('sha256', encryptionKey, '', 'slipstack credentials', 32));

  return {
    encryptJson(value: unknown, context: string): string {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(context));
      const content = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      const payload = Buffer.concat([iv, cipher.getAuthTag(), content]);
      return `${FORMAT_VERSION}.${payload.toString('base64url')}`;
    },

    decryptJson<Value>(ciphertext: string, context: string): Value {
      if (!ciphertext.startsWith(`${FORMAT_VERSION}.`)) {
        throw new DecryptionError(
          `The ciphertext of ${context} is not in format ${FORMAT_VERSION}`,
        );
      }
      const payload = Buffer.from(ciphertext.slice(FORMAT_VERSION.length + 1), 'base64url');
      try {
        const decipher = createDecipheriv(ALGORITHM, key, payload.subarray(0, IV_BYTES), {
          authTagLength: TAG_BYTES,
        })
          .setAAD(Buffer.from(context))
          .setAuthTag(payload.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
        const content = decipher.update(payload.subarray(IV_BYTES + TAG_BYTES));
        return JSON.parse(Buffer.concat([content, decipher.final()]).toString()) as Value;
      } catch {
        throw new DecryptionError(`Cannot decrypt ${context} with the current ENCRYPTION_KEY`);
      }
    },
  };
}
