import type {PlatformAdapters} from '../../platform';
import type {Schemas} from '../../types/api';
import {createStore, type ReadableStore} from '../../utils/createStore';
import {logError, runDetached} from '../../utils/logError';
import {ApiError, isTransientError} from '../api/ApiError';
import type {ErrorMessages} from '../api/getErrorMessage';
import {createFlowRecovery, type FlowRecovery} from './createFlowRecovery';
import {createPkcePair} from './createPkcePair';
import {parseReturnLink} from './parseReturnLink';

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
  /**
   * Names the feature and its server or account. If the app is ended while the page is open in the
   * system browser, the proof goes to `subscribeToRecoveredFlow` with this key.
   */
  recoveryKey?: string;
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
export interface ConsentService
  extends ReadableStore<ConsentPage | null>, Pick<FlowRecovery, 'subscribeToRecoveredFlow'> {
  /** Shows a page that redirects to our server, then passes the proof to `complete`. */
  requestConsent<Result>(
    request: ConsentRequest & {complete(proof: ConsentProof): Promise<Result>},
  ): Promise<Result | null>;
  /** Shows a page that does not redirect, until `poll` resolves to a result. */
  pollConsent<Result>(
    request: ConsentRequest & {poll(proof: Omit<ConsentProof, 'code'>): Promise<Result | null>},
  ): Promise<Result | null>;
}

export function createConsentService(platform: PlatformAdapters): ConsentService {
  const {browser, device} = platform;
  const recovery = createFlowRecovery(platform);
  const pageStore = createStore<ConsentPage | null>(null);

  /** `code` resolves to the returned code, or to null when the page is closed without one. */
  async function openPage({title, recoveryKey, start}: ConsentRequest): Promise<{
    page: ConsentPage;
    codeVerifier: string;
    code: Promise<string | null>;
  }> {
    const {codeVerifier, codeChallenge} = createPkcePair(device);
    const started = await start(codeChallenge);
    const isRecoverable = recoveryKey !== undefined && started.browser === 'system';
    if (isRecoverable) {
      await recovery
        .storeFlow({recoveryKey, title, flowId: started.flowId, codeVerifier})
        .catch(error => logError('Storing the consent flow', error));
    }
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
        const {flowId, code, error} = parseReturnLink(link);
        if (error !== null) {
          settle(
            error === 'cancelled'
              ? null
              : new ApiError(error === 'expired' ? 'consent_expired' : 'consent_failed'),
          );
        } else if (flowId === started.flowId) {
          settle(code);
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
        if (isRecoverable) {
          runDetached('Removing the consent flow', recovery.removeFlow());
        }
      }
      return value instanceof ApiError ? Promise.reject(value) : value;
    });
    return {page, codeVerifier, code};
  }

  return {
    getState: pageStore.getState,
    subscribe: pageStore.subscribe,
    subscribeToRecoveredFlow: recovery.subscribeToRecoveredFlow,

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
