import type {Unsubscribe} from '../platform/types';

export interface Emitter<Event> {
  emit(event: Event): void;
  /** Calls every listener and resolves when their promises have settled. Rejects if one rejects. */
  emitAndWait(event: Event): Promise<void>;
  subscribe(listener: (event: Event) => unknown): Unsubscribe;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    emit(event) {
      [...listeners].forEach(listener => listener(event));
    },
    async emitAndWait(event) {
      const results = await Promise.allSettled(
        [...listeners].map(async listener => listener(event)),
      );
      const failure = results.find(result => result.status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
