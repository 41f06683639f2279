import {runDetached} from '../../utils/logError';
import type {CoreServices} from '../createCoreServices';
import type {UploadQueue} from '../uploads/createUploadQueue';
import {type Batch, createBatch} from './createBatch';
import {createPageRenderer} from './createPageRenderer';
import {createDraftEditor, type DraftEditor} from './drafts/createDraftEditor';
import {getAccountDraftsDirectory} from './drafts/draftStorage';

export interface Scanner {
  /** Returns the same editor for the same arguments. Its state is empty until `loadDraft`. */
  getDraftEditor(accountKey: string, workspaceId: string): DraftEditor;
  /** Counts the account's unfinished scans in all workspaces. */
  getDraftCount(accountKey: string): number;
  /** Discards the unfinished scans of a deleted account. */
  deleteDrafts(accountKey: string): Promise<void>;
  createBatch(accountKey: string, workspaceId: string): Batch;
}

export function createScanner(
  {platform, session}: Pick<CoreServices, 'platform' | 'session'>,
  uploadQueue: UploadQueue,
): Scanner {
  const {fileStorage} = platform;
  const renderer = createPageRenderer(platform.photoProcessor);
  const editors = new Map<string, DraftEditor>();

  function getDraftEditor(accountKey: string, workspaceId: string): DraftEditor {
    const key = `${accountKey}/${workspaceId}`;
    const editor =
      editors.get(key) ??
      createDraftEditor({platform, uploadQueue, renderer}, accountKey, workspaceId);
    editors.set(key, editor);
    return editor;
  }

  /**
   * Nobody can open the draft of a workspace that the account has left, so it is queued. There it
   * fails, and the user can move it, save a copy or delete it.
   */
  async function restoreDrafts(accountKey: string): Promise<void> {
    const entries = await fileStorage.listDirectory(getAccountDraftsDirectory(accountKey));
    for (const {name: workspaceId} of entries) {
      const {account, workspaces} = session.getState();
      const isRemoved =
        account?.key === accountKey && workspaces?.every(({id}) => id !== workspaceId);
      const editor = getDraftEditor(accountKey, workspaceId);
      await (isRemoved ? editor.submitDraft() : editor.loadDraft());
    }
  }

  let previousState = session.getState();
  session.subscribe(() => {
    const state = session.getState();
    const hasChanged =
      state.account?.key !== previousState.account?.key ||
      state.workspaces !== previousState.workspaces;
    previousState = state;
    if (state.account && hasChanged) {
      runDetached('Restoring unfinished scans', restoreDrafts(state.account.key));
    }
  });

  return {
    getDraftEditor,
    getDraftCount: accountKey =>
      [...editors].filter(
        ([key, editor]) => key.startsWith(`${accountKey}/`) && editor.getState().mode,
      ).length,
    async deleteDrafts(accountKey) {
      for (const {name} of await fileStorage.listDirectory(getAccountDraftsDirectory(accountKey))) {
        await getDraftEditor(accountKey, name).discardDraft();
      }
    },
    createBatch: (accountKey, workspaceId) =>
      createBatch({fileStorage, uploadQueue, renderer}, accountKey, workspaceId),
  };
}
