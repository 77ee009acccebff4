import type {AppServices} from '../../services/AppServices';
import {languageChanged} from '../settings/settingsSlice';
import {createFeatureContext} from '../store/createFeatureContext';
import type {FeatureContext} from '../store/storeTypes';
import {startFeatures} from './startFeatures';
import {startPersistence} from './startPersistence';

/** The app without its screens. The activity and the headless tasks share one runtime. */
export interface AppRuntime extends FeatureContext {
  /** Starts the features once. After a rejection, the next call tries again. */
  ensureStarted(): Promise<void>;
  /** Resolves once the background tasks have ended, which read and write the persisted slices too. */
  waitUntilIdle(): Promise<void>;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const context = createFeatureContext(services);
  const {store, backgroundTasks} = context;
  const ensureRehydrated = memoizeSuccess(() => startPersistence(context));

  // Rehydration replaces this with the stored language, if there is one.
  store.dispatch(languageChanged(services.deviceLocale.getLanguage()));
  backgroundTasks.trackTask(ensureRehydrated());

  return {
    ...context,
    ensureStarted: memoizeSuccess(async () => {
      await ensureRehydrated();
      await startFeatures(context);
    }),
    waitUntilIdle: () => backgroundTasks.waitUntilIdle(),
  };
}

/** Returns a function that shares one run of `task`, and runs it again only after a rejection. */
function memoizeSuccess(task: () => Promise<void>): () => Promise<void> {
  let result: Promise<void> | null = null;
  return () => {
    result ??= task().catch(error => {
      result = null;
      throw error;
    });
    return result;
  };
}
