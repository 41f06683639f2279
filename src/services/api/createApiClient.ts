import axios, {type AxiosAdapter, type AxiosProgressEvent} from 'axios';
import type {Unsubscribe} from '../../platform/types';
import {createEmitter} from '../../utils/createEmitter';
import {ApiError} from './ApiError';
import {convertToApiError} from './convertToApiError';
import type {ApiPath, HttpMethod, RequestInput, ResponseBody} from './operationTypes';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface Credentials {
  accountKey: string;
  serverUrl: string;
  token: string;
}

export interface RequestOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Defaults to `REQUEST_TIMEOUT_MS`. 0 disables the timeout. */
  timeoutMs?: number;
  onUploadProgress?(event: AxiosProgressEvent): void;
  /** Rejects with `signed_out` unless this account is signed in. Set it for queued work. */
  accountKey?: string;
}

export interface ApiClient {
  /** Sends a request as the signed-in account. Rejects with `ApiError`. */
  request<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    input: RequestInput<Method, Path> & RequestOptions,
  ): Promise<ResponseBody<Method, Path>>;
  /** Sends a request to `serverUrl` without the session token. Rejects with `ApiError`. */
  requestPublic<Method extends HttpMethod, Path extends ApiPath<Method>>(
    serverUrl: string,
    method: Method,
    path: Path,
    input: RequestInput<Method, Path> & RequestOptions,
  ): Promise<ResponseBody<Method, Path>>;
  /** Returns the URL and headers for a download or a stream. Throws `signed_out`. */
  getAuthorizedRequest(path: string): {url: string; headers: Record<string, string>};
  /** Reports each 401 and each 403 `membership_revoked` that the current session receives. */
  subscribeToAccessFailures(listener: (error: ApiError) => void): Unsubscribe;
}

interface ApiClientDependencies {
  getCredentials(): Credentials | null;
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
}

interface UntypedInput extends RequestOptions {
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

function expandPath(template: string, parameters: unknown): string {
  const values = (parameters ?? {}) as Record<string, string | number>;
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(values[name])),
  );
}

function isAccessFailure(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 401 || error.code === 'membership_revoked');
}

export function getAuthorizationHeader(token: string): Record<string, string> {
  return {Authorization: `Bearer ${token}`};
}

export function createApiClient({getCredentials, httpAdapter}: ApiClientDependencies): ApiClient {
  const accessFailureEmitter = createEmitter<ApiError>();
  const http = axios.create({
    adapter: httpAdapter,
    transitional: {clarifyTimeoutError: true},
    // Serialises arrays as `tag=a&tag=b`.
    paramsSerializer: {indexes: null},
  });
  http.interceptors.response.use(
    response => {
      const hasJsonBody = typeof response.data === 'object' && response.data !== null;
      if (!hasJsonBody && (response.status === 200 || response.data)) {
        throw new ApiError('unexpected_response', {status: response.status});
      }
      return response;
    },
    error => Promise.reject(convertToApiError(error)),
  );

  async function sendRequest<Body>(
    serverUrl: string,
    method: HttpMethod,
    path: string,
    input: UntypedInput,
  ): Promise<Body> {
    // React Native adds the multipart boundary, but axios would otherwise label the body URL-encoded.
    const formHeaders = input.body instanceof FormData && {'Content-Type': 'multipart/form-data'};
    const response = await http.request<Body>({
      baseURL: serverUrl,
      method,
      url: expandPath(path, input.path),
      params: input.query,
      data: input.body,
      headers: {...formHeaders, ...input.headers},
      signal: input.signal,
      timeout: input.timeoutMs ?? REQUEST_TIMEOUT_MS,
      onUploadProgress: input.onUploadProgress,
    });
    return response.data;
  }

  function requireCredentials(accountKey?: string): Credentials {
    const credentials = getCredentials();
    if (!credentials || (accountKey !== undefined && accountKey !== credentials.accountKey)) {
      throw new ApiError('signed_out');
    }
    return credentials;
  }

  async function sendAuthorizedRequest<Body>(
    method: HttpMethod,
    path: string,
    input: UntypedInput,
  ): Promise<Body> {
    const {accountKey, serverUrl, token} = requireCredentials(input.accountKey);
    const headers = {...input.headers, ...getAuthorizationHeader(token)};
    try {
      const body = await sendRequest<Body>(serverUrl, method, path, {...input, headers});
      // A response that outlives its account must not reach the next account's state.
      requireCredentials(accountKey);
      return body;
    } catch (error) {
      if (getCredentials()?.token === token && isAccessFailure(error)) {
        accessFailureEmitter.emit(error);
      }
      throw error;
    }
  }

  return {
    request: sendAuthorizedRequest,
    requestPublic: sendRequest,
    getAuthorizedRequest(path) {
      const {serverUrl, token} = requireCredentials();
      return {url: serverUrl + path, headers: getAuthorizationHeader(token)};
    },
    subscribeToAccessFailures: accessFailureEmitter.subscribe,
  };
}
