import {generateKeyPairSync} from 'node:crypto';
import {SignJWT} from 'jose';
import {describe, expect, it} from 'vitest';
import {parseConfig} from '../../src/config.ts';
import {createOidcClient} from '../../src/oidc/oidcClient.ts';
import {createGuardedFetch} from '../../src/outbound/guardedFetch.ts';
import {createAddressGuard} from '../../src/outbound/addressGuard.ts';
import {PUBLIC_URL, useWebmailPeers} from '../support/consent.ts';

function readSettings(variables: Record<string, string>) {
  return parseConfig({
    DATABASE_URL: 'postgres://database.test',
    PORT: '0',
    PUBLIC_URL,
    SMTP_URL: 'smtp://smtp.test',
    MAIL_FROM: 'no-reply@slipstack.test',
    MEDIA_DIRECTORY: 'media',
    ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
    ...variables,
  }).oidcSettings;
}

describe('settings', () => {
  it('has no provider by default', () => {
    expect(readSettings({})).toEqual({});
  });

  it('names the missing variable of a half-configured provider', () => {
    expect(() => readSettings({GOOGLE_CLIENT_ID: 'id'})).toThrow('GOOGLE_CLIENT_SECRET');
  });

  it("reads Apple's key with escaped line breaks", () => {
    const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
    const pem = String(privateKey.export({format: 'pem', type: 'pkcs8'})).replaceAll('\n', '\\n');

    const {apple} = readSettings({
      APPLE_CLIENT_ID: 'id',
      APPLE_TEAM_ID: 'team',
      APPLE_KEY_ID: 'key',
      APPLE_PRIVATE_KEY: pem,
    });

    expect(apple?.clientSecret).toMatchObject({teamId: 'team', privateKey: {type: 'private'}});
  });
});

// openid-client substitutes {tenantid} only for Microsoft's own host name, so a function answers
// in place of the network.
describe("Microsoft's issuer template", () => {
  const origin = 'https://login.microsoftonline.com';
  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});

  async function exchangeCode(issuerTenant: string) {
    const idToken = await new SignJWT({sub: 'a', aud: 'id', nonce: 'nonce', tid: 'tenant'})
      .setProtectedHeader({alg: 'RS256'})
      .setIssuer(`${origin}/${issuerTenant}/v2.0`)
      .setIssuedAt()
      .setExpirationTime('1 hour')
      .sign(privateKey);
    const fetchStandIn = async (url: string | URL) =>
      Response.json(
        String(url).endsWith('/token')
          ? {access_token: 'access', token_type: 'Bearer', id_token: idToken}
          : {issuer: `${origin}/{tenantid}/v2.0`, token_endpoint: `${origin}/common/token`},
      );
    const settings = readSettings({MICROSOFT_CLIENT_ID: 'id', MICROSOFT_CLIENT_SECRET: 'secret'});
    const callbackUrl = new URL(`${PUBLIC_URL}/callback?code=code`);
    return createOidcClient(settings, fetchStandIn as never).exchangeCode(
      'microsoft',
      callbackUrl,
      {nonce: 'nonce'},
    );
  }

  it("accepts the issuer of the token's tenant", async () => {
    expect((await exchangeCode('tenant')).claims.tid).toBe('tenant');
  });

  it('rejects the issuer of another tenant', async () => {
    await expect(exchangeCode('other')).rejects.toThrow('unexpected JWT claim value');
  });
});

describe('timeout', () => {
  const peers = useWebmailPeers();

  it('names a token endpoint that does not answer', async () => {
    const guardedFetch = createGuardedFetch(createAddressGuard({allowedHosts: ['localhost']}));
    const client = createOidcClient(peers.identityPeer.settings, guardedFetch, 1);
    peers.identityPeer.interceptNextTokenRequest(() => {});

    await expect(client.refreshTokens('google', 'token', PUBLIC_URL)).rejects.toMatchObject({
      code: 'timeout',
    });
  });
});
