import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useToast} from '../../context/ToastContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {describeQueuedScans} from './captureMessages';
import {useBackgroundListener} from './useBackgroundListener';
import type {CaptureSession} from './useCaptureSession';

/** The review refers to its page by index, which a retake preserves. */
export type CaptureStep =
  | {name: 'camera'; retakenPageId?: string}
  | {name: 'review'; pageIndex: number; isResumed?: boolean}
  | {name: 'adjust'; pageIndex: number};

/** The steps of the Capture screen and the ways out of it. */
export interface CaptureFlow {
  step: CaptureStep;
  isTorchOn: boolean;
  isFinishing: boolean;
  isLeaveSheetVisible: boolean;
  setStep(step: CaptureStep): void;
  showCamera(retakenPageId?: string): void;
  /** Shows the last page by default. */
  showReview(pageIndex?: number): void;
  continueAfterShot(): void;
  toggleTorch(): void;
  /** Handles the header's close or back button, and Android's. */
  goBack(): void;
  /** Queues the draft, if any, and closes the screen. */
  finishScan(): Promise<void>;
  /** Closes the screen and keeps the draft. */
  closeScreen(): void;
  hideLeaveSheet(): void;
}

export function useCaptureFlow(session: CaptureSession): CaptureFlow {
  const {mode, pages, hasDraft, queuedCount} = session;
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [step, setStep] = useState<CaptureStep>(
    hasDraft ? {name: 'review', pageIndex: pages.length - 1, isResumed: true} : {name: 'camera'},
  );
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isFinishing, setIsFinishing] = useState(false);
  const [isLeaveSheetVisible, setIsLeaveSheetVisible] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const retakenIndex = pages.findIndex(
    page => step.name === 'camera' && page.id === step.retakenPageId,
  );

  usePreventRemove(!isClosing, ({data: {action}}) => {
    // Other actions, such as opening a notification, pass: every shot is already stored.
    if (action.type === 'GO_BACK') {
      goBack();
    } else {
      navigation.dispatch(action);
    }
  });
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  useBackgroundListener(isInBackground => {
    if (isInBackground) {
      // The system turns the torch off, and a batch releases the shots that were under review.
      setIsTorchOn(false);
      if (mode === 'batch') {
        setStep({name: 'camera'});
      }
    }
  });

  function changeStep(nextStep: CaptureStep): void {
    session.setErrorMessage(null);
    setStep(nextStep);
  }

  function showReview(pageIndex = pages.length - 1): void {
    changeStep({name: 'review', pageIndex});
  }

  function closeScreen(documentCount = queuedCount): void {
    if (documentCount > 0) {
      showToast(describeQueuedScans(documentCount, isOnline), {
        action: {
          label: 'View',
          onPress: () => navigation.navigate('Tabs', {screen: 'Uploads'}, {pop: true}),
        },
      });
    }
    setIsClosing(true);
  }

  function goBack(): void {
    if (step.name === 'adjust') {
      showReview(step.pageIndex);
    } else if (retakenIndex !== -1 && mode !== 'batch') {
      showReview(retakenIndex);
    } else if (
      retakenIndex !== -1 ||
      (step.name === 'review' && mode !== 'single' && !step.isResumed)
    ) {
      changeStep({name: 'camera'});
    } else if (hasDraft) {
      setIsLeaveSheetVisible(true);
    } else {
      closeScreen();
    }
  }

  async function finishScan(): Promise<void> {
    setIsFinishing(true);
    // A warning about the latest shot must appear while it can still be retaken.
    const warnedIndex = await session.waitForNewWarning();
    if (warnedIndex !== -1) {
      showReview(warnedIndex);
      setIsFinishing(false);
    } else if (!hasDraft || (await session.trackChange(session.draftEditor.submitDraft()))) {
      closeScreen(queuedCount + (hasDraft ? 1 : 0));
    } else {
      setIsFinishing(false);
    }
  }

  return {
    step,
    isTorchOn,
    isFinishing,
    isLeaveSheetVisible,
    setStep: changeStep,
    showCamera: retakenPageId => changeStep({name: 'camera', retakenPageId}),
    showReview,
    continueAfterShot() {
      const isReviewed = mode === 'single' || (mode === 'multipage' && retakenIndex !== -1);
      changeStep(
        isReviewed ? {name: 'review', pageIndex: Math.max(0, retakenIndex)} : {name: 'camera'},
      );
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    goBack,
    finishScan,
    closeScreen: () => closeScreen(),
    hideLeaveSheet: () => setIsLeaveSheetVisible(false),
  };
}
