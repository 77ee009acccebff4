import type {AppStore} from '../store/storeTypes';
import {selectSharingExpiryMs} from './sharingSlice';

/** Resolves once no share is active, which ends the foreground service's task. */
export function waitUntilSharingStops(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(resolveIfStopped);

    function resolveIfStopped(): void {
      if (selectSharingExpiryMs(store.getState()) === null) {
        unsubscribe();
        resolve();
      }
    }

    resolveIfStopped();
  });
}
