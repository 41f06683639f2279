import type {Network} from '../../src/platform/Network';

export interface MemoryNetwork extends Network {
  setOnline(isOnline: boolean): void;
  getReachabilityUrl(): string | null;
}

export function createMemoryNetwork(): MemoryNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isDeviceOnline = true;
  let reachabilityUrl: string | null = null;

  return {
    isOnline: () => isDeviceOnline,
    async refreshState() {},
    getReachabilityUrl: () => reachabilityUrl,
    setReachabilityUrl(url) {
      reachabilityUrl = url;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      if (isOnline !== isDeviceOnline) {
        isDeviceOnline = isOnline;
        [...listeners].forEach(listener => listener(isOnline));
      }
    },
  };
}
