import {setImmediate as flushMicrotasks} from 'node:timers/promises';
import type {UploadItem} from '../../../src/services/uploads/uploadItem';
import {RECORD_KEY_PREFIX} from '../../../src/services/uploads/uploadPaths';
import type {User} from '../../../src/types/api';
import {createFakeServer, type FakeServer} from '../../fakeServer/createFakeServer';
import {findUser} from '../../fakeServer/routeRequest';
import {addUser, addWorkspace} from '../../fakeServer/state';
import {createMemoryDevice, type MemoryDevice} from '../../standIns/memoryDevice';
import {createTestServices, type TestServices} from '../createTestServices';
import {createFile, readPageLabels} from '../uploadFixtures';
import {createOperationGate, type OperationGate} from './operationGate';
import type {Step} from './scheduleSteps';

const DRAIN_ROUND_COUNT = 40;

export interface SimulatedScan {
  localId: string;
  userId: string;
  /** The page labels that the scan may be sent with: as captured, and as cropped. */
  pageVersions: string[][];
  /** True once `enqueueDocument` has resolved. */
  isConfirmed: boolean;
}

export interface ReceivedUpload {
  localId: string | undefined;
  /** Undefined when the token was revoked. */
  userId: string | undefined;
  pageLabels: string[];
  /** Undefined when the request failed or its response was lost. */
  documentId: string | undefined;
}

export interface QueueSimulation {
  server: FakeServer;
  device: MemoryDevice;
  users: User[];
  scans: SimulatedScan[];
  receivedUploads: ReceivedUpload[];
  /** The idempotency keys in flight, recorded at the start of each upload. */
  concurrentKeySets: unknown[][];
  runStep(step: Step): Promise<void>;
  /** Ends all faults, restarts, signs `user` in, retries failed items and waits for the results. */
  drainAccount(user: User): Promise<UploadItem[]>;
}

/** Runs the real services for two members of one workspace who share a device. Needs fake timers. */
export async function createQueueSimulation(): Promise<QueueSimulation> {
  const server = createFakeServer();
  const device = createMemoryDevice();
  const colleague = addUser(server.state, 'member@example.com');
  addWorkspace(server.state, colleague, {id: server.workspace.id, role: 'member'});
  const users = [server.user, colleague];
  const scans: SimulatedScan[] = [];
  const receivedUploads: ReceivedUpload[] = [];
  const concurrentKeySets: unknown[][] = [];
  let gate: OperationGate;
  /** Null while the process is still restoring its session. */
  let app: TestServices | null = null;
  let isSigningIn = false;

  const observedServer: FakeServer = {
    ...server,
    async handleRequest(request, connection) {
      if (request.path !== '/uploads') {
        return server.handleRequest(request, connection);
      }
      const pageLabels = await readPageLabels(request);
      const userId = findUser(server.state, request.headers.authorization)?.id;
      const response = await server.handleRequest(request, connection);
      const {documentId} = (response?.body ?? {}) as {documentId?: string};
      receivedUploads.push({
        localId: request.headers['idempotency-key'],
        userId,
        pageLabels,
        documentId,
      });
      return response;
    },
  };

  const gatedDevice: MemoryDevice = {
    ...device,
    launchApp(overrides) {
      const launchedApp = device.launchApp(overrides);
      launchedApp.process.setInterceptor(gate.interceptOperation);
      return launchedApp;
    },
  };

  async function restartApp(): Promise<TestServices> {
    // Clearing the timers also resets the fake clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    gate = createOperationGate(activeKeys => concurrentKeySets.push(activeKeys));
    app = null;
    isSigningIn = false;
    app = await createTestServices({
      isSignedIn: false,
      server: observedServer,
      device: gatedDevice,
    });
    return app;
  }

  async function captureScan(
    services: TestServices,
    pageCount: number,
    isCropped: boolean,
  ): Promise<void> {
    const {account} = services.session.getState();
    if (!account) {
      return;
    }
    const localId = `scan-${scans.length}`;
    const createLabels = (version: string): string[] =>
      Array.from({length: pageCount}, (_, index) => `${localId} ${version} ${index}`);
    const createPages = (version: string) =>
      createLabels(version).map(label => createFile(services, {label}));
    const scan = {
      localId,
      userId: account.user.id,
      pageVersions: ['captured', 'cropped'].map(createLabels),
      isConfirmed: false,
    };
    scans.push(scan);
    const {uploadQueue} = services;
    await uploadQueue.enqueueDocument({
      localId,
      workspaceId: server.workspace.id,
      source: 'camera',
      mode: 'multipage',
      pages: createPages('captured'),
      isHeld: isCropped,
    });
    scan.isConfirmed = true;
    if (isCropped) {
      await uploadQueue
        .replacePages(localId, createPages('cropped'))
        .finally(() => uploadQueue.releaseItem(localId));
    }
  }

  async function switchAccount(services: TestServices, user: User | undefined): Promise<void> {
    if (!isSigningIn) {
      isSigningIn = true;
      // The sign-in screen appears also when the sign-out could not update the storage.
      await services.session.signOut('expired').catch(() => {});
      await services.signIn(user).catch(() => {});
      isSigningIn = false;
    }
  }

  function damageRecord(): void {
    const {entries} = device.keyValueStorage;
    const key = [...entries.keys()].findLast(candidate => candidate.startsWith(RECORD_KEY_PREFIX));
    if (key) {
      entries.set(key, '{"formatVersion":');
    }
  }

  /** The user's actions run concurrently with later steps, and an injected fault may reject them. */
  function startStep(step: Exclude<Step, {type: 'resumeOperations'}>): unknown {
    switch (step.type) {
      case 'capture':
        return app && captureScan(app, step.pageCount, step.isCropped);
      case 'signIn':
        return app && switchAccount(app, users[step.userIndex]);
      case 'wakeInBackground':
        return app?.runBackgroundTask(new AbortController().signal);
      case 'restart':
        return restartApp();
      case 'failStorage':
        return gate.failStorageOperation(step.selector);
      case 'failUploads':
        return server.failRequests('POST /uploads', step.failure, step.requestCount);
      case 'advanceTime':
        return jest.advanceTimersByTime(step.durationMs);
      case 'toggleNetwork':
        return device.network.setOnline(!device.network.isOnline());
      case 'revokeTokens':
        return server.revokeTokens();
      case 'damageRecord':
        return damageRecord();
    }
  }

  async function runStep(step: Step): Promise<void> {
    if (step.type === 'resumeOperations') {
      for (const selector of step.selectors) {
        gate.resumeOperation(selector);
        await flushMicrotasks();
      }
    } else {
      Promise.resolve(startStep(step)).catch(() => {});
      await flushMicrotasks();
    }
  }

  async function launchWithoutFaults(user: User): Promise<TestServices> {
    const launch = restartApp();
    gate.openGate();
    server.resumeRequests();
    device.network.setOnline(true);
    const services = await launch;
    await flushMicrotasks();
    await switchAccount(services, user);
    await services.uploadQueue.loadItems();
    return services;
  }

  async function drainAccount(user: User): Promise<UploadItem[]> {
    const {uploadQueue} = await launchWithoutFaults(user);
    const getPendingItems = (): UploadItem[] =>
      uploadQueue.getState().filter(item => item.state !== 'done');
    await Promise.all(
      getPendingItems()
        .filter(item => item.state === 'failed')
        .map(item => uploadQueue.retryItem(item.localId)),
    );
    for (let round = 0; round < DRAIN_ROUND_COUNT && getPendingItems().length > 0; round += 1) {
      await flushMicrotasks();
      await runStep({type: 'advanceTime', durationMs: 10_000});
    }
    return uploadQueue.getState();
  }

  await launchWithoutFaults(server.user);
  await runStep({type: 'restart'});
  return {server, device, users, scans, receivedUploads, concurrentKeySets, runStep, drainAccount};
}
