import {type AxiosAdapter, AxiosError, AxiosHeaders, type InternalAxiosRequestConfig} from 'axios';
import type {Network} from '../../src/platform/Network';
import type {FakeRequest, FakeResponse} from './routeRequest';

export interface RequestConnection {
  /** Aborts when the client cancels, times out or goes offline. */
  signal: AbortSignal;
  /** Reports upload progress to the client. `fraction` is 0 to 1. */
  reportProgress(fraction: number): void;
}

/** Resolves to null to drop the connection without a response. */
export type RequestHandler = (
  request: FakeRequest,
  connection: RequestConnection,
) => Promise<FakeResponse | null>;

const PROGRESS_TOTAL = 1000;

function convertRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const headerEntries = Object.entries(config.headers.toJSON(true));
  return {
    method: config.method ?? 'get',
    path: config.url ?? '',
    query: config.params ?? {},
    headers: Object.fromEntries(headerEntries.map(([name, value]) => [name.toLowerCase(), value])),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Creates an axios transport that honours the timeout, the abort signal and the network state. */
export function createHttpAdapter(network: Network, handleRequest: RequestHandler): AxiosAdapter {
  return async config => {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!network.isOnline()) {
      throw networkError;
    }
    const controller = new AbortController();
    const interruption = new Promise<never>((_, reject) => {
      controller.signal.addEventListener('abort', () => reject(controller.signal.reason));
    });
    const timeoutError = new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
    const timer = config.timeout
      ? setTimeout(() => controller.abort(timeoutError), config.timeout)
      : undefined;
    const unsubscribe = network.subscribe(isOnline => !isOnline && controller.abort(networkError));
    // axios replaces the rejection with its own cancellation error.
    config.signal?.addEventListener?.('abort', () => controller.abort(networkError));

    function reportProgress(fraction: number): void {
      const loaded = fraction * PROGRESS_TOTAL;
      config.onUploadProgress?.({
        loaded,
        total: PROGRESS_TOTAL,
        progress: fraction,
        bytes: loaded,
        lengthComputable: true,
      });
    }

    const connection = {signal: controller.signal, reportProgress};
    const result = await Promise.race([
      handleRequest(convertRequest(config), connection),
      interruption,
    ]).finally(() => {
      clearTimeout(timer);
      unsubscribe();
    });
    if (!result) {
      throw networkError;
    }
    const {status, body = '', headers} = result;
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = {status, statusText: '', data, headers: AxiosHeaders.from(headers), config};
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}
