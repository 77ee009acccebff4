import {isAnyOf} from '@reduxjs/toolkit';

import {historyChanged} from '../features/matches/matchChanges';
import {languageChanged} from '../features/settings/settingsSlice';
import type {FeatureContext} from '../features/store/storeTypes';
import {refreshWidget} from './refreshWidget';

export function startWidgetUpdates({
  store,
  backgroundTasks,
  startListening,
}: FeatureContext): void {
  function requestRefresh(): void {
    backgroundTasks.trackTask(store.dispatch(refreshWidget()));
  }

  startListening({
    matcher: isAnyOf(historyChanged, languageChanged),
    effect: requestRefresh,
  });
  // The previous process may have ended between a database commit and its refresh.
  requestRefresh();
}
