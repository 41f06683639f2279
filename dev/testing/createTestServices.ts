import type {PlatformAdapters} from '../../src/platform';
import {createServices, type Services} from '../../src/services/createServices';
import type {User, Workspace} from '../../src/types/api';
import {createFakeServer, type FakeServer} from '../fakeServer/createFakeServer';
import {createHttpAdapter} from '../fakeServer/createHttpAdapter';
import {issueToken} from '../fakeServer/state';
import {createMemoryDevice, type MemoryDevice} from '../standIns/memoryDevice';
import type {MemoryNetwork} from '../standIns/memoryNetwork';
import type {MemoryProcess} from '../standIns/memoryProcess';

export interface TestServicesOptions {
  /** Defaults to true. */
  isSignedIn?: boolean;
  server?: FakeServer;
  device?: MemoryDevice;
  platform?: Partial<PlatformAdapters>;
}

export interface TestServices extends Services {
  server: FakeServer;
  device: MemoryDevice;
  network: MemoryNetwork;
  process: MemoryProcess;
  /** The default user's first workspace. */
  workspace: Workspace;
  signIn(user?: User): Promise<void>;
  /** Kills this process and launches another on the same device. */
  restartApp(): Promise<TestServices>;
}

/** Launches the real services on in-memory device adapters and the fake server. */
export async function createTestServices({
  isSignedIn = true,
  server = createFakeServer(),
  device = createMemoryDevice(),
  platform: overrides,
}: TestServicesOptions = {}): Promise<TestServices> {
  const {platform, process} = device.launchApp({eventSource: server.eventSource, ...overrides});
  const {sendRequest} = process.bindMethods(
    'http',
    {sendRequest: createHttpAdapter(device.network, server.handleRequest)},
    ['sendRequest'],
  );
  const services = createServices(platform, {httpAdapter: sendRequest});
  // Garbage collection timers would keep Jest running.
  const {queries, mutations} = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: {...queries, gcTime: Infinity, retry: false},
    mutations: {...mutations, gcTime: Infinity},
  });

  function signIn(user = server.user): Promise<void> {
    return services.session.completeSignIn({
      token: issueToken(server.state, user),
      user: {...user},
    });
  }

  await services.session.restoreSession();
  if (isSignedIn) {
    await signIn();
  }
  return {
    ...services,
    server,
    device,
    process,
    network: device.network,
    workspace: server.workspace,
    signIn,
    restartApp: () => createTestServices({isSignedIn: false, server, device, platform: overrides}),
  };
}
