import {type Persistor, persistStore} from 'redux-persist';

import type {AppServices} from '../../services/AppServices';
import {createFeatureContext} from '../store/createFeatureContext';
import type {AppStore, FeatureContext} from '../store/storeTypes';
import {startFeatures} from './startFeatures';

/** The app without its screens. The activity and the headless tasks share one runtime. */
export interface AppRuntime extends FeatureContext {
  /** Starts the features once. After a rejection, the next call tries again. */
  ensureStarted(): Promise<void>;
  /** Resolves once the background tasks have ended and the persisted slices are written. */
  waitUntilIdle(): Promise<void>;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const context = createFeatureContext(services);
  const rehydration = rehydrateStore(context.store);
  let startup: Promise<void> | null = null;

  return {
    ...context,
    ensureStarted() {
      startup ??= rehydration
        .then(() => startFeatures(context))
        .catch(error => {
          startup = null;
          throw error;
        });
      return startup;
    },
    async waitUntilIdle() {
      const persistor = await rehydration;
      await context.backgroundTasks.waitUntilIdle();
      await persistor.flush();
    },
  };
}

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}
