import type {Browser} from '../../src/platform/Browser';

export interface MemoryBrowser extends Browser {
  systemBrowserUrls: string[];
  /** The link that starts the next process or activity. */
  setInitialLink(url: string): void;
  /** Delivers a `slipstack://` link to the running app. */
  openLink(url: string): void;
}

/** `WebPageView` renders nothing. Tests find it by type and call its props. */
export function createMemoryBrowser(): MemoryBrowser {
  const systemBrowserUrls: string[] = [];
  const listeners = new Set<(url: string) => void>();
  let initialLink: string | null = null;

  return {
    setInitialLink(url) {
      initialLink = url;
    },
    systemBrowserUrls,
    WebPageView: () => null,
    openLink: url => listeners.forEach(listener => listener(url)),
    async openSystemBrowser(url) {
      systemBrowserUrls.push(url);
    },
    getInitialLink: async () => initialLink,
    subscribeToLinks(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
