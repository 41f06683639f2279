import type {PlatformAdapters} from '../../src/platform';
import {createMemoryBrowser, type MemoryBrowser} from './memoryBrowser';
import {
  createMemoryFilePicker,
  createMemoryShareSheet,
  type MemoryFilePicker,
  type MemoryShareSheet,
} from './memoryFileExchange';
import {createMemoryFileStorage, type MemoryFileStorage} from './memoryFileStorage';
import {createMemoryKeyValueStorage, type MemoryKeyValueStorage} from './memoryKeyValueStorage';
import {createMemoryNetwork, type MemoryNetwork} from './memoryNetwork';
import {createMemoryNotifications, type MemoryNotifications} from './memoryNotifications';
import {createMemoryPhotoProcessor} from './memoryPhotoProcessor';
import {createMemoryProcess, type MemoryProcess} from './memoryProcess';
import {createMemorySecureStorage, type MemorySecureStorage} from './memorySecureStorage';
import {createMemoryShareIntake, type MemoryShareIntake} from './memoryShareIntake';

export interface LaunchedApp {
  platform: PlatformAdapters;
  process: MemoryProcess;
}

/** The state of a phone, which outlives the app's process. */
export interface MemoryDevice {
  browser: MemoryBrowser;
  filePicker: MemoryFilePicker;
  fileStorage: MemoryFileStorage;
  keyValueStorage: MemoryKeyValueStorage;
  network: MemoryNetwork;
  notifications: MemoryNotifications;
  secureStorage: MemorySecureStorage;
  shareIntake: MemoryShareIntake;
  shareSheet: MemoryShareSheet;
  /** Kills the previous process, if any, and returns the adapters of a new one. */
  launchApp(overrides?: Partial<PlatformAdapters>): LaunchedApp;
}

const STATELESS_ADAPTERS = {
  backgroundTasks: {schedulePeriodicTask: async () => {}},
  camera: {
    requestPermission: async () => 'denied',
    getPermission: async () => 'denied',
    openSystemSettings: async () => {},
    CameraView: () => null,
  },
  device: {
    appVersion: '1.0.0',
    defaultServerUrl: 'https://slipstack.test',
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  },
  eventSource: {openConnection: () => () => {}},
  pdfViewer: {PdfView: () => null},
} satisfies Partial<PlatformAdapters>;

function bindAdapters(device: MemoryDevice, process: MemoryProcess): PlatformAdapters {
  const {browser, network, notifications, shareIntake} = device;
  const {bindMethods, bindSubscription} = process;
  return {
    ...STATELESS_ADAPTERS,
    filePicker: device.filePicker,
    photoProcessor: createMemoryPhotoProcessor(device.fileStorage),
    shareSheet: device.shareSheet,
    browser: {...browser, subscribeToLinks: bindSubscription(browser.subscribeToLinks)},
    network: {...network, subscribe: bindSubscription(network.subscribe)},
    notifications: {
      ...bindMethods('notifications', notifications, ['showNotification', 'cancelNotifications']),
      subscribeToTaps: bindSubscription(notifications.subscribeToTaps),
    },
    shareIntake: {
      ...bindMethods('shareIntake', shareIntake, ['getSharedFiles', 'removeSharedFiles']),
      subscribe: bindSubscription(shareIntake.subscribe),
    },
    secureStorage: bindMethods('secureStorage', device.secureStorage, [
      'getSecret',
      'setSecret',
      'removeSecret',
    ]),
    keyValueStorage: bindMethods('keyValueStorage', device.keyValueStorage, [
      'getItem',
      'getMany',
      'getAllKeys',
      'setItem',
      'setMany',
      'removeItem',
      'removeMany',
    ]),
    fileStorage: bindMethods('fileStorage', device.fileStorage, [
      'importFile',
      'releaseExternalFile',
      'writeBase64',
      'readHeader',
      'getSizeBytes',
      'listDirectory',
      'moveFile',
      'removePath',
      'downloadFile',
      'getUri',
      'appendToForm',
    ]),
  };
}

export function createMemoryDevice(): MemoryDevice {
  let currentProcess: MemoryProcess | null = null;
  const device: MemoryDevice = {
    browser: createMemoryBrowser(),
    filePicker: createMemoryFilePicker(),
    fileStorage: createMemoryFileStorage(),
    keyValueStorage: createMemoryKeyValueStorage(),
    network: createMemoryNetwork(),
    notifications: createMemoryNotifications(),
    secureStorage: createMemorySecureStorage(),
    shareIntake: createMemoryShareIntake(),
    shareSheet: createMemoryShareSheet(),
    launchApp(overrides) {
      currentProcess?.kill();
      currentProcess = createMemoryProcess();
      const platform = {...bindAdapters(device, currentProcess), ...overrides};
      return {platform, process: currentProcess};
    },
  };
  return device;
}
