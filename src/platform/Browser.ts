import type {ComponentType} from 'react';
import type {Unsubscribe} from './types';

export interface WebPageViewProps {
  url: string;
  /** A navigation to a URL with this prefix is cancelled and passed to `onReturn`. */
  returnUrlPrefix: string;
  onReturn(returnUrl: string): void;
  /** Reports the URL of each page that has loaded. */
  onNavigate(url: string): void;
  onError(): void;
}

export interface Browser {
  /** An in-app browser that fills its parent and keeps no cookies. */
  WebPageView: ComponentType<WebPageViewProps>;
  openSystemBrowser(url: string): Promise<void>;
  /** Resolves to the `slipstack://` link that launched the app, or null. */
  getInitialLink(): Promise<string | null>;
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
}
