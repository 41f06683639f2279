import type {Unsubscribe} from './types';

export interface Network {
  /** Sets the URL that reachability checks request. It must answer HEAD with 204. */
  setReachabilityUrl(url: string): void;
  /** Returns the last known state, or true while it is unknown. */
  isOnline(): boolean;
  /** Discards a state that dates from before a suspension. Requires `setReachabilityUrl`. */
  refreshState(): Promise<void>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
