import type {ExternalFile} from '../../src/platform/types';
import type {EnqueueRequest} from '../../src/services/uploads/createUploadQueue';
import type {UploadItem} from '../../src/services/uploads/uploadItem';
import type {FakeRequest} from '../fakeServer/routeRequest';
import type {TestServices} from './createTestServices';

const SIGNATURES = {
  jpeg: '\xff\xd8\xff\xe0',
  png: '\x89PNG\r\n\x1a\n',
  heic: '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
  pdf: '%PDF-1.7\n',
  xml: '<?xml version="1.0"?><Invoice/>',
  text: 'Plain text ',
};

export type FixtureFormat = keyof typeof SIGNATURES;

let fileCount = 0;

/** Creates a temporary file with the signature of `format`, followed by `label`. */
export function createFile(
  {device}: Pick<TestServices, 'device'>,
  {
    name = 'photo.jpg',
    format = 'jpeg',
    label = `file ${++fileCount}`,
  }: {name?: string; format?: FixtureFormat; label?: string} = {},
): ExternalFile {
  return device.fileStorage.createExternalFile(
    name,
    Buffer.from(SIGNATURES[format] + label, 'latin1'),
  );
}

/** Queues a one-page scan for the default workspace. */
export function enqueueScan(
  services: TestServices,
  overrides: Partial<EnqueueRequest> = {},
): Promise<UploadItem> {
  return services.uploadQueue.enqueueDocument({
    workspaceId: services.workspace.id,
    source: 'camera',
    mode: 'single',
    pages: [createFile(services)],
    ...overrides,
  });
}

/** Returns the labels of the JPEG files in an upload request, in page order. */
export function readPageLabels({body}: FakeRequest): Promise<string[]> {
  const files = (body as FormData).getAll('files') as File[];
  return Promise.all(
    files.map(async file =>
      Buffer.from(await file.arrayBuffer()).toString('latin1', SIGNATURES.jpeg.length),
    ),
  );
}

/** Returns the idempotency key of each upload request that the server has received. */
export function getSentKeys({server}: Pick<TestServices, 'server'>): Array<string | undefined> {
  return server.getRequests('POST /uploads').map(request => request.headers['idempotency-key']);
}

export function getStoredPagePaths({device}: Pick<TestServices, 'device'>): string[] {
  return [...device.fileStorage.files.keys()].filter(path => path.startsWith('uploads/'));
}

/** Registers fake timers for each test, and silences the warnings that injected failures cause. */
export function setUpQueueTests(): void {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
  });
}

/** Advances the fake clock and lets pending work finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
  await jest.advanceTimersByTimeAsync(0);
}
