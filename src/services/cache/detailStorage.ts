import {z} from 'zod';
import type {DocumentDetail} from '../../types/documents';
import {logError} from '../../utils/logError';
import {parseJson} from '../../utils/parseJson';
import type {CacheContext} from './cacheContext';

const FORMAT_VERSION = 1;

const recordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  document: z.custom<DocumentDetail>(value => typeof value === 'object' && value !== null),
});
const usageSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** The least recently stored document is first. */
  documentIds: z.array(z.string()),
});

/** Stores details under one key each, and evicts the least recently stored. */
export interface DetailStorage {
  loadIndex(): Promise<void>;
  listDocumentIds(): string[];
  hasDetail(documentId: string): boolean;
  readDetail(documentId: string): Promise<DocumentDetail | null>;
  writeDetail(document: DocumentDetail): Promise<void>;
  removeDetails(documentIds: string[]): Promise<void>;
}

export function createDetailStorage({platform, prefix, limits}: CacheContext): DetailStorage {
  const {keyValueStorage} = platform;
  const detailPrefix = `${prefix}details/`;
  const usageKey = `${prefix}detail-usage`;
  let storedIds = new Set<string>();

  function serializeUsage(documentIds: Iterable<string>): string {
    return JSON.stringify({formatVersion: FORMAT_VERSION, documentIds: [...documentIds]});
  }

  function logWriteError(error: unknown): void {
    logError('Storing a document detail', error);
  }

  async function removeDetails(documentIds: string[]): Promise<void> {
    const removedIds = documentIds.filter(id => storedIds.has(id));
    if (removedIds.length > 0) {
      await keyValueStorage.removeMany([usageKey, ...removedIds.map(id => detailPrefix + id)]);
      removedIds.forEach(id => storedIds.delete(id));
      await keyValueStorage.setItem(usageKey, serializeUsage(storedIds)).catch(logWriteError);
    }
  }

  return {
    removeDetails,
    listDocumentIds: () => [...storedIds],
    hasDetail: documentId => storedIds.has(documentId),
    async loadIndex() {
      const usedIds = parseJson(await keyValueStorage.getItem(usageKey), usageSchema)?.documentIds;
      const ranksById = new Map(usedIds?.map((id, index) => [id, index]));
      storedIds = new Set(
        (await keyValueStorage.getAllKeys())
          .filter(key => key.startsWith(detailPrefix))
          .map(key => key.slice(detailPrefix.length))
          .sort((left, right) => (ranksById.get(left) ?? -1) - (ranksById.get(right) ?? -1)),
      );
    },
    async readDetail(documentId) {
      const text = await keyValueStorage.getItem(detailPrefix + documentId);
      return parseJson(text, recordSchema)?.document ?? null;
    },
    async writeDetail(document) {
      storedIds.delete(document.id);
      storedIds.add(document.id);
      await keyValueStorage
        .setMany({
          [detailPrefix + document.id]: JSON.stringify({formatVersion: FORMAT_VERSION, document}),
          [usageKey]: serializeUsage(storedIds),
        })
        .catch(logWriteError);
      await removeDetails([...storedIds].slice(0, -limits.maxDetailCount));
    },
  };
}
