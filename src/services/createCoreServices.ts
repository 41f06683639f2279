import type {QueryClient} from '@tanstack/react-query';
import type {AxiosAdapter} from 'axios';
import type {PlatformAdapters} from '../platform';
import {createEmitter, type Emitter} from '../utils/createEmitter';
import {createStore} from '../utils/createStore';
import {runDetached} from '../utils/logError';
import {hasErrorCode, isTransientError} from './api/ApiError';
import {type AuthApi, createAuthApi} from './api/authApi';
import {type ApiClient, createApiClient, type Credentials} from './api/createApiClient';
import {createQueryClient} from './api/createQueryClient';
import {createEventsClient, type EventsClient} from './events/createEventsClient';
import {type AppearanceSetting, createAppearancePreference} from './preferences/appearance';
import type {Preference} from './preferences/createPreference';
import {createSession, type Session} from './session/createSession';
import {createTokenRevoker} from './session/createTokenRevoker';

/** The services that every feature depends on. */
export interface CoreServices {
  platform: PlatformAdapters;
  api: ApiClient;
  authApi: AuthApi;
  session: Session;
  events: EventsClient;
  queryClient: QueryClient;
  appearance: Preference<AppearanceSetting>;
  /** Emits when the app returns to the foreground. */
  foreground: Emitter<void>;
}

export interface ServiceOptions {
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
}

export function createCoreServices(
  platform: PlatformAdapters,
  {httpAdapter}: ServiceOptions,
): CoreServices {
  const credentialStore = createStore<Credentials | null>(null);
  const api = createApiClient({getCredentials: credentialStore.getState, httpAdapter});
  const authApi = createAuthApi(api);
  const tokenRevoker = createTokenRevoker(platform.secureStorage, authApi);
  const session = createSession({platform, authApi, credentialStore, tokenRevoker});
  const events = createEventsClient({platform, credentialStore, onUnauthorized: expireSession});
  const queryClient = createQueryClient();
  const foreground = createEmitter();

  function expireSession(): void {
    runDetached('Ending the expired session', session.signOut('expired'));
  }

  function refreshWorkspaces(): void {
    // The next connection of the event stream retries after a transient failure or a sign-in.
    const refresh = session
      .refreshWorkspaces()
      .catch(error =>
        isTransientError(error) || hasErrorCode(error, 'signed_out', 'unauthenticated')
          ? undefined
          : Promise.reject(error),
      );
    runDetached('Refreshing workspaces', refresh);
  }

  function revokePendingTokens(): void {
    runDetached('Revoking signed-out tokens', tokenRevoker.revokePendingTokens());
  }

  api.subscribeToAccessFailures(({status, problem}) => {
    if (status === 401) {
      expireSession();
    } else if (typeof problem.workspaceId === 'string') {
      runDetached('Removing the workspace', session.removeWorkspace(problem.workspaceId));
    } else {
      refreshWorkspaces();
    }
  });
  events.subscribe(event => event.type === 'access.changed' && refreshWorkspaces());
  events.subscribeToReconnect(() => {
    refreshWorkspaces();
    revokePendingTokens();
    queryClient.invalidateQueries(undefined, {cancelRefetch: false});
  });
  session.subscribeToEvents(event => {
    if (event.type === 'signedOut') {
      queryClient.clear();
    } else if (event.type === 'workspaceRemoved') {
      queryClient.removeQueries({predicate: query => query.queryKey.includes(event.workspaceId)});
    }
  });
  platform.network.subscribe(isOnline => isOnline && revokePendingTokens());
  foreground.subscribe(() => {
    events.reopenStream();
    revokePendingTokens();
    session.restoreSession();
  });

  const appearance = createAppearancePreference(platform.keyValueStorage);
  return {platform, api, authApi, session, events, queryClient, appearance, foreground};
}
