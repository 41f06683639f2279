import {MAX_PAGE_COUNT} from '../../../../server/src/domain/limits';
import type {PlatformAdapters} from '../../../platform';
import {createSerialQueue} from '../../../utils/createSerialQueue';
import {createStore, type ReadableStore} from '../../../utils/createStore';
import {createUuid} from '../../../utils/createUuid';
import {logError, runDetached} from '../../../utils/logError';
import type {UploadQueue} from '../../uploads/createUploadQueue';
import {FileRejectedError} from '../../uploads/FileRejectedError';
import {copyValidatedFile} from '../../uploads/pageFiles';
import type {PageRenderer, RenderedPage} from '../createPageRenderer';
import type {NewShot, PageEditor, ScanPage} from '../scanPage';
import type {ShotOutline} from '../viewfinder';
import {clearWarning, type Draft, type DraftPage, reorderPages} from './draft';
import {createDraftPage, createDraftStorage} from './draftStorage';

export interface DraftState {
  /** Null when there is no draft. */
  mode: Draft['mode'] | null;
  pages: ScanPage[];
}

/** The unfinished scan of one account in one workspace. Every change is stored before it is shown. */
export interface DraftEditor extends ReadableStore<DraftState>, PageEditor {
  /** Reads the stored draft and completes a handover that a kill interrupted. */
  loadDraft(): Promise<void>;
  /** Resolves once the photo is durable. Cropping follows in the background. */
  addPage(shot: NewShot, mode: Draft['mode']): Promise<void>;
  movePage(pageId: string, offset: number): Promise<void>;
  dismissWarning(pageId: string): Promise<void>;
  /** Crops the pages that a kill left uncropped. */
  cropPendingPages(): void;
  /** Queues the pages as one document. After a rejection the draft is unchanged. */
  submitDraft(): Promise<void>;
  discardDraft(): Promise<void>;
}

export interface DraftDependencies {
  platform: Pick<PlatformAdapters, 'device' | 'fileStorage' | 'keyValueStorage'>;
  uploadQueue: UploadQueue;
  renderer: PageRenderer;
}

export function createDraftEditor(
  {platform, uploadQueue, renderer}: DraftDependencies,
  accountKey: string,
  workspaceId: string,
): DraftEditor {
  const {fileStorage} = platform;
  const storage = createDraftStorage(platform, accountKey, workspaceId);
  const store = createStore<DraftState>({mode: null, pages: []});
  const runSerially = createSerialQueue();
  const renderings = new Map<string, Promise<void>>();
  let draft: Draft | null = null;
  let isLoaded = false;

  function publishState(): void {
    const pages = (draft?.pages ?? []).map(page => ({
      ...page,
      isProcessing: renderings.has(page.id),
    }));
    store.setState({mode: draft?.mode ?? null, pages});
  }

  function getPage(pageId: string): DraftPage {
    const page = draft?.pages.find(({id}) => id === pageId);
    if (!page) {
      throw new Error(`The draft has no page with pageId ${pageId}`);
    }
    return page;
  }

  async function savePages(pages: DraftPage[], mode = draft?.mode ?? 'multipage'): Promise<void> {
    const localId = draft?.localId ?? createUuid(platform.device);
    const nextDraft = pages.length > 0 ? {localId, mode, isSubmitted: false, pages} : null;
    await (nextDraft ? storage.writeDraft(nextDraft) : storage.removeDraft());
    draft = nextDraft;
  }

  async function handOverDraft({localId, mode, pages}: Draft): Promise<void> {
    const pageSources = pages.map(page => ({path: page.imagePath}));
    await uploadQueue.enqueueDocument({
      localId,
      accountKey,
      workspaceId,
      source: 'camera',
      mode,
      pages: pageSources,
    });
    draft = null;
    await storage.removeDraft().catch(error => logError('Removing a queued draft', error));
  }

  /** Runs `operation` alone and on the loaded draft, then removes the files that it left unused. */
  function changeDraft(operation: () => Promise<void>): Promise<void> {
    return runSerially(async () => {
      if (!isLoaded) {
        await uploadQueue.loadItems();
        draft = await storage.readDraft();
        isLoaded = true;
        if (draft?.isSubmitted) {
          await handOverDraft(draft).catch(error => logError('Queuing a finished draft', error));
        }
      }
      try {
        await operation();
      } finally {
        publishState();
        await storage.removeUnusedFiles(draft);
      }
    });
  }

  async function storeImage(pageId: string, {layout, base64Content}: RenderedPage): Promise<void> {
    if (draft?.pages.some(page => page.id === pageId)) {
      const imagePath = storage.createPath('page');
      await fileStorage.writeBase64(imagePath, base64Content);
      await savePages(
        draft.pages.map(page => (page.id === pageId ? {...page, imagePath, layout} : page)),
      );
    }
  }

  /** Rendering runs outside `changeDraft`, so that it never delays storing the next shot. */
  function startRendering(
    page: DraftPage,
    renderPage: (photoUri: string) => Promise<RenderedPage>,
  ): Promise<void> {
    const rendering = fileStorage
      .getUri(page.photoPath)
      .then(renderPage)
      .then(rendered => changeDraft(() => storeImage(page.id, rendered)))
      .finally(() => {
        renderings.delete(page.id);
        publishState();
      });
    renderings.set(page.id, rendering);
    publishState();
    return rendering;
  }

  /** If cropping fails, the whole photo is sent. */
  function startCropping(page: DraftPage, outline: ShotOutline | null): void {
    runDetached(
      'Cropping a page',
      startRendering(page, photoUri => renderer.renderAutomatically(photoUri, outline)),
    );
  }

  async function addPage(
    {photo, outline, replacedPageId}: NewShot,
    mode: Draft['mode'],
  ): Promise<void> {
    const newPage = createDraftPage(storage.createPath('photo'));
    await changeDraft(async () => {
      const pages = draft?.pages ?? [];
      const nextPages = pages.some(page => page.id === replacedPageId)
        ? pages.map(page => (page.id === replacedPageId ? newPage : page))
        : [...pages, newPage];
      if (nextPages.length > MAX_PAGE_COUNT) {
        throw new FileRejectedError('too_many_pages');
      }
      await copyValidatedFile(fileStorage, photo, newPage.photoPath);
      await savePages(nextPages, nextPages.length > 1 ? 'multipage' : mode);
      startCropping(newPage, outline);
    });
    runDetached('Releasing a photo', fileStorage.releaseExternalFile(photo.uri));
  }

  async function submitDraft(): Promise<void> {
    // The first call waits for pages that are still being stored, which start renderings.
    await changeDraft(async () => {});
    await Promise.allSettled(renderings.values());
    await changeDraft(async () => {
      if (draft) {
        await storage.writeDraft({...draft, isSubmitted: true});
        try {
          await handOverDraft(draft);
        } catch (error) {
          await storage
            .writeDraft(draft)
            .catch(writeError => logError('Reopening a draft', writeError));
          throw error;
        }
      }
    });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    loadDraft: () => changeDraft(async () => {}),
    addPage,
    submitDraft,
    discardDraft: () => changeDraft(() => savePages([])),
    getPhotoUri: async pageId => fileStorage.getUri(getPage(pageId).photoPath),
    movePage: (pageId, offset) =>
      changeDraft(() => savePages(reorderPages(draft?.pages ?? [], pageId, offset))),
    removePage: pageId =>
      changeDraft(() => savePages(draft?.pages.filter(page => page.id !== pageId) ?? [])),

    dismissWarning: pageId =>
      changeDraft(() =>
        savePages(draft?.pages.map(page => (page.id === pageId ? clearWarning(page) : page)) ?? []),
      ),

    cropPendingPages() {
      draft?.pages
        .filter(page => !page.layout && !renderings.has(page.id))
        .forEach(page => startCropping(page, null));
    },

    async editPage(pageId, edit) {
      const page = getPage(pageId);
      const {layout} = page;
      if (layout && !renderings.has(pageId)) {
        await startRendering(page, photoUri =>
          renderer.renderWithLayout(photoUri, {...layout, ...edit}),
        );
      }
    },
  };
}
