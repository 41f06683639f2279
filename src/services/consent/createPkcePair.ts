import {sha256} from '@noble/hashes/sha2.js';
import type {Device} from '../../platform/Device';

/** Hermes provides it, and React Native's types do not declare it. */
declare const btoa: (binaryText: string) => string;

const VERIFIER_BYTE_COUNT = 32;

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');
}

/** Returns a secret and its S256 challenge (RFC 7636). */
export function createPkcePair(device: Pick<Device, 'getRandomBytes'>): {
  codeVerifier: string;
  codeChallenge: string;
} {
  const codeVerifier = encodeBase64Url(device.getRandomBytes(VERIFIER_BYTE_COUNT));
  const digest = sha256(Uint8Array.from(codeVerifier, character => character.charCodeAt(0)));
  return {codeVerifier, codeChallenge: encodeBase64Url(digest)};
}
