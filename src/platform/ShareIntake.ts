import type {ExternalFile, Unsubscribe} from './types';

export interface SharedFile extends ExternalFile {
  id: string;
  /** Set when the native side kept no content; `uri` is then unreadable. */
  rejection: 'too_large' | 'unreadable' | null;
}

/** Files from the system share menu. They persist across restarts until they are removed. */
export interface ShareIntake {
  getSharedFiles(): Promise<SharedFile[]>;
  removeSharedFiles(ids: string[]): Promise<void>;
  /** Calls `listener` when `getSharedFiles` may have new entries. */
  subscribe(listener: () => void): Unsubscribe;
}
