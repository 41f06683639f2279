import {createHash} from 'node:crypto';
import type {OidcProviderName} from '../../src/oidc/oidcSettings.ts';

/** How the local provider imitates one real provider. */
export interface ProviderProfile {
  title: string;
  mailScope: string | null;
  rotatesRefreshTokens: boolean;
  cancelError: string;
  getClaims(email: string, isVerified: boolean): Record<string, unknown>;
}

export function getSubject(email: string): string {
  return createHash('sha256').update(email).digest('hex').slice(0, 24);
}

export const PROVIDER_PROFILES: Record<OidcProviderName, ProviderProfile> = {
  google: {
    title: 'Google',
    mailScope: 'https://mail.google.com/',
    rotatesRefreshTokens: false,
    cancelError: 'access_denied',
    // Google sets email_verified also for addresses that it does not host. Only `hd` tells.
    getClaims: (email, isVerified) => ({
      email,
      email_verified: true,
      hd: isVerified ? email.split('@')[1] : undefined,
    }),
  },
  microsoft: {
    title: 'Microsoft',
    mailScope: 'https://outlook.office.com/IMAP.AccessAsUser.All',
    rotatesRefreshTokens: true,
    cancelError: 'access_denied',
    getClaims: (email, isVerified) => ({
      email,
      preferred_username: email,
      tid: 'local-tenant',
      oid: getSubject(email),
      xms_edov: isVerified,
    }),
  },
  apple: {
    title: 'Apple',
    mailScope: null,
    rotatesRefreshTokens: false,
    cancelError: 'user_cancelled_authorize',
    getClaims: (email, isVerified) => ({email, email_verified: String(isVerified)}),
  },
  yahoo: {
    title: 'Yahoo',
    mailScope: 'mail-r',
    rotatesRefreshTokens: true,
    cancelError: 'access_denied',
    getClaims: email => ({email, email_verified: true}),
  },
};
