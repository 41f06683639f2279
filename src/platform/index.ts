import type {BackgroundTasks} from './BackgroundTasks';
import type {Browser} from './Browser';
import type {Camera} from './Camera';
import type {Device} from './Device';
import type {EventSource} from './EventSource';
import type {FilePicker} from './FilePicker';
import type {FileStorage} from './FileStorage';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Network} from './Network';
import type {Notifications} from './Notifications';
import type {PdfViewer} from './PdfViewer';
import type {PhotoProcessor} from './PhotoProcessor';
import type {SecureStorage} from './SecureStorage';
import type {ShareIntake} from './ShareIntake';
import type {ShareSheet} from './ShareSheet';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface PlatformAdapters {
  backgroundTasks: BackgroundTasks;
  browser: Browser;
  camera: Camera;
  device: Device;
  eventSource: EventSource;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
  network: Network;
  notifications: Notifications;
  pdfViewer: PdfViewer;
  photoProcessor: PhotoProcessor;
  secureStorage: SecureStorage;
  shareIntake: ShareIntake;
  shareSheet: ShareSheet;
}
