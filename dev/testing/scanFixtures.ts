import type {PlatformAdapters} from '../../src/platform';
import type {PhotoProcessor, RgbaFrame} from '../../src/platform/PhotoProcessor';
import type {NewShot} from '../../src/services/scanner/scanPage';
import {createMemoryDevice, type MemoryDevice} from '../standIns/memoryDevice';
import {createMemoryPhotoProcessor} from '../standIns/memoryPhotoProcessor';
import {createTestServices, type TestServices} from './createTestServices';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

/** Returns a shot whose photo is a JPEG signature followed by `label`. */
export function createShot(device: MemoryDevice, label: string): NewShot {
  const content = Uint8Array.from([...JPEG_SIGNATURE, ...Buffer.from(label)]);
  return {photo: device.fileStorage.createExternalFile('photo.jpg', content), outline: null};
}

/** Returns the label of a stored shot, followed by `|<width>x<height>` once it has been rendered. */
export function readImage(device: MemoryDevice, path: string): string {
  const content = device.fileStorage.files.get(path)?.content ?? [];
  return Buffer.from(content).subarray(JPEG_SIGNATURE.length).toString();
}

function createFrame(content: Uint8Array): RgbaFrame {
  const brightness = Buffer.from(content).includes('dark') ? 30 : 200;
  return {pixels: new Uint8Array(4 * 48 * 64).fill(brightness), width: 48, height: 64};
}

export interface TestPhotoProcessor extends PhotoProcessor {
  /** Delays decoding until the returned function is called. */
  pauseDecoding(): () => void;
}

/** Decodes every photo as 48×64 pixels, which are dark if the photo's label contains `dark`. */
export function createTestPhotoProcessor(device: MemoryDevice): TestPhotoProcessor {
  const processor = createMemoryPhotoProcessor({
    getContent: device.fileStorage.getContent,
    getFrame: createFrame,
  });
  let pause = Promise.resolve();
  return {
    decodePhoto: uri => pause.then(() => processor.decodePhoto(uri)),
    pauseDecoding() {
      let resumeDecoding = (): void => {};
      pause = new Promise(resolve => (resumeDecoding = resolve));
      return resumeDecoding;
    },
  };
}

export interface ScanServices extends TestServices {
  photoProcessor: TestPhotoProcessor;
}

/** Launches the app signed in and offline, so that scans stay in the queue. */
export async function createScanServices(
  platform: Partial<PlatformAdapters> = {},
  device = createMemoryDevice(),
): Promise<ScanServices> {
  const photoProcessor = createTestPhotoProcessor(device);
  const services = await createTestServices({device, platform: {photoProcessor, ...platform}});
  device.network.setOnline(false);
  return {...services, photoProcessor};
}

/** Returns the images of each queued document, as `readImage` describes them. */
export function readQueuedImages({device, uploadQueue}: TestServices): string[][] {
  return uploadQueue.getState().map(item => item.pages.map(page => readImage(device, page.path)));
}
