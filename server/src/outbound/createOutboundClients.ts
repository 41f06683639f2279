import type {Config} from '../config.ts';
import {createCredentialCipher, type CredentialCipher} from '../credentials/credentialCipher.ts';
import {createOidcClient, type OidcClient} from '../oidc/oidcClient.ts';
import {createAddressGuard, type AddressGuard} from './addressGuard.ts';
import {createGuardedFetch, type GuardedFetch} from './guardedFetch.ts';

/** What features need to call other services on behalf of a user. */
export interface OutboundClients {
  addressGuard: AddressGuard;
  guardedFetch: GuardedFetch;
  oidcClient: OidcClient;
  credentialCipher: CredentialCipher;
}

export function createOutboundClients(config: Config): OutboundClients {
  const addressGuard = createAddressGuard({allowedHosts: config.outboundAllowedHosts});
  const guardedFetch = createGuardedFetch(addressGuard);
  return {
    addressGuard,
    guardedFetch,
    oidcClient: createOidcClient(config.oidcSettings, guardedFetch),
    credentialCipher: createCredentialCipher(config.encryptionKey),
  };
}
