import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express, {type RequestHandler} from 'express';
import {
  OIDC_PROVIDER_NAMES,
  type OidcProviderName,
  type OidcSettings,
} from '../../src/oidc/oidcSettings.ts';
import {
  APPLE_TEAM_ID,
  CLIENT_ID,
  CLIENT_SECRET,
  createLocalProvider,
  type LocalProvider,
} from './localProvider.ts';

/** One loopback server that acts as Google, Microsoft, Apple and Yahoo. */
export interface IdentityPeer {
  settings: OidcSettings;
  providers: Record<OidcProviderName, LocalProvider>;
  /** Lets `handler` answer the next request to a token endpoint. */
  interceptNextTokenRequest(handler: RequestHandler): void;
  close(): Promise<void>;
}

/** Registers the server at `publicUrl` as a client of every provider. */
export async function startIdentityPeer(publicUrl: string, port: number): Promise<IdentityPeer> {
  const app = express();
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://localhost:${(server.address() as AddressInfo).port}`;

  const tokenInterceptors: RequestHandler[] = [];
  app.post('/:provider/token', (request, response, next) => {
    const interceptor = tokenInterceptors.shift();
    return interceptor ? interceptor(request, response, next) : next();
  });

  const {privateKey, publicKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const appleKey = {teamId: APPLE_TEAM_ID, keyId: 'LOCALKEY01', privateKey};
  const settings: OidcSettings = {};
  const providers = {} as IdentityPeer['providers'];
  for (const name of OIDC_PROVIDER_NAMES) {
    const issuerUrl = `${origin}/${name}`;
    const clientSecret = name === 'apple' ? appleKey : CLIENT_SECRET;
    settings[name] = {issuerUrl, clientId: CLIENT_ID, clientSecret};
    providers[name] = createLocalProvider(name, issuerUrl, {
      redirectUri: `${publicUrl}/consent/${name}/callback`,
      applePublicKey: publicKey,
    });
    app.use(`/${name}`, providers[name].router);
  }

  return {
    settings,
    providers,
    interceptNextTokenRequest: handler => void tokenInterceptors.push(handler),
    async close(): Promise<void> {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
