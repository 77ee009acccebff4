import {selectTranslator} from '../settings/selectTranslator';
import type {FeatureContext} from '../store/storeTypes';
import {selectSharingExpiryMs} from './sharingSlice';

/** Runs the foreground service while any share is active, so that a locked phone keeps publishing. */
export function startForegroundServiceSync({
  store,
  services: {foregroundService, appLifecycle},
  backgroundTasks,
  startListening,
}: FeatureContext): void {
  let wasStartRefused = false;

  async function startServiceIfSharing(): Promise<void> {
    const expiryMs = selectSharingExpiryMs(store.getState());
    if (expiryMs === null || expiryMs <= Date.now()) {
      return;
    }
    const {translate} = selectTranslator(store.getState());
    const notification = {
      title: translate('sharing.notification.title'),
      text: translate('sharing.notification.text'),
    };
    wasStartRefused = !(await foregroundService.startService(
      notification,
      expiryMs,
    ));
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectSharingExpiryMs(state) !== selectSharingExpiryMs(previousState),
    effect: () =>
      backgroundTasks.trackTask(
        selectSharingExpiryMs(store.getState()) === null
          ? foregroundService.stopService()
          : startServiceIfSharing(),
      ),
  });
  appLifecycle.addResumeListener(() => {
    if (wasStartRefused) {
      backgroundTasks.trackTask(startServiceIfSharing());
    }
  });

  backgroundTasks.trackTask(startServiceIfSharing());
}
