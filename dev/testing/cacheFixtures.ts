import {type CacheLimits, DEFAULT_CACHE_LIMITS} from '../../src/services/cache/cacheLimits';
import {
  createDocumentCache,
  type DocumentCache,
} from '../../src/services/cache/createDocumentCache';
import type {WorkspaceCache} from '../../src/services/cache/workspaceCacheTypes';
import type {Workspace} from '../../src/types/api';
import {listVisibleDocuments} from '../fakeServer/documents';
import {createTestServices, type TestServices} from './createTestServices';

export const IMAGE_SIZE_BYTES = 100;

/** Resolves when every promise that does not wait for a timer or a stalled request has settled. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** Creates signed-in services that can download exports and the files of visible documents. */
export async function createCacheServices(): Promise<TestServices> {
  const services = await createTestServices();
  const {state, user, workspace} = services.server;
  services.device.fileStorage.setDownloadHandler(async ({url}) => {
    const visibleIds = listVisibleDocuments(state, workspace, user.id).map(({id}) => id);
    const isFound = ['export', ...visibleIds].some(name => url.includes(`/documents/${name}`));
    return {status: isFound ? 200 : 404, content: new Uint8Array(IMAGE_SIZE_BYTES)};
  });
  return services;
}

export function getCache(
  {session, documentCache, workspace}: TestServices,
  workspaceId = workspace.id,
): WorkspaceCache {
  const accountKey = session.getState().account?.key ?? '';
  return documentCache.getWorkspaceCache({accountKey, workspaceId});
}

/** Returns `services` with a document cache that has other limits. */
export function applyCacheLimits(
  services: TestServices,
  limits: Partial<CacheLimits>,
): TestServices {
  const documentCache: DocumentCache = createDocumentCache(services, services.uploadQueue, {
    ...DEFAULT_CACHE_LIMITS,
    ...limits,
  });
  return {...services, documentCache};
}

/** Syncs the list and waits for the downloads that follow. */
export async function syncCache(services: TestServices, workspaceId?: string): Promise<void> {
  await getCache(services, workspaceId).syncDocuments();
  await flushPromises();
}

export function getCachedIds(services: TestServices): string[] {
  return getCache(services)
    .getState()
    .documents.map(({id}) => id)
    .sort();
}

/** Returns the keys and file paths whose name or value contains `text`. */
export function findStoredData({device}: TestServices, text: string): string[] {
  const keys = [...device.keyValueStorage.entries]
    .filter(([key, value]) => key.includes(text) || value.includes(text))
    .map(([key]) => key);
  return [...keys, ...[...device.fileStorage.files.keys()].filter(path => path.includes(text))];
}

/** Changes the default user's access on the fake server without publishing an event. */
export function changeAccess({server}: TestServices, changes: Partial<Workspace>): void {
  Object.assign(server.workspace, changes, {accessVersion: server.workspace.accessVersion + 1});
}

/** Makes downloads wait until the returned function is called. Later downloads get `nextStatus`. */
export function stallDownloads({device}: TestServices): (nextStatus: number) => void {
  const resumers: Array<() => void> = [];
  device.fileStorage.setDownloadHandler(
    () => new Promise(resolve => resumers.push(() => resolve({status: 200}))),
  );
  return nextStatus => {
    device.fileStorage.setDownloadHandler(async () => ({status: nextStatus}));
    resumers.forEach(resume => resume());
  };
}
