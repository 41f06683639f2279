import {createPrivateKey, type KeyObject} from 'node:crypto';
import {z} from 'zod';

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

const ISSUER_URLS: Record<OidcProviderName, string> = {
  google: 'https://accounts.google.com',
  microsoft: 'https://login.microsoftonline.com/common/v2.0',
  apple: 'https://appleid.apple.com',
  yahoo: 'https://api.login.yahoo.com',
};

const optionalString = z.string().optional();

export const oidcEnvironmentShape = {
  GOOGLE_CLIENT_ID: optionalString,
  GOOGLE_CLIENT_SECRET: optionalString,
  MICROSOFT_CLIENT_ID: optionalString,
  MICROSOFT_CLIENT_SECRET: optionalString,
  YAHOO_CLIENT_ID: optionalString,
  YAHOO_CLIENT_SECRET: optionalString,
  APPLE_CLIENT_ID: optionalString,
  APPLE_TEAM_ID: optionalString,
  APPLE_KEY_ID: optionalString,
  APPLE_PRIVATE_KEY: optionalString,
};

type Variable = keyof typeof oidcEnvironmentShape;

/** Reports a missing or invalid variable of a provider with a client id to `refinement`. */
export function readOidcSettings(
  environment: Partial<Record<Variable, string>>,
  refinement: z.RefinementCtx,
): OidcSettings {
  function reportIssue(variable: Variable, message: string): never {
    refinement.addIssue({code: 'custom', path: [variable], message});
    return z.NEVER;
  }

  function readRequired(variable: Variable): string {
    return environment[variable] ?? reportIssue(variable, 'is required with the client id');
  }

  function readApplePrivateKey(): KeyObject {
    try {
      // Many hosting dashboards store a multi-line value with literal `\n` sequences.
      return createPrivateKey((environment.APPLE_PRIVATE_KEY ?? '').replaceAll('\\n', '\n'));
    } catch {
      return reportIssue('APPLE_PRIVATE_KEY', 'must be the content of the .p8 file');
    }
  }

  const settings: OidcSettings = {};
  for (const name of OIDC_PROVIDER_NAMES) {
    const prefix = name.toUpperCase() as Uppercase<OidcProviderName>;
    const clientId = environment[`${prefix}_CLIENT_ID`];
    if (clientId) {
      const clientSecret =
        prefix === 'APPLE'
          ? {
              teamId: readRequired('APPLE_TEAM_ID'),
              keyId: readRequired('APPLE_KEY_ID'),
              privateKey: readApplePrivateKey(),
            }
          : readRequired(`${prefix}_CLIENT_SECRET`);
      settings[name] = {issuerUrl: ISSUER_URLS[name], clientId, clientSecret};
    }
  }
  return settings;
}
