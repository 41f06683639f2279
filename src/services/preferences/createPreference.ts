import {z, type ZodType} from 'zod';
import type {KeyValueStorage} from '../../platform/KeyValueStorage';
import {createStore, type ReadableStore} from '../../utils/createStore';
import {runDetached} from '../../utils/logError';
import {parseJson} from '../../utils/parseJson';

export interface Preference<Value> extends ReadableStore<Value> {
  setValue(value: Value): Promise<void>;
}

interface PreferenceDefinition<Value> {
  name: string;
  schema: ZodType<Value>;
  /** The state until the stored value has loaded, and when none is stored. */
  defaultValue: Value;
}

/** Creates a setting that is stored on this device and survives sign-out. */
export function createPreference<Value>(
  keyValueStorage: KeyValueStorage,
  {name, schema, defaultValue}: PreferenceDefinition<Value>,
): Preference<Value> {
  const storageKey = `preferences/${name}`;
  const store = createStore(defaultValue);
  let isModified = false;

  async function loadValue(): Promise<void> {
    const recordSchema = z.object({formatVersion: z.literal(1), value: schema});
    const record = parseJson(await keyValueStorage.getItem(storageKey), recordSchema);
    if (record && !isModified) {
      store.setState(record.value);
    }
  }

  runDetached(`Loading preference ${name}`, loadValue());
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    setValue(value) {
      isModified = true;
      store.setState(value);
      return keyValueStorage.setItem(storageKey, JSON.stringify({formatVersion: 1, value}));
    },
  };
}
