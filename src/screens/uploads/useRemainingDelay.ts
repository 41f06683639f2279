import {useEffect, useReducer} from 'react';
import {getRemainingDelayMs} from '../../services/uploads/transitions';
import type {UploadItem} from '../../services/uploads/uploadItem';

/** Returns the milliseconds until the item's next attempt, and renders again every second. */
export function useRemainingDelay(item: UploadItem): number {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  const delayMs = item.state === 'queued' ? getRemainingDelayMs(item, Date.now()) : 0;
  const isWaiting = delayMs > 0;

  useEffect(() => {
    const timer = isWaiting ? setInterval(renderAgain, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isWaiting]);

  return delayMs;
}
