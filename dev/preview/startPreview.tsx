import {AppRegistry} from 'react-native';
import {version} from '../../package.json';
import {App} from '../../src/App';
import {createSkiaPhotoProcessor} from '../../src/platform/skia/photoProcessor';
import {createServices} from '../../src/services/createServices';
import {createPreviewCamera} from '../standIns/camera';
import {createMemoryNotifications} from '../standIns/memoryNotifications';
import {createPreviewBrowser, createPreviewPdfViewer} from '../standIns/previewBrowser';
import {createPreviewEventSource} from '../standIns/previewEventSource';
import {createPreviewFilePicker, createPreviewShareSheet} from '../standIns/previewFileExchange';
import {createPreviewFileStorage} from '../standIns/previewFileStorage';
import {createPreviewNetwork} from '../standIns/previewNetwork';
import {createPreviewShareIntake} from '../standIns/previewShareIntake';
import {createPreviewKeyValueStorage, createPreviewSecureStorage} from '../standIns/previewStorage';
import {emulateFontScale} from './fontScale';
import {listSmallTouchTargets} from './touchTargets';

export function startPreview(): void {
  const network = createPreviewNetwork();
  const notifications = createMemoryNotifications();
  const shareIntake = createPreviewShareIntake();
  const services = createServices(
    {
      backgroundTasks: {schedulePeriodicTask: async () => {}},
      browser: createPreviewBrowser(),
      camera: createPreviewCamera(),
      device: {
        appVersion: version,
        defaultServerUrl: import.meta.env.VITE_SERVER_URL ?? null,
        getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
      },
      eventSource: createPreviewEventSource(network),
      filePicker: createPreviewFilePicker(),
      fileStorage: createPreviewFileStorage(network),
      keyValueStorage: createPreviewKeyValueStorage(),
      network,
      notifications,
      pdfViewer: createPreviewPdfViewer(),
      photoProcessor: createSkiaPhotoProcessor(),
      secureStorage: createPreviewSecureStorage(),
      shareIntake,
      shareSheet: createPreviewShareSheet(),
    },
    {httpAdapter: network.httpAdapter},
  );
  window.slipstack = {
    services,
    notifications,
    setOnline: network.setOnline,
    setFontScale: emulateFontScale(),
    listSmallTouchTargets,
    shareFiles: shareIntake.receiveFiles,
  };

  function Root() {
    return <App services={services} />;
  }

  AppRegistry.registerComponent('Slipstack', () => Root);
  AppRegistry.runApplication('Slipstack', {rootTag: document.getElementById('root')});
}
