import {z} from 'zod';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {createStore, type ReadableStore} from '../../utils/createStore';
import {runDetached} from '../../utils/logError';
import {parseJson} from '../../utils/parseJson';
import type {CoreServices} from '../createCoreServices';
import {getCachePrefix} from '../storageKeys';

const noticeSchema = z.object({workspaceId: z.string(), workspaceName: z.string()});
const recordSchema = z.object({formatVersion: z.literal(1), notices: z.array(noticeSchema)});

export type RemovalNotice = z.infer<typeof noticeSchema>;

/** The workspaces that the signed-in account has lost, until the user acknowledges each one. */
export interface RemovalNotices extends ReadableStore<RemovalNotice[]> {
  dismissNotice(workspaceId: string): void;
}

function getStorageKey(accountKey: string): string {
  return `${getCachePrefix(accountKey)}removalNotices`;
}

/** Notices are stored, because a background task can detect a removal while no screen is shown. */
export function createRemovalNotices(
  {platform: {keyValueStorage}, session}: CoreServices,
  isLeavingWorkspace: (workspaceId: string) => boolean,
): RemovalNotices {
  const store = createStore<RemovalNotice[]>([]);
  const runSerially = createSerialQueue();

  function isSignedIn(accountKey: string): boolean {
    return session.getState().account?.key === accountKey;
  }

  async function loadNotices(accountKey: string): Promise<void> {
    const record = parseJson(
      await keyValueStorage.getItem(getStorageKey(accountKey)),
      recordSchema,
    );
    if (record && isSignedIn(accountKey)) {
      store.setState(record.notices);
    }
  }

  /** Replaces the notice of `workspaceId` with `notice`, or deletes it when `notice` is omitted. */
  function replaceNotice(
    accountKey: string,
    workspaceId: string,
    notice?: RemovalNotice,
  ): Promise<void> {
    return runSerially(async () => {
      if (!isSignedIn(accountKey)) {
        return;
      }
      const otherNotices = store.getState().filter(other => other.workspaceId !== workspaceId);
      const notices = notice ? [...otherNotices, notice] : otherNotices;
      const storageKey = getStorageKey(accountKey);
      store.setState(notices);
      await (notices.length > 0
        ? keyValueStorage.setItem(storageKey, JSON.stringify({formatVersion: 1, notices}))
        : keyValueStorage.removeItem(storageKey));
    });
  }

  function dismissNotice(workspaceId: string): void {
    const {account} = session.getState();
    if (account) {
      runDetached('Deleting a removal notice', replaceNotice(account.key, workspaceId));
    }
  }

  session.subscribeToEvents(event => {
    if (event.type === 'workspaceRemoved') {
      const {account, workspaceId, workspaceName} = event;
      const notice = isLeavingWorkspace(workspaceId) ? undefined : {workspaceId, workspaceName};
      return replaceNotice(account.key, workspaceId, notice);
    }
    store.setState([]);
    // After `signedOut`, the session deletes the record once the pending writes have finished.
    return runSerially(async () => event.type === 'signedIn' && loadNotices(event.account.key));
  });

  return {getState: store.getState, subscribe: store.subscribe, dismissNotice};
}
