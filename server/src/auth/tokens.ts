import {createHash, createHmac, hkdfSync, randomBytes, timingSafeEqual} from 'node:crypto';
import type {Request} from 'express';

/** Returns 256 random bits in base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For tokens from `generateToken`. A guessable secret needs `computeSignature`. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** HMAC-SHA-256 under a key that is derived from `masterKey` for one `purpose`. */
export function computeSignature(masterKey: Buffer, purpose: string, message: string): string {
  const key = Buffer.from(hkdfSync('sha256', masterKey, '', purpose, 32));
  return createHmac('sha256', key).update(message).digest('base64url');
}

/** Compares in constant time. */
export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(first)), Buffer.from(hashToken(second)));
}

export function getBearerToken(request: Request): string | null {
  return /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? null;
}
