import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/storage';

/** Creates a store that is restored synchronously from `storage` and saved on each change. */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  name: string,
  defaults: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => defaults, { name, storage: createJSONStorage(() => storage) }),
  );
}

/** Without this, a full disk would make every `setState` of a persisted store throw. */
export function catchWriteErrors(
  storage: KeyValueStorage,
  onError: (cause: unknown) => void,
): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem(key, value) {
      try {
        storage.setItem(key, value);
      } catch (cause) {
        onError(cause);
      }
    },
  };
}
