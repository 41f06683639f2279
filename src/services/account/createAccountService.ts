import type {Schemas} from '../../types/api';
import {logError} from '../../utils/logError';
import {ApiError} from '../api/ApiError';
import type {CoreServices} from '../createCoreServices';
import type {Outbox} from '../outbox/createOutbox';
import type {Scanner} from '../scanner/createScanner';
import type {UploadQueue} from '../uploads/createUploadQueue';

export type WorkspaceOutcome = Schemas['WorkspaceOutcome'];

export interface AccountService {
  renameUser(displayName: string): Promise<void>;
  listDeletionOutcomes(): Promise<WorkspaceOutcome[]>;
  /** `outcomes` are those that the user has confirmed. Also deletes the account's unsent data. */
  deleteAccount(accountKey: string, outcomes: WorkspaceOutcome[]): Promise<void>;
}

interface UnsentDataOwners {
  uploadQueue: UploadQueue;
  scanner: Scanner;
  outboxes: Outbox<unknown>[];
}

export function createAccountService(
  {api, events, session}: CoreServices,
  {uploadQueue, scanner, outboxes}: UnsentDataOwners,
): AccountService {
  /** Adopts a display name that was changed on another device. */
  async function refreshUser(): Promise<void> {
    const previousUser = session.getState().account?.user;
    const user = await api.request('get', '/me', {});
    // A rename on this device during the request is newer than the response.
    const isCurrent = session.getState().account?.user === previousUser;
    if (isCurrent && user.displayName !== previousUser?.displayName) {
      await session.setUser(user);
    }
  }

  // The next connection repeats a failed request.
  events.subscribeToReconnect(() =>
    refreshUser().catch(
      error => error instanceof ApiError || logError('Refreshing the user', error),
    ),
  );

  return {
    async renameUser(displayName) {
      await session.setUser(await api.request('patch', '/me', {body: {displayName}}));
    },

    listDeletionOutcomes: async () => (await api.request('get', '/me/deletion', {})).items,

    async deleteAccount(accountKey, outcomes) {
      const deletedWorkspaceIds = outcomes
        .filter(({outcome}) => outcome === 'deleted')
        .map(({workspaceId}) => workspaceId);
      // An outbox lists its entries only while their account is signed in.
      const entryRemovals = outboxes.flatMap(outbox =>
        outbox.getState().map(entry => () => outbox.removeEntry(entry.id)),
      );
      await api.request('post', '/me/deletion', {accountKey, body: {deletedWorkspaceIds}});
      await Promise.all([
        session.signOut('deleted'),
        uploadQueue.deleteAccountItems(accountKey),
        scanner.deleteDrafts(accountKey),
        ...entryRemovals.map(removeEntry => removeEntry()),
      ]).catch(error => logError('Deleting the device data of a deleted account', error));
    },
  };
}
