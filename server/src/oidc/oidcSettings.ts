import {createPrivateKey, type KeyObject} from 'node:crypto';

export const OIDC_PROVIDER_NAMES = ['google', 'microsoft', 'apple', 'yahoo'] as const;

export type OidcProviderName = (typeof OIDC_PROVIDER_NAMES)[number];

/** Apple issues a key instead of a client secret. */
export interface AppleSigningKey {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface OidcProviderSettings {
  issuerUrl: string;
  clientId: string;
  clientSecret: string | AppleSigningKey;
}

/** The providers that the operator has registered the server with. */
export type OidcSettings = Partial<Record<OidcProviderName, OidcProviderSettings>>;

type Environment = Record<string, string | undefined>;

const ISSUER_URLS: Record<OidcProviderName, string> = {
  google: 'https://accounts.google.com',
  microsoft: 'https://login.microsoftonline.com/common/v2.0',
  apple: 'https://appleid.apple.com',
  yahoo: 'https://api.login.yahoo.com',
};

function readRequired(environment: Environment, prefix: string, suffix: string): string {
  const value = environment[`${prefix}_${suffix}`];
  if (!value) {
    throw new Error(`${prefix}_${suffix} is required when ${prefix}_CLIENT_ID is set`);
  }
  return value;
}

function readAppleSigningKey(environment: Environment): AppleSigningKey {
  const teamId = readRequired(environment, 'APPLE', 'TEAM_ID');
  const keyId = readRequired(environment, 'APPLE', 'KEY_ID');
  // Many hosting dashboards store a multi-line value with literal `\n` sequences.
  const pem = readRequired(environment, 'APPLE', 'PRIVATE_KEY').replaceAll('\\n', '\n');
  try {
    return {teamId, keyId, privateKey: createPrivateKey(pem)};
  } catch {
    throw new Error('APPLE_PRIVATE_KEY must be the content of the .p8 file, in PEM format');
  }
}

/** Reads `<PROVIDER>_CLIENT_ID` and its companions. Throws when a provider is half configured. */
export function readOidcSettings(environment: Environment): OidcSettings {
  const settings: OidcSettings = {};
  for (const name of OIDC_PROVIDER_NAMES) {
    const prefix = name.toUpperCase();
    const clientId = environment[`${prefix}_CLIENT_ID`];
    if (clientId) {
      const clientSecret =
        name === 'apple'
          ? readAppleSigningKey(environment)
          : readRequired(environment, prefix, 'CLIENT_SECRET');
      settings[name] = {issuerUrl: ISSUER_URLS[name], clientId, clientSecret};
    }
  }
  return settings;
}
