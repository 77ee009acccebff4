import {KEY_PREFIX} from 'redux-persist';

import type {KeyValueStorage} from '../../services/KeyValueStorage';
import {createSerialQueue} from '../serialQueue';

/**
 * redux-persist treats a failed read as empty storage, and overwrites the slice with its
 * initial state. `getItem` therefore returns only what `preloadSlices` has already read.
 */
export interface SliceStorage extends KeyValueStorage {
  preloadSlices(sliceNames: readonly string[]): Promise<void>;
}

export function createSliceStorage(storage: KeyValueStorage): SliceStorage {
  const preloadedValuesByKey = new Map<string, string | null>();
  // AsyncStorage runs concurrent writes on a thread pool, so an older one could commit last.
  const writeQueue = createSerialQueue();

  return {
    async preloadSlices(sliceNames) {
      for (const sliceName of sliceNames) {
        const key = KEY_PREFIX + sliceName;
        preloadedValuesByKey.set(key, await storage.getItem(key));
      }
    },
    getItem: async key => preloadedValuesByKey.get(key) ?? null,
    setItem: (key, value) =>
      writeQueue.enqueueTask(() => storage.setItem(key, value)),
    removeItem: key => writeQueue.enqueueTask(() => storage.removeItem(key)),
  };
}
