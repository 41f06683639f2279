import type {PlatformAdapters} from '../../../platform';
import type {DirectoryEntry} from '../../../platform/FileStorage';
import {createUuid} from '../../../utils/createUuid';
import {logError} from '../../../utils/logError';
import {type Draft, type DraftPage, parseDraft, serializeDraft} from './draft';

const PHOTO_PREFIX = 'photo-';

/** The record and the files of one workspace's draft. The caller serialises the calls. */
export interface DraftStorage {
  /** Returns an unused path in the draft's directory. */
  createPath(kind: 'photo' | 'page'): string;
  /** Rebuilds a lost or damaged record from the photos, and drops pages whose photo is gone. */
  readDraft(): Promise<Draft | null>;
  writeDraft(draft: Draft): Promise<void>;
  /** Deletes the files that `draft` does not refer to. A failure is logged. */
  removeUnusedFiles(draft: Draft | null): Promise<void>;
  /** Needs no free space. */
  removeDraft(): Promise<void>;
}

/** Holds one directory for each workspace. */
export function getAccountDraftsDirectory(accountKey: string): string {
  return `drafts/${accountKey}`;
}

export function createDraftPage(photoPath: string): DraftPage {
  return {id: photoPath, photoPath, imagePath: photoPath, layout: null};
}

export function createDraftStorage(
  {
    device,
    fileStorage,
    keyValueStorage,
  }: Pick<PlatformAdapters, 'device' | 'fileStorage' | 'keyValueStorage'>,
  accountKey: string,
  workspaceId: string,
): DraftStorage {
  // The directory is also the key of the record.
  const directory = `${getAccountDraftsDirectory(accountKey)}/${workspaceId}`;

  function recoverDraft(entries: DirectoryEntry[]): Draft {
    const pages = entries
      .filter(({name}) => name.startsWith(PHOTO_PREFIX) && name.endsWith('.jpg'))
      .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
      .map(({name}) => createDraftPage(`${directory}/${name}`));
    return {localId: createUuid(device), mode: 'multipage', isSubmitted: false, pages};
  }

  async function removeUnusedFiles(draft: Draft | null): Promise<void> {
    const usedPaths = draft?.pages.flatMap(page => [page.photoPath, page.imagePath]) ?? [];
    for (const {name} of await fileStorage.listDirectory(directory)) {
      if (!usedPaths.includes(`${directory}/${name}`)) {
        await fileStorage.removePath(`${directory}/${name}`);
      }
    }
  }

  return {
    createPath: kind => `${directory}/${kind}-${createUuid(device)}.jpg`,
    writeDraft: draft => keyValueStorage.setItem(directory, serializeDraft(draft)),
    removeUnusedFiles: draft =>
      removeUnusedFiles(draft).catch(error =>
        logError(`Removing unused files from ${directory}`, error),
      ),

    async readDraft() {
      const entries = await fileStorage.listDirectory(directory);
      const draft = parseDraft(await keyValueStorage.getItem(directory)) ?? recoverDraft(entries);
      const paths = new Set(entries.map(({name}) => `${directory}/${name}`));
      const pages = draft.pages
        .filter(page => paths.has(page.photoPath))
        .map(page => (paths.has(page.imagePath) ? page : createDraftPage(page.photoPath)));
      return pages.length > 0 ? {...draft, pages} : null;
    },

    async removeDraft() {
      // Files go first, because photos without a record would be recovered as a new draft.
      await fileStorage.removePath(directory);
      // A record without files reads as no draft.
      await keyValueStorage
        .removeItem(directory)
        .catch(error => logError(`Removing the record ${directory}`, error));
    },
  };
}
