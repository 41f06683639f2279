import {useEffect, useState} from 'react';

/** Returns the whole seconds until `deadlineMs`, and re-renders each second until they reach 0. */
export function useCountdown(deadlineMs: number): number {
  const [, setTickCount] = useState(0);
  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setTickCount(tickCount => tickCount + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
