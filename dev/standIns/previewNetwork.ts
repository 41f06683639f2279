import axios, {type AxiosAdapter, AxiosError} from 'axios';
import type {Network} from '../../src/platform/Network';
import {createEmitter} from '../../src/utils/createEmitter';

const AIRPLANE_MODE_KEY = 'preview/airplaneMode';

/** A network with an airplane mode that survives a reload and blocks only the app's requests. */
export interface PreviewNetwork extends Network {
  setOnline(isOnline: boolean): void;
  /** `fetch` that rejects while offline, and when the device goes offline. */
  fetchResource(url: string, init?: RequestInit): Promise<Response>;
  httpAdapter: AxiosAdapter;
}

export function createPreviewNetwork(): PreviewNetwork {
  const changeEmitter = createEmitter<boolean>();
  const sendWithXhr = axios.getAdapter('xhr');
  let connectionController = new AbortController();

  function isOnline(): boolean {
    return navigator.onLine && localStorage.getItem(AIRPLANE_MODE_KEY) !== 'true';
  }

  function reportChange(): void {
    changeEmitter.emit(isOnline());
    if (!isOnline()) {
      connectionController.abort();
      connectionController = new AbortController();
    }
  }

  function createRequestSignal(callerSignal?: AbortSignal | null): AbortSignal {
    const connectionSignal = isOnline() ? connectionController.signal : AbortSignal.abort();
    return AbortSignal.any(callerSignal ? [connectionSignal, callerSignal] : [connectionSignal]);
  }

  window.addEventListener('online', reportChange);
  window.addEventListener('offline', reportChange);
  return {
    isOnline,
    subscribe: changeEmitter.subscribe,
    setReachabilityUrl() {},
    async refreshState() {},
    setOnline(shouldBeOnline) {
      localStorage.setItem(AIRPLANE_MODE_KEY, String(!shouldBeOnline));
      reportChange();
    },
    fetchResource: (url, init) => fetch(url, {...init, signal: createRequestSignal(init?.signal)}),
    async httpAdapter(config) {
      const signal = createRequestSignal(config.signal as AbortSignal | undefined);
      try {
        signal.throwIfAborted();
        return await sendWithXhr({...config, signal});
      } catch (error) {
        // axios replaces the rejection with a cancellation when it was the caller who aborted.
        throw signal.aborted ? new AxiosError('Network Error', AxiosError.ERR_NETWORK) : error;
      }
    },
  };
}
