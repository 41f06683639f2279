import {useSyncExternalStore} from 'react';
import {useServices} from '../../context/ServicesContext';

export interface UploadsBadge {
  /** The items that have no result yet, including failed ones. */
  pendingCount: number;
  failedCount: number;
}

/** Subscribes to the counts alone, so that upload progress does not render the caller again. */
export function useUploadsBadge(): UploadsBadge {
  const {subscribe, getState} = useServices().uploadQueue;
  const pendingCount = useSyncExternalStore(
    subscribe,
    () => getState().filter(item => item.state !== 'done').length,
  );
  const failedCount = useSyncExternalStore(
    subscribe,
    () => getState().filter(item => item.state === 'failed').length,
  );
  return {pendingCount, failedCount};
}
