import type {Services} from '../../src/services/createServices';
import type {MemoryNotifications} from '../standIns/memoryNotifications';

/** What the system does to a phone app, available in the console and to end-to-end tests. */
export interface PreviewControls {
  services: Services;
  notifications: MemoryNotifications;
  setOnline(isOnline: boolean): void;
  /** Sets the system's text size: 2 is 200%. */
  setFontScale(fontScale: number): void;
  listSmallTouchTargets(): string[];
  shareFiles(files: File[]): Promise<void>;
}

declare global {
  interface Window {
    slipstack: PreviewControls;
  }
}
