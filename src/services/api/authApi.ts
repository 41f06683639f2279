import type {Schemas} from '../../types/api';
import {ApiError} from './ApiError';
import {type ApiClient, getAuthorizationHeader} from './createApiClient';

export interface AuthApi {
  /** Rejects unless a Slipstack server answers at `serverUrl`. */
  checkServer(serverUrl: string): Promise<void>;
  requestCode(serverUrl: string, email: string): Promise<void>;
  verifyCode(serverUrl: string, email: string, code: string): Promise<Schemas['SignInResult']>;
  revokeSession(serverUrl: string, token: string): Promise<void>;
  listWorkspaces(): Promise<Schemas['WorkspaceList']>;
}

export function createAuthApi(api: ApiClient): AuthApi {
  return {
    checkServer: serverUrl => api.requestPublic(serverUrl, 'get', '/health', {}),
    requestCode: (serverUrl, email) =>
      api.requestPublic(serverUrl, 'post', '/auth/email/start', {body: {email}}),
    verifyCode: (serverUrl, email, code) =>
      api.requestPublic(serverUrl, 'post', '/auth/email/verify', {body: {email, code}}),
    revokeSession: (serverUrl, token) =>
      api.requestPublic(serverUrl, 'post', '/auth/sign-out', {
        headers: getAuthorizationHeader(token),
      }),
    async listWorkspaces() {
      const workspaceList = await api.request('get', '/workspaces', {});
      // A workspace that is missing from this list has its cache deleted.
      if (!Array.isArray(workspaceList.items)) {
        throw new ApiError('unexpected_response');
      }
      return workspaceList;
    },
  };
}
