import {SignJWT} from 'jose';
import * as openid from 'openid-client';
import type {GuardedFetch} from '../outbound/guardedFetch.ts';
import type {
  AppleSigningKey,
  OidcProviderName,
  OidcProviderSettings,
  OidcSettings,
} from './oidcSettings.ts';

const REQUEST_TIMEOUT_SECONDS = 10;
const DEFAULT_TOKEN_LIFETIME_SECONDS = 3600;
const APPLE_AUDIENCE = 'https://appleid.apple.com';

export class OidcError extends Error {
  override name = 'OidcError';

  constructor(
    readonly code: 'invalid_grant' | 'rate_limited' | 'timeout' | 'unavailable',
    message: string,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}

/** The values that tie a callback to its authorization request. They stay on the server. */
export interface AuthorizationChecks {
  nonce: string;
  codeVerifier?: string;
}

export interface AuthorizationRequest {
  redirectUri: string;
  state: string;
  checks: AuthorizationChecks;
  /** `scope` and the provider's own parameters. */
  parameters: Record<string, string>;
}

export interface OidcTokens {
  accessToken: string;
  /** Null when the provider issued none. After a refresh, the previous one then stays valid. */
  refreshToken: string | null;
  expiresAtMs: number;
  claims: Record<string, unknown>;
}

/** Every asynchronous method rejects with `OidcError`. */
export interface OidcClient {
  isConfigured(provider: OidcProviderName): boolean;
  buildAuthorizationUrl(provider: OidcProviderName, request: AuthorizationRequest): Promise<string>;
  exchangeCode(
    provider: OidcProviderName,
    callbackUrl: URL,
    checks: AuthorizationChecks,
  ): Promise<OidcTokens>;
  refreshTokens(
    provider: OidcProviderName,
    refreshToken: string,
    redirectUri: string,
  ): Promise<OidcTokens>;
}

export function createAuthorizationChecks(provider: OidcProviderName): AuthorizationChecks {
  const supportsPkce = provider === 'google' || provider === 'microsoft';
  return {
    nonce: openid.randomNonce(),
    codeVerifier: supportsPkce ? openid.randomPKCECodeVerifier() : undefined,
  };
}

function signAppleSecret(clientId: string, key: AppleSigningKey): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({alg: 'ES256', kid: key.keyId})
    .setIssuer(key.teamId)
    .setSubject(clientId)
    .setAudience(APPLE_AUDIENCE)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(key.privateKey);
}

function getClientAuthentication({clientSecret}: OidcProviderSettings): openid.ClientAuth {
  if (typeof clientSecret !== 'string') {
    return async (_server, client, body) => {
      body.set('client_id', client.client_id);
      body.set('client_secret', await signAppleSecret(client.client_id, clientSecret));
    };
  }
  return openid.ClientSecretPost(clientSecret);
}

/** Names the cause. Drops the original error, whose `cause` can hold tokens. */
function toOidcError(provider: OidcProviderName, error: unknown): OidcError {
  const {code, cause, message} = error as openid.ClientError;
  const isOAuthError = error instanceof openid.ResponseBodyError;
  const response = isOAuthError ? error.response : (cause as Partial<Response> | undefined);
  const description = `Request to ${provider} failed: ${isOAuthError ? error.error : message}`;
  if (response?.status === 429) {
    const retryAfterSeconds = Number(response.headers?.get('retry-after'));
    return new OidcError('rate_limited', description, retryAfterSeconds * 1000 || null);
  }
  // Microsoft answers interaction_required when a policy demands a new sign-in.
  if (isOAuthError && ['invalid_grant', 'interaction_required'].includes(error.error)) {
    return new OidcError('invalid_grant', description);
  }
  return new OidcError(code === 'OAUTH_TIMEOUT' ? 'timeout' : 'unavailable', description);
}

function toTokens(
  response: openid.TokenEndpointResponse & openid.TokenEndpointResponseHelpers,
): OidcTokens {
  return {
    accessToken: response.access_token,
    refreshToken: response.refresh_token ?? null,
    expiresAtMs: Date.now() + (response.expires_in ?? DEFAULT_TOKEN_LIFETIME_SECONDS) * 1000,
    claims: response.claims() ?? {},
  };
}

export function createOidcClient(
  settings: OidcSettings,
  guardedFetch: GuardedFetch,
  timeoutSeconds: number = REQUEST_TIMEOUT_SECONDS,
): OidcClient {
  const configurations = new Map<OidcProviderName, openid.Configuration>();

  async function discoverProvider(provider: OidcProviderName): Promise<openid.Configuration> {
    const providerSettings = settings[provider];
    if (!providerSettings) {
      throw new Error(`${provider.toUpperCase()}_CLIENT_ID is not set`);
    }
    const configuration = await openid.discovery(
      new URL(providerSettings.issuerUrl),
      providerSettings.clientId,
      undefined,
      getClientAuthentication(providerSettings),
      {
        [openid.customFetch]: guardedFetch as openid.CustomFetch,
        // `guardedFetch` enforces TLS, with the operator's exceptions.
        execute: [openid.allowInsecureRequests],
        timeout: timeoutSeconds,
      },
    );
    configurations.set(provider, configuration);
    return configuration;
  }

  async function callProvider<Result>(
    provider: OidcProviderName,
    request: (configuration: openid.Configuration) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await request(configurations.get(provider) ?? (await discoverProvider(provider)));
    } catch (error) {
      throw toOidcError(provider, error);
    }
  }

  return {
    isConfigured: provider => settings[provider] !== undefined,

    buildAuthorizationUrl: (provider, {redirectUri, state, checks, parameters}) =>
      callProvider(provider, async configuration => {
        const query = {...parameters, redirect_uri: redirectUri, state, nonce: checks.nonce};
        const challenge = checks.codeVerifier && {
          code_challenge: await openid.calculatePKCECodeChallenge(checks.codeVerifier),
          code_challenge_method: 'S256',
        };
        // Apple does not read `+` as a space in `scope`.
        return openid
          .buildAuthorizationUrl(configuration, {...query, ...challenge})
          .href.replaceAll('+', '%20');
      }),

    exchangeCode: (provider, callbackUrl, checks) =>
      callProvider(provider, async configuration =>
        toTokens(
          await openid.authorizationCodeGrant(configuration, callbackUrl, {
            // The consent flow found its record by this state, which is the comparison.
            expectedState: openid.skipStateCheck,
            expectedNonce: checks.nonce,
            pkceCodeVerifier: checks.codeVerifier,
          }),
        ),
      ),

    refreshTokens: (provider, refreshToken, redirectUri) =>
      callProvider(provider, async configuration => {
        // Only Yahoo requires redirect_uri in a refresh request.
        const parameters = provider === 'yahoo' ? {redirect_uri: redirectUri} : undefined;
        return toTokens(await openid.refreshTokenGrant(configuration, refreshToken, parameters));
      }),
  };
}
