import {generateKeyPairSync, randomBytes, type KeyObject} from 'node:crypto';
import express, {type Router} from 'express';
import {jwtVerify} from 'jose';
import Provider, {interactionPolicy, type AdapterPayload, type Configuration} from 'oidc-provider';
import type {OidcProviderName} from '../../src/oidc/oidcSettings.ts';
import {renderConsentPage} from './consentPage.ts';
import {createMemoryAdapter} from './memoryAdapter.ts';
import {getSubject, PROVIDER_PROFILES} from './providerProfiles.ts';

export const CLIENT_ID = 'slipstack-local';
export const CLIENT_SECRET = 'slipstack-local-secret';
export const APPLE_TEAM_ID = 'LOCALTEAM1';

const HOUR_SECONDS = 3600;
const signingKey = generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey;

export interface LocalProvider {
  router: Router;
  verifyAccessToken(email: string, accessToken: string): Promise<boolean>;
  deleteTokens(model: 'AccessToken' | 'RefreshToken'): void;
}

/** Adds what Apple does differently: a signed client secret, and the name in a `user` field. */
function imitateApple(provider: Provider, clientPublicKey: KeyObject): void {
  provider.Client.prototype.compareClientSecret = (secret: string) =>
    jwtVerify(secret, clientPublicKey, {
      issuer: APPLE_TEAM_ID,
      subject: CLIENT_ID,
      audience: 'https://appleid.apple.com',
    }).then(
      () => true,
      () => false,
    );
  provider.use(async (context, next) => {
    await next();
    if (typeof context.body === 'string' && context.body.includes('name="code"')) {
      const user = JSON.stringify({name: {firstName: 'Demo', lastName: 'User'}});
      const field = `<input type="hidden" name="user" value="${user.replaceAll('"', '&quot;')}"/>`;
      context.body = context.body.replace('</form>', `${field}</form>`);
    }
  });
}

export function createLocalProvider(
  name: OidcProviderName,
  issuerUrl: string,
  client: {redirectUri: string; applePublicKey: KeyObject},
): LocalProvider {
  const profile = PROVIDER_PROFILES[name];
  const accounts = new Map<string, Record<string, unknown>>();
  const models = new Map<string, Map<string, AdapterPayload>>();

  function getRecords(model: string): Map<string, AdapterPayload> {
    const records = models.get(model) ?? new Map();
    models.set(model, records);
    return records;
  }

  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({name: 'select_account', requestable: true}));
  const configuration: Configuration = {
    adapter: model => createMemoryAdapter(getRecords(model)),
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: CLIENT_SECRET,
        redirect_uris: [client.redirectUri],
        grant_types: ['authorization_code', 'refresh_token'],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    jwks: {keys: [signingKey.export({format: 'jwk'})]},
    cookies: {keys: [randomBytes(16).toString('hex')]},
    features: {devInteractions: {enabled: false}},
    interactions: {policy, url: (_context, {uid}) => `${issuerUrl}/interaction/${uid}`},
    pkce: {required: () => name === 'google' || name === 'microsoft'},
    scopes: ['openid', 'offline_access', 'name', ...(profile.mailScope ? [profile.mailScope] : [])],
    claims: {
      email: ['email', 'email_verified', 'hd', 'xms_edov'],
      profile: ['name', 'preferred_username', 'tid', 'oid'],
    },
    conformIdTokenClaims: false,
    findAccount: (_context, sub) => ({accountId: sub, claims: () => ({...accounts.get(sub), sub})}),
    issueRefreshToken: (_context, _client, code) => code.scopes.has(profile.mailScope ?? ''),
    rotateRefreshToken: profile.rotatesRefreshTokens,
    expiresWithSession: () => false,
    clientBasedCORS: () => false,
    renderError: (context, details) => void (context.body = details),
    ttl: {
      AccessToken: HOUR_SECONDS,
      IdToken: HOUR_SECONDS,
      Interaction: HOUR_SECONDS,
      Session: HOUR_SECONDS,
      Grant: 2160 * HOUR_SECONDS,
      RefreshToken: 2160 * HOUR_SECONDS,
    },
  };
  const provider = new Provider(issuerUrl, configuration);
  if (name === 'apple') {
    imitateApple(provider, client.applePublicKey);
  }

  const router = express.Router();
  router.use((request, _response, next) => {
    // Without the session cookie, every authorization asks for an address.
    request.headers.cookie = request.headers.cookie?.replace(/_session[^;]*;? ?/g, '') ?? '';
    next();
  });
  router.get('/interaction/:uid', async (request, response) => {
    const {params} = await provider.interactionDetails(request, response);
    const requestsMail = String(params.scope)
      .split(' ')
      .includes(profile.mailScope ?? '');
    const email = requestsMail ? `invoices@${name}.example` : 'owner@example.com';
    response.send(renderConsentPage(profile.title, email, requestsMail));
  });
  router.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
    const {params} = await provider.interactionDetails(request, response);
    const {decision, email, isVerified} = request.body as Record<string, string | undefined>;
    if (decision !== 'allow' || !email) {
      await provider.interactionFinished(request, response, {error: profile.cancelError});
      return;
    }
    const accountId = getSubject(email);
    accounts.set(accountId, {name: 'Demo User', ...profile.getClaims(email, Boolean(isVerified))});
    const grant = new provider.Grant({accountId, clientId: CLIENT_ID});
    grant.addOIDCScope(String(params.scope));
    const result = {login: {accountId}, consent: {grantId: await grant.save()}, select_account: {}};
    await provider.interactionFinished(request, response, result);
  });
  router.use(provider.callback());

  return {
    router,

    async verifyAccessToken(email: string, accessToken: string): Promise<boolean> {
      const token = await provider.AccessToken.find(accessToken);
      return token?.accountId === getSubject(email) && token.scopes.has(profile.mailScope ?? '');
    },

    deleteTokens: model => getRecords(model).clear(),
  };
}
