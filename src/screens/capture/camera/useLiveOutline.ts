import {type RefObject, useEffect, useState} from 'react';
import type {CameraHandle} from '../../../platform/Camera';
import {LIVE_FRAME_MAX_SIDE} from '../../../services/scanner/detection/detectPage';
import {
  INITIAL_OUTLINE_STATE,
  type OutlineState,
  trackOutline,
} from '../../../services/scanner/trackOutline';
import {createStore, type ReadableStore} from '../../../utils/createStore';

/** The pause between two frames, which leaves most of the JavaScript thread's time to touches. */
const FRAME_PAUSE_MS = 90;

/** Tracks the page in the viewfinder. It returns a store, so that a frame renders only the overlay. */
export function useLiveOutline(
  cameraRef: RefObject<CameraHandle | null>,
): ReadableStore<OutlineState> {
  const [store] = useState(() => createStore(INITIAL_OUTLINE_STATE));

  useEffect(() => {
    let isActive = true;
    let timer = setTimeout(processFrame, FRAME_PAUSE_MS);
    async function processFrame(): Promise<void> {
      // The shutter works without an outline, so a failed read counts as no frame.
      const frame = await cameraRef.current?.getPreviewFrame(LIVE_FRAME_MAX_SIDE).catch(() => null);
      if (isActive) {
        store.setState(frame ? trackOutline(store.getState(), frame) : INITIAL_OUTLINE_STATE);
        timer = setTimeout(processFrame, FRAME_PAUSE_MS);
      }
    }
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [cameraRef, store]);

  return store;
}
