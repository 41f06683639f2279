import type {PlatformAdapters} from '../../platform';
import type {Unsubscribe} from '../../platform/types';
import type {User, Workspace} from '../../types/api';
import {createEmitter} from '../../utils/createEmitter';
import {createStore, type ReadableStore, type Store} from '../../utils/createStore';
import {logError, runDetached} from '../../utils/logError';
import type {AuthApi} from '../api/authApi';
import type {Credentials} from '../api/createApiClient';
import {CACHE_ROOT_PREFIX, getAccountKey, getCachePrefix} from '../storageKeys';
import type {TokenRevoker} from './createTokenRevoker';
import {createWorkspaceList, type WorkspaceList} from './createWorkspaceList';
import {deleteCachedData} from './deleteCachedData';
import {createSessionStorage, type SessionRecord} from './sessionStorage';
import type {Account, SessionEvent, SessionState, SignOutReason} from './types';

export interface Session extends ReadableStore<SessionState>, WorkspaceList {
  /** Loads the stored session. Retries while `status` is `locked`; otherwise it is idempotent. */
  restoreSession(): Promise<void>;
  /** Sets the server for the next sign-in. `serverUrl` is a result of `parseServerUrl`. */
  setServerUrl(serverUrl: string): Promise<void>;
  /**
   * Stores the result of any sign-in method and loads the account's workspaces. `serverUrl` is the
   * server that issued the token, by default the one of `setServerUrl`.
   */
  completeSignIn(result: {token: string; user: User}, serverUrl?: string): Promise<void>;
  signOut(reason?: SignOutReason): Promise<void>;
  setUser(user: User): Promise<void>;
  /** After `signedOut` and `workspaceRemoved`, the cache is deleted once `listener` has settled. */
  subscribeToEvents(listener: (event: SessionEvent) => unknown): Unsubscribe;
}

interface SessionDependencies {
  platform: PlatformAdapters;
  authApi: AuthApi;
  /** Written by the session and read by the API client. */
  credentialStore: Store<Credentials | null>;
  tokenRevoker: TokenRevoker;
}

const NO_ACCOUNT = {
  account: null,
  workspaces: null,
  activeWorkspaceId: null,
  invitations: [],
  needsWorkspaceChoice: false,
  signOutReason: null,
};

export function createSession(dependencies: SessionDependencies): Session {
  const {platform, authApi, credentialStore, tokenRevoker} = dependencies;
  const storage = createSessionStorage(platform);
  const store = createStore<SessionState>({status: 'restoring', serverUrl: null, ...NO_ACCOUNT});
  const eventEmitter = createEmitter<SessionEvent>();
  const workspaceList = createWorkspaceList({
    authApi,
    getState: store.getState,
    updateState,
    persistState,
    onWorkspaceRemoved,
  });
  let pendingRestore: Promise<void> | null = null;

  function updateState(changes: Partial<SessionState>): void {
    if (changes.serverUrl && changes.serverUrl !== store.getState().serverUrl) {
      platform.network.setReachabilityUrl(`${changes.serverUrl}/health`);
    }
    store.setState({...store.getState(), ...changes});
  }

  async function persistState(): Promise<void> {
    const {account, workspaces, activeWorkspaceId} = store.getState();
    if (account) {
      const {serverUrl, user} = account;
      await storage.writeRecord({serverUrl, user, workspaces, activeWorkspaceId});
    }
  }

  function emitEvent(event: SessionEvent): Promise<void> {
    return eventEmitter
      .emitAndWait(event)
      .catch(error => logError(`Handling session event ${event.type}`, error));
  }

  function activateAccount(record: SessionRecord, token: string, isRestored: boolean): void {
    const {serverUrl, user, workspaces, activeWorkspaceId} = record;
    const account = {key: getAccountKey(serverUrl, user.id), serverUrl, user};
    credentialStore.setState({accountKey: account.key, serverUrl, token});
    updateState({
      ...NO_ACCOUNT,
      status: 'signedIn',
      serverUrl,
      account,
      workspaces,
      activeWorkspaceId,
    });
    emitEvent({type: 'signedIn', account, isRestored});
  }

  async function loadStoredSession(): Promise<void> {
    try {
      const record = await storage.readRecord();
      const token = record && (await storage.readToken());
      if (record && token) {
        activateAccount(record, token, true);
        return;
      }
      // Completes a sign-out that was interrupted.
      await deleteCachedData(platform, CACHE_ROOT_PREFIX);
      const serverUrl = (await storage.readServerUrl()) ?? platform.device.defaultServerUrl;
      updateState({status: 'signedOut', serverUrl});
    } catch (error) {
      logError('Reading the stored session', error);
      updateState({status: 'locked'});
    }
  }

  async function restoreSession(): Promise<void> {
    const {status} = store.getState();
    if (status === 'restoring' || status === 'locked') {
      pendingRestore ??= loadStoredSession().finally(() => {
        pendingRestore = null;
      });
      await pendingRestore;
    }
  }

  async function onWorkspaceRemoved(account: Account, {id, name}: Workspace): Promise<void> {
    await emitEvent({type: 'workspaceRemoved', account, workspaceId: id, workspaceName: name});
    await deleteCachedData(platform, getCachePrefix(account.key, id));
  }

  async function completeSignIn(
    {token, user}: {token: string; user: User},
    serverUrl = store.getState().serverUrl,
  ): Promise<void> {
    if (!serverUrl) {
      throw new Error('completeSignIn requires a serverUrl; call setServerUrl first');
    }
    const record = {serverUrl, user, workspaces: null, activeWorkspaceId: null};
    await storage.writeServerUrl(serverUrl);
    // A record left by a failed sign-out must never be restored together with the new token.
    await storage.removeSession();
    await storage.writeToken(token);
    await storage.writeRecord(record);
    activateAccount(record, token, false);
    await workspaceList
      .refreshWorkspaces()
      .catch(error => logError('Loading workspaces after sign-in', error));
  }

  async function signOut(reason: SignOutReason = 'requested'): Promise<void> {
    const {account} = store.getState();
    const credentials = credentialStore.getState();
    const serverUrl =
      account?.serverUrl ?? (await storage.readServerUrl()) ?? platform.device.defaultServerUrl;
    credentialStore.setState(null);
    updateState({...NO_ACCOUNT, status: 'signedOut', serverUrl, signOutReason: reason});
    await Promise.all([
      storage.removeSession(),
      account &&
        emitEvent({type: 'signedOut', account, reason}).then(() =>
          deleteCachedData(platform, getCachePrefix(account.key)),
        ),
    ]);
    if (credentials && reason === 'requested') {
      await tokenRevoker.addToken({serverUrl: credentials.serverUrl, token: credentials.token});
      runDetached('Revoking the session token', tokenRevoker.revokePendingTokens());
    }
  }

  return {
    ...workspaceList,
    getState: store.getState,
    subscribe: store.subscribe,
    subscribeToEvents: eventEmitter.subscribe,
    restoreSession,
    completeSignIn,
    signOut,
    async setServerUrl(serverUrl) {
      await storage.writeServerUrl(serverUrl);
      updateState({serverUrl, signOutReason: null});
    },
    async setUser(user) {
      const {account} = store.getState();
      if (account?.user.id === user.id) {
        updateState({account: {...account, user}});
        await persistState();
      }
    },
  };
}
