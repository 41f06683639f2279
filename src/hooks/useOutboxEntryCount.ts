import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from '../context/ServicesContext';

/** Counts the signed-in account's entries in all outboxes, including the rejected ones. */
export function useOutboxEntryCount(): number {
  const {outboxes} = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = outboxes.map(outbox => outbox.subscribe(listener));
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [outboxes],
  );
  return useSyncExternalStore(
    subscribe,
    () => outboxes.flatMap(outbox => outbox.getState()).length,
  );
}
