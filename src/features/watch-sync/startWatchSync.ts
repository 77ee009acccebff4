import {isAnyOf} from '@reduxjs/toolkit';

import {historyChanged} from '../matches/matchChanges';
import {
  defaultFormatChanged,
  hapticsToggled,
  languageChanged,
} from '../settings/settingsSlice';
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
    matcher: isAnyOf(
      historyChanged,
      languageChanged,
      hapticsToggled,
      defaultFormatChanged,
    ),
    effect: () => {
      if (selectIsDataLayerAvailable(store.getState())) {
        backgroundTasks.trackTask(store.dispatch(sendWatchSettings()));
      }
    },
  });

  requestSync();
}
