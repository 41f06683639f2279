import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {PlatformAdapters} from '..';
import {createBackgroundTasks} from './backgroundTasks';
import {createBrowser} from './browser';
import {createCamera} from './camera';
import {createDevice} from './device';
import {createEventSource} from './eventSource';
import {createFilePicker} from './filePicker';
import {createFileStorage} from './fileStorage';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {createPdfViewer} from './pdfViewer';
import {createPhotoProcessor} from './photoProcessor';
import {createSecureStorage} from './secureStorage';
import {createShareIntake} from './shareIntake';
import {createShareSheet} from './shareSheet';

export function createNativePlatform(defaultServerUrl: string | null): PlatformAdapters {
  const camera = createCamera();
  const keyValueStorage = createAsyncStorage('slipstack');
  return {
    backgroundTasks: createBackgroundTasks(),
    browser: createBrowser(),
    camera,
    device: createDevice(defaultServerUrl),
    eventSource: createEventSource(),
    filePicker: createFilePicker(camera),
    fileStorage: createFileStorage(),
    keyValueStorage,
    network: createNetwork(),
    notifications: createNotifications(keyValueStorage),
    pdfViewer: createPdfViewer(),
    photoProcessor: createPhotoProcessor(),
    secureStorage: createSecureStorage(),
    shareIntake: createShareIntake(),
    shareSheet: createShareSheet(),
  };
}
