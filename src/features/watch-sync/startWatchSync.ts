import {historyChanged} from '../matches/matchChanges';
import type {FeatureContext} from '../store/storeTypes';
import {importWatchMessage} from './importWatchData';
import {sendWatchSettings, syncWithWatch} from './syncWithWatch';
import {selectIsDataLayerAvailable} from './watchSyncSlice';

export function startWatchSync({
  store,
  services,
  backgroundTasks,
  startListening,
}: FeatureContext): void {
  function requestSync(): void {
    backgroundTasks.trackTask(store.dispatch(syncWithWatch()));
  }

  services.wearableClient.addMessageListener(payload =>
    backgroundTasks.trackTask(store.dispatch(importWatchMessage(payload))),
  );
  services.wearableClient.addConnectionListener(requestSync);
  services.appLifecycle.addResumeListener(requestSync);

  startListening({
    predicate: (action, state, previousState) =>
      selectIsDataLayerAvailable(state) &&
      (historyChanged.match(action) ||
        state.settings !== previousState.settings),
    effect: () =>
      backgroundTasks.trackTask(store.dispatch(sendWatchSettings())),
  });

  requestSync();
}
