import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import {
  createJSONStorage,
  type PersistOptions,
  type StateStorage,
} from 'zustand/middleware';
import i18n from '../i18n/i18n';
import { displayError } from './toastStore';

export const STORAGE_NAME = 'torenwacht';

/** Raise this, and extend `migrate` below, when a stored field changes its shape. */
const STORAGE_VERSION = 1;

/** A failed save of any other key loses nothing that the user has entered. */
const USER_DATA_KEYS = ['settings', 'favorites'];

export const epochMsSchema = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(Date.UTC(9999, 0)),
);

const deviceStorage = createAsyncStorage(STORAGE_NAME);

/** A key is written only after a successful read, so defaults replace no data. */
const loadedKeys = new Set<string>();

const guardedStorage: StateStorage = {
  async getItem(key) {
    loadedKeys.delete(key);
    const value = await deviceStorage.getItem(key);
    loadedKeys.add(key);
    return value;
  },
  setItem: (key, value) =>
    writeLoadedKey(key, value).catch(() => reportSaveFailure(key)),
  removeItem: key => deviceStorage.removeItem(key),
};

async function writeLoadedKey(key: string, value: string): Promise<void> {
  assertKeyLoaded(key);
  await deviceStorage.setItem(key, value);
}

function reportSaveFailure(key: string): void {
  if (USER_DATA_KEYS.includes(key)) {
    displayError(i18n.t('common.saveFailed'));
  }
}

/** Throws when the store under `key` holds defaults because its read failed. */
export function assertKeyLoaded(key: string): void {
  if (!loadedKeys.has(key)) {
    throw new Error(`Storage key "${key}" has not been read`);
  }
}

/**
 * Persists the fields of `fieldSchemas` under `name`. Each stored field is
 * validated on its own; a missing or invalid one keeps its default.
 */
export function createPersistOptions<State extends object>(
  name: string,
  fieldSchemas: { [Key in keyof State]?: v.GenericSchema<unknown, State[Key]> },
): PersistOptions<State, object> {
  const schemaEntries = Object.entries(fieldSchemas) as [
    string,
    v.GenericSchema,
  ][];
  return {
    name,
    version: STORAGE_VERSION,
    // `merge` validates each field, so a newer version's data needs no migration.
    migrate: storedState => storedState as object,
    storage: createJSONStorage(() => guardedStorage),
    skipHydration: true,
    partialize: state =>
      Object.fromEntries(
        Object.entries(state).filter(([key]) => key in fieldSchemas),
      ),
    merge(storedState, currentState) {
      const storedFields = new Map(Object.entries(storedState ?? {}));
      const validFields = schemaEntries.flatMap(([key, schema]) => {
        const result = v.safeParse(schema, storedFields.get(key));
        return result.success ? [[key, result.output]] : [];
      });
      return { ...currentState, ...Object.fromEntries(validFields) };
    },
  };
}
