import {FLUSH, persistStore} from 'redux-persist';

import {PERSISTED_SLICE_NAMES} from '../store/rootReducer';
import type {FeatureContext} from '../store/storeTypes';

/**
 * Rehydrates the persisted slices, then writes each change at once.
 * When the storage cannot be read, it rejects and writes nothing.
 */
export async function startPersistence({
  store,
  sliceStorage,
  backgroundTasks,
  startListening,
}: FeatureContext): Promise<void> {
  await sliceStorage.preloadSlices(PERSISTED_SLICE_NAMES);

  await new Promise<void>(resolve => {
    const persistor = persistStore(store, null, resolve);
    // redux-persist writes from a timer, and Android pauses timers with the activity.
    startListening({
      predicate: (action, state, previousState) =>
        action.type !== FLUSH &&
        PERSISTED_SLICE_NAMES.some(name => state[name] !== previousState[name]),
      effect: () => backgroundTasks.trackTask(persistor.flush()),
    });
  });
}
