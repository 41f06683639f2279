import {z} from 'zod';
import {getOverwrittenFields} from '../../../server/src/domain/documentEdit';
import {
  EDITABLE_FIELD_NAMES,
  type EditableFieldName,
} from '../../../server/src/domain/documentState';
import type {DocumentChanges} from '../../../server/src/domain/fieldValues';
import type {DocumentDetail} from '../../types/documents';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {createStore, type ReadableStore} from '../../utils/createStore';
import {runDetached} from '../../utils/logError';
import {parseJson} from '../../utils/parseJson';
import type {CoreServices} from '../createCoreServices';
import {getCachePrefix} from '../storageKeys';
import {pickChanges} from './drafts';
import {changesSchema} from './editPayload';

/** For this long after an edit was accepted, a change by someone else counts as a conflict. */
const CONFLICT_WINDOW_MS = 7 * 24 * 60 * 60_000;
const KEY_SEGMENT = 'sentValues/';

const recordSchema = z.object({
  formatVersion: z.literal(1),
  workspaceId: z.string(),
  documentId: z.string(),
  changes: changesSchema,
  /** The document's `updatedAt` in the response. Older copies do not contain the edit yet. */
  documentUpdatedAt: z.string(),
  /** Null when a value was overwritten on arrival, which stays until it is dismissed. */
  expiresAtMs: z.number().nullable(),
});

export type SentValuesRecord = z.infer<typeof recordSchema>;

/** The values that this device last sent for each document, to detect "Changed elsewhere". */
export interface SentValues extends ReadableStore<SentValuesRecord[]> {
  recordSentChanges(response: DocumentDetail, changes: DocumentChanges): Promise<void>;
  deleteFields(documentIds: string[], fieldNames: readonly EditableFieldName[]): Promise<void>;
}

/** Returns this device's values for the fields that now hold another. */
export function getConflicts(
  document: DocumentDetail,
  records: SentValuesRecord[],
): DocumentChanges {
  const record = records.find(({documentId}) => documentId === document.id);
  if (!record || document.updatedAt < record.documentUpdatedAt) {
    return {};
  }
  return pickChanges(record.changes, getOverwrittenFields(document, record.changes));
}

export function createSentValues({platform, session}: CoreServices): SentValues {
  const {keyValueStorage} = platform;
  const store = createStore<SentValuesRecord[]>([]);
  const runSerially = createSerialQueue();

  function getAccountPrefix(workspaceId?: string): string {
    const accountKey = session.getState().account?.key ?? '';
    return getCachePrefix(accountKey, workspaceId);
  }

  function getRecordKey({workspaceId, documentId}: SentValuesRecord): string {
    return getAccountPrefix(workspaceId) + KEY_SEGMENT + documentId;
  }

  async function loadRecords(): Promise<void> {
    const keys = (await keyValueStorage.getAllKeys()).filter(
      key => key.startsWith(getAccountPrefix()) && key.includes(`/${KEY_SEGMENT}`),
    );
    const records = Object.values(await keyValueStorage.getMany(keys)).flatMap(
      text => parseJson(text, recordSchema) ?? [],
    );
    const expired = records.filter(({expiresAtMs}) => (expiresAtMs ?? Infinity) < Date.now());
    await keyValueStorage.removeMany(expired.map(getRecordKey));
    store.setState(records.filter(record => !expired.includes(record)));
  }

  async function writeRecord(record: SentValuesRecord): Promise<void> {
    const others = store.getState().filter(({documentId}) => documentId !== record.documentId);
    if (Object.keys(record.changes).length === 0) {
      store.setState(others);
      await keyValueStorage.removeItem(getRecordKey(record));
    } else {
      store.setState([...others, record]);
      await keyValueStorage.setItem(getRecordKey(record), JSON.stringify(record));
    }
  }

  function deleteFields(
    documentIds: string[],
    fieldNames: readonly EditableFieldName[],
  ): Promise<void> {
    const keptFields = EDITABLE_FIELD_NAMES.filter(name => !fieldNames.includes(name));
    return runSerially(async () => {
      for (const record of store.getState()) {
        if (documentIds.includes(record.documentId)) {
          await writeRecord({...record, changes: pickChanges(record.changes, keptFields)});
        }
      }
    });
  }

  session.subscribeToEvents(event => {
    if (event.type === 'signedIn') {
      runDetached('Loading sent values', runSerially(loadRecords));
    } else {
      const isKept = ({workspaceId}: SentValuesRecord): boolean =>
        event.type === 'workspaceRemoved' && workspaceId !== event.workspaceId;
      store.setState(store.getState().filter(isKept));
    }
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    deleteFields,
    recordSentChanges: (response, sentChanges) =>
      runSerially(() => {
        const previous = store.getState().find(({documentId}) => documentId === response.id);
        const changes = {...previous?.changes, ...sentChanges};
        const hasConflict = getOverwrittenFields(response, changes).length > 0;
        return writeRecord({
          formatVersion: 1,
          workspaceId: response.workspaceId,
          documentId: response.id,
          changes,
          documentUpdatedAt: response.updatedAt,
          expiresAtMs: hasConflict ? null : Date.now() + CONFLICT_WINDOW_MS,
        });
      }),
  };
}
