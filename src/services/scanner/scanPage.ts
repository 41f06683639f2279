import type {ExternalFile} from '../../platform/types';
import type {PageEdit, PageLayout} from './pageLayout';
import type {ShotOutline} from './viewfinder';

export interface NewShot {
  photo: ExternalFile;
  /** What the viewfinder showed when the shutter was pressed. */
  outline: ShotOutline | null;
  /** The page that this shot is a retake of. It stays until the new shot is durable. */
  replacedPageId?: string;
}

/** A shot as the Capture screen shows it. */
export interface ScanPage {
  id: string;
  /** The `FileStorage` path of the image that is sent: the cropped page, or else the photo. */
  imagePath: string;
  /** Null until the photo has been analysed, and after a failed analysis. */
  layout: PageLayout | null;
  isProcessing: boolean;
}

/** The operations that the review needs, on the pages of a draft and the shots of a batch alike. */
export interface PageEditor {
  /** Resolves to the URI of the uncropped photo. */
  getPhotoUri(pageId: string): Promise<string>;
  /** Renders the page again. After a rejection the page is unchanged. */
  editPage(pageId: string, edit: PageEdit): Promise<void>;
  removePage(pageId: string): Promise<void>;
}
