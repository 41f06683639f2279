import {z} from 'zod';
import type {PlatformAdapters} from '../../platform';
import type {Unsubscribe} from '../../platform/types';
import type {Schemas} from '../../types/api';
import {runDetached} from '../../utils/logError';
import {parseJson} from '../../utils/parseJson';
import {parseReturnLink} from './parseReturnLink';

const STORAGE_KEY = 'consent.flow';

const recordSchema = z.object({
  formatVersion: z.literal(1),
  recoveryKey: z.string(),
  title: z.string(),
  flowId: z.string(),
  codeVerifier: z.string(),
});

type StoredFlow = Omit<z.infer<typeof recordSchema>, 'formatVersion'>;

export interface RecoveredFlow {
  title: string;
  proof: Schemas['ConsentProof'];
}

/** The system may end the app while its browser is in front. This keeps the flow's verifier. */
export interface FlowRecovery {
  storeFlow(flow: StoredFlow): Promise<void>;
  removeFlow(): Promise<void>;
  /** Calls `listener` once if a flow that an earlier process stored with `recoveryKey` returns. */
  subscribeToRecoveredFlow(
    recoveryKey: string,
    listener: (flow: RecoveredFlow) => void,
  ): Unsubscribe;
}

export function createFlowRecovery({browser, secureStorage}: PlatformAdapters): FlowRecovery {
  /** The flows that this process has started or recovered. */
  const ownFlowIds = new Set<string>();

  function removeFlow(): Promise<void> {
    return secureStorage.removeSecret(STORAGE_KEY);
  }

  return {
    removeFlow,

    storeFlow(flow) {
      ownFlowIds.add(flow.flowId);
      return secureStorage.setSecret(STORAGE_KEY, JSON.stringify({formatVersion: 1, ...flow}));
    },

    subscribeToRecoveredFlow(recoveryKey, listener) {
      let isSubscribed = true;

      async function recoverFlow(link: string | null): Promise<void> {
        const {flowId, code} = parseReturnLink(link ?? '');
        if (!flowId || !code) {
          return;
        }
        const flow = parseJson(await secureStorage.getSecret(STORAGE_KEY), recordSchema);
        const isMatch = flow?.flowId === flowId && flow.recoveryKey === recoveryKey;
        if (isMatch && isSubscribed && !ownFlowIds.has(flowId)) {
          ownFlowIds.add(flowId);
          listener({title: flow.title, proof: {flowId, code, codeVerifier: flow.codeVerifier}});
          await removeFlow();
        }
      }

      runDetached('Recovering a consent flow', browser.getInitialLink().then(recoverFlow));
      const unsubscribe = browser.subscribeToLinks(link =>
        runDetached('Recovering a consent flow', recoverFlow(link)),
      );
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}
