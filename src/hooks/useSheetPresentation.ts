import {useEffect, useEffectEvent, useLayoutEffect, useState} from 'react';
import {useModalCountStores} from '../context/SheetTransitionContext';
import {useModalRegistration} from './useOpenModals';

export const SHEET_ANIMATION_MS = 180;
/** The time that the system gets to remove the native modal after it is unmounted. */
const MODAL_REMOVAL_MS = 80;

/**
 * Returns whether a sheet's modal is mounted. It stays mounted during the closing animation, and
 * is mounted only once every other sheet has finished closing.
 */
export function useSheetPresentation(isVisible: boolean, onClosed?: () => void): boolean {
  const {closingCountStore} = useModalCountStores();
  const [phase, setPhase] = useState<'closed' | 'mounted' | 'removing'>('closed');
  const isClosing = !isVisible && phase !== 'closed';
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useModalRegistration(isVisible || isClosing);

  // A layout effect, so that a sheet that opens in the same render sees the new count.
  useLayoutEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    closingCountStore.setState(closingCountStore.getState() + 1);
    const timers = [
      setTimeout(() => setPhase('removing'), SHEET_ANIMATION_MS),
      setTimeout(() => {
        setPhase('closed');
        notifyClosed();
      }, SHEET_ANIMATION_MS + MODAL_REMOVAL_MS),
    ];
    return () => {
      timers.forEach(clearTimeout);
      closingCountStore.setState(closingCountStore.getState() - 1);
    };
  }, [isClosing, closingCountStore]);

  // A sheet that is unmounted with its screen skips the closing phases.
  const delayOtherSheets = useEffectEvent(() => {
    if (phase !== 'closed') {
      closingCountStore.setState(closingCountStore.getState() + 1);
      setTimeout(
        () => closingCountStore.setState(closingCountStore.getState() - 1),
        MODAL_REMOVAL_MS,
      );
    }
  });
  useLayoutEffect(() => () => delayOtherSheets(), []);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    function mountWhenIdle(): void {
      if (closingCountStore.getState() === 0) {
        setPhase('mounted');
      }
    }
    mountWhenIdle();
    return closingCountStore.subscribe(mountWhenIdle);
  }, [isVisible, closingCountStore]);

  return phase === 'mounted';
}
