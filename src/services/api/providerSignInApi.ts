import type {Schemas} from '../../types/api';
import type {ApiClient} from './createApiClient';

export type SignInProvider = Schemas['SignInProvider'];

/** The server waits up to 10 s each for the provider's discovery document and its tokens. */
const PROVIDER_TIMEOUT_MS = 25_000;

export interface ProviderSignInApi {
  listProviders(serverUrl: string): Promise<SignInProvider[]>;
  startSignIn(
    serverUrl: string,
    provider: SignInProvider,
    codeChallenge: string,
  ): Promise<Schemas['ConsentStart']>;
  completeSignIn(
    serverUrl: string,
    proof: Schemas['ConsentProof'],
  ): Promise<Schemas['ProviderSignInResult']>;
  confirmSignIn(
    serverUrl: string,
    body: {linkToken: string; email: string; code: string},
  ): Promise<Schemas['SignInResult']>;
}

export function createProviderSignInApi(api: ApiClient): ProviderSignInApi {
  return {
    listProviders: async serverUrl =>
      (await api.requestPublic(serverUrl, 'get', '/auth/providers', {})).items,
    startSignIn: (serverUrl, provider, codeChallenge) =>
      api.requestPublic(serverUrl, 'post', '/auth/providers/start', {
        body: {provider, codeChallenge},
      }),
    completeSignIn: (serverUrl, body) =>
      api.requestPublic(serverUrl, 'post', '/auth/providers/complete', {
        body,
        timeoutMs: PROVIDER_TIMEOUT_MS,
      }),
    confirmSignIn: (serverUrl, body) =>
      api.requestPublic(serverUrl, 'post', '/auth/providers/confirm', {body}),
  };
}
