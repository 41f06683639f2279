import type {Browser} from '../../src/platform/Browser';

export interface MemoryBrowser extends Browser {
  systemBrowserUrls: string[];
  /** Delivers a `slipstack://` link to the running app. */
  openLink(url: string): void;
}

/** `WebPageView` renders nothing. Tests find it by type and call its props. */
export function createMemoryBrowser(): MemoryBrowser {
  const systemBrowserUrls: string[] = [];
  const listeners = new Set<(url: string) => void>();

  return {
    systemBrowserUrls,
    WebPageView: () => null,
    openLink: url => listeners.forEach(listener => listener(url)),
    async openSystemBrowser(url) {
      systemBrowserUrls.push(url);
    },
    getInitialLink: async () => null,
    subscribeToLinks(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
