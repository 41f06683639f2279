import {useEffect, useMemo, useState} from 'react';
import {MAX_BATCH_SHOT_COUNT, MAX_PAGE_COUNT} from '../../../server/src/domain/limits';
import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useStore} from '../../hooks/useStore';
import type {DraftEditor} from '../../services/scanner/drafts/createDraftEditor';
import type {NewShot, PageEditor, ScanPage} from '../../services/scanner/scanPage';
import {waitForNewWarning} from '../../services/scanner/waitForNewWarning';
import type {CaptureMode} from '../../services/uploads/uploadItem';
import {logError, runDetached} from '../../utils/logError';
import {describeSaveFailure, LIMIT_MESSAGES} from './captureMessages';
import {useBackgroundListener} from './useBackgroundListener';
import {useDraft} from './useDraft';

export interface NamedPage extends ScanPage {
  /** What the user calls it, as in "Page 2" or "Receipt 14". */
  name: string;
}

/** The shots of one visit to the Capture screen: a draft, or a batch, depending on the mode. */
export interface CaptureSession {
  mode: CaptureMode;
  /** The pages that can be reviewed. */
  pages: NamedPage[];
  shotCount: number;
  /** The number of documents that batch mode has queued. */
  queuedCount: number;
  hasDraft: boolean;
  /** Non-null when no further shot fits. */
  limitMessage: string | null;
  errorMessage: string | null;
  editor: PageEditor;
  draftEditor: DraftEditor;
  selectMode(mode: CaptureMode): void;
  setErrorMessage(message: string | null): void;
  /** Resolves to false after a failure, which `errorMessage` then describes. */
  addShot(shot: NewShot): Promise<boolean>;
  /** Awaits `change` and reports its outcome as `addShot` does. */
  trackChange(change: Promise<unknown>): Promise<boolean>;
  dismissWarning(pageId: string): void;
  /** Waits for cropping. Resolves to the index of a page that got a warning meanwhile, or -1. */
  waitForNewWarning(): Promise<number>;
}

export function useCaptureSession(): CaptureSession {
  const {scanner, platform} = useServices();
  const accountKey = useAccount().key;
  const workspaceId = useWorkspace().id;
  const {draft, draftEditor} = useDraft();
  const batch = useMemo(
    () => scanner.createBatch(accountKey, workspaceId),
    [scanner, accountKey, workspaceId],
  );
  const {shotCount: queuedCount, heldShots} = useStore(batch);
  const [selectedMode, selectMode] = useState<CaptureMode>(draft.mode ?? 'single');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useBackgroundListener(batch.setInBackground);
  useEffect(() => batch.finishBatch, [batch]);
  useEffect(() => {
    runDetached('Loading the draft', draftEditor.loadDraft().then(draftEditor.cropPendingPages));
  }, [draftEditor]);

  // A draft fixes the mode, except that a single page can become the first of several.
  const mode = draft.mode && selectedMode !== 'multipage' ? draft.mode : selectedMode;

  async function trackChange(change: Promise<unknown>): Promise<boolean> {
    setErrorMessage(null);
    try {
      await change;
      return true;
    } catch (error) {
      logError('Changing a scan', error);
      setErrorMessage(describeSaveFailure(error));
      return false;
    }
  }

  async function addShot(shot: NewShot): Promise<boolean> {
    const isStored = await trackChange(
      mode === 'batch' ? batch.addShot(shot) : draftEditor.addPage(shot, mode),
    );
    if (!isStored) {
      runDetached('Releasing a photo', platform.fileStorage.releaseExternalFile(shot.photo.uri));
    }
    return isStored;
  }

  const shared = {
    mode,
    queuedCount,
    hasDraft: draft.mode !== null,
    errorMessage,
    draftEditor,
    selectMode,
    setErrorMessage,
    addShot,
    trackChange,
  };
  if (mode === 'batch') {
    return {
      ...shared,
      pages: heldShots.map(shot => ({...shot, name: `Receipt ${shot.shotNumber}`})),
      shotCount: queuedCount,
      limitMessage: queuedCount >= MAX_BATCH_SHOT_COUNT ? LIMIT_MESSAGES.batch : null,
      editor: batch,
      waitForNewWarning: () => waitForNewWarning(batch.subscribe, () => batch.getState().heldShots),
      dismissWarning: batch.dismissWarning,
    };
  }
  return {
    ...shared,
    pages: draft.pages.map((page, index) => ({
      ...page,
      name: mode === 'single' ? 'This photo' : `Page ${index + 1}`,
    })),
    shotCount: draft.pages.length,
    limitMessage: draft.pages.length >= MAX_PAGE_COUNT ? LIMIT_MESSAGES.multipage : null,
    editor: draftEditor,
    waitForNewWarning: () =>
      waitForNewWarning(draftEditor.subscribe, () => draftEditor.getState().pages),
    dismissWarning: pageId => trackChange(draftEditor.dismissWarning(pageId)),
  };
}
