import type {PlatformAdapters} from '../../platform';
import type {Schemas} from '../../types/api';
import {createStore, type ReadableStore} from '../../utils/createStore';
import {ApiError, isTransientError} from '../api/ApiError';
import type {ErrorMessages} from '../api/getErrorMessage';
import {createPkcePair} from './createPkcePair';

export const CONSENT_RETURN_URL = 'slipstack://consent';
const POLL_INTERVAL_MS = 2000;

export const CONSENT_MESSAGES: ErrorMessages = {
  consent_expired: 'That took too long and has expired. Please try again.',
  consent_failed: 'The other service didn’t give access. Please try again.',
  provider_unavailable: 'The other service isn’t answering right now. Please try again shortly.',
  browser_unavailable: 'We couldn’t open a browser on this device.',
};

type ConsentProof = Schemas['ConsentProof'];
type ConsentStart = Schemas['ConsentStart'];

export interface ConsentRequest {
  /** The name of the service whose page opens. */
  title: string;
  start(codeChallenge: string): Promise<ConsentStart>;
}

/** The consent page that is open. */
export interface ConsentPage extends ConsentStart {
  title: string;
  /** Takes a `slipstack://consent` link. Links of other flows are ignored. */
  handleReturn(link: string): void;
  openSystemBrowser(): void;
  cancel(): void;
}

/** Both methods resolve to null when the user cancels, and otherwise reject with `ApiError`. */
export interface ConsentService extends ReadableStore<ConsentPage | null> {
  /** Shows a page that redirects to our server, then passes the proof to `complete`. */
  requestConsent<Result>(
    request: ConsentRequest & {complete(proof: ConsentProof): Promise<Result>},
  ): Promise<Result | null>;
  /** Shows a page that does not redirect, until `poll` resolves to a result. */
  pollConsent<Result>(
    request: ConsentRequest & {poll(proof: Omit<ConsentProof, 'code'>): Promise<Result | null>},
  ): Promise<Result | null>;
}

export function createConsentService({browser, device}: PlatformAdapters): ConsentService {
  const pageStore = createStore<ConsentPage | null>(null);

  /** `code` resolves to the returned code, or to null when the page is closed without one. */
  async function openPage({title, start}: ConsentRequest): Promise<{
    page: ConsentPage;
    codeVerifier: string;
    code: Promise<string | null>;
  }> {
    const {codeVerifier, codeChallenge} = createPkcePair(device);
    const started = await start(codeChallenge);
    pageStore.getState()?.cancel();

    let settle: (outcome: string | null | ApiError) => void;
    const outcome = new Promise<string | null | ApiError>(resolve => (settle = resolve));
    const page: ConsentPage = {
      ...started,
      title,
      cancel: () => settle(null),
      openSystemBrowser() {
        browser
          .openSystemBrowser(started.url)
          .catch(() => settle(new ApiError('browser_unavailable')));
      },
      handleReturn(link) {
        const parameters = new URLSearchParams(
          link.startsWith(CONSENT_RETURN_URL) ? link.split('?')[1] : '',
        );
        const error = parameters.get('error');
        if (error !== null) {
          settle(
            error === 'cancelled'
              ? null
              : new ApiError(error === 'expired' ? 'consent_expired' : 'consent_failed'),
          );
        } else if (parameters.get('flowId') === started.flowId) {
          settle(parameters.get('code'));
        }
      },
    };
    const unsubscribe = browser.subscribeToLinks(page.handleReturn);
    pageStore.setState(page);
    if (started.browser === 'system') {
      page.openSystemBrowser();
    }
    const code = outcome.then(value => {
      unsubscribe();
      if (pageStore.getState() === page) {
        pageStore.setState(null);
      }
      return value instanceof ApiError ? Promise.reject(value) : value;
    });
    return {page, codeVerifier, code};
  }

  return {
    getState: pageStore.getState,
    subscribe: pageStore.subscribe,

    async requestConsent(request) {
      const {page, codeVerifier, code: pendingCode} = await openPage(request);
      const code = await pendingCode;
      return code === null ? null : request.complete({flowId: page.flowId, code, codeVerifier});
    },

    async pollConsent(request) {
      const {page, codeVerifier, code} = await openPage(request);
      try {
        for (let isOpen = true; isOpen;) {
          // After the page is closed, one last poll catches a consent that was just given.
          isOpen = await Promise.race([
            code.then(() => false),
            new Promise<boolean>(resolve => setTimeout(() => resolve(true), POLL_INTERVAL_MS)),
          ]);
          const result = await request
            .poll({flowId: page.flowId, codeVerifier})
            .catch(error => (isTransientError(error) ? null : Promise.reject(error)));
          if (result !== null) {
            return result;
          }
        }
        return null;
      } finally {
        page.cancel();
      }
    },
  };
}
