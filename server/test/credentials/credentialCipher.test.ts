import {randomBytes} from 'node:crypto';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {createCredentialCipher, DecryptionError} from '../../src/credentials/credentialCipher.ts';

const cipher = createCredentialCipher(randomBytes(32));

it('decrypts what it encrypted', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), password => {
      expect(cipher.decryptJson(cipher.encryptJson({password}, 'a'), 'a')).toEqual({password});
    }),
    {seed: 1},
  );
});

it('gives a different ciphertext each time', () => {
  expect(cipher.encryptJson('secret', 'a')).not.toBe(cipher.encryptJson('secret', 'a'));
});

it('rejects a ciphertext of another record', () => {
  const ciphertext = cipher.encryptJson('secret', 'mailbox:1');

  expect(() => cipher.decryptJson(ciphertext, 'mailbox:2')).toThrow(DecryptionError);
});

it('rejects a ciphertext of another key', () => {
  const ciphertext = createCredentialCipher(randomBytes(32)).encryptJson('secret', 'a');

  expect(() => cipher.decryptJson(ciphertext, 'a')).toThrow(DecryptionError);
});

it('rejects a truncated ciphertext', () => {
  const ciphertext = cipher.encryptJson('secret', 'a').slice(0, -2);

  expect(() => cipher.decryptJson(ciphertext, 'a')).toThrow(DecryptionError);
});
