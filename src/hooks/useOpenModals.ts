import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {useModalCountStores} from '../context/SheetTransitionContext';
import {useStore} from './useStore';

/** Counts the caller's modal as open while `isOpen` is true. */
export function useModalRegistration(isOpen: boolean): void {
  const {openCountStore} = useModalCountStores();
  useLayoutEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    openCountStore.setState(openCountStore.getState() + 1);
    return () => openCountStore.setState(openCountStore.getState() - 1);
  }, [isOpen, openCountStore]);
}

/** Returns `isRequested`, delayed until no modal is open. For a sheet that opens by itself. */
export function useDeferredVisibility(isRequested: boolean): boolean {
  const {openCountStore} = useModalCountStores();
  const openCount = useStore(openCountStore);
  const [isAllowed, setIsAllowed] = useState(false);
  const isRegisteredRef = useRef(false);

  useEffect(() => {
    // Unlike `openCount`, the store includes a modal that opened in this render.
    if (isRequested && openCountStore.getState() === 0) {
      // Registering synchronously keeps a second deferred sheet from opening in the same render.
      openCountStore.setState(1);
      isRegisteredRef.current = true;
      setIsAllowed(true);
    }
  }, [isRequested, openCount, openCountStore]);

  useEffect(
    () => () => {
      if (isRegisteredRef.current) {
        isRegisteredRef.current = false;
        openCountStore.setState(openCountStore.getState() - 1);
        setIsAllowed(false);
      }
    },
    [isRequested, openCountStore],
  );

  return isRequested && isAllowed;
}
