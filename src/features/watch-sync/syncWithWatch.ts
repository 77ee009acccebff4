import {listRecentOpponents} from '../matches/listRecentOpponents';
import {
  selectDefaultFormats,
  selectIsHapticsEnabled,
  selectLanguage,
} from '../settings/settingsSlice';
import type {AppThunk} from '../store/storeTypes';
import {createWatchSettings} from './createWatchSettings';
import {importWatchDataItems} from './importWatchData';
import {
  connectionStateLoaded,
  selectIsDataLayerAvailable,
  type WatchConnectionState,
} from './watchSyncSlice';

/** Reads the connection state, imports what the watch has written, and sends it the settings. */
export function syncWithWatch(): AppThunk<Promise<WatchConnectionState>> {
  return async (dispatch, getState, {services}) => {
    const connectionState = await services.wearableClient.getConnectionState();
    dispatch(connectionStateLoaded(connectionState));
    if (selectIsDataLayerAvailable(getState())) {
      await dispatch(importWatchDataItems());
      await dispatch(sendWatchSettings());
    }
    return connectionState;
  };
}

/** The Data Layer transmits the item only when its content has changed. */
export function sendWatchSettings(): AppThunk {
  return async (_dispatch, getState, {database, services}) => {
    const recentOpponents = await listRecentOpponents(database);
    const state = getState();
    const watchSettings = createWatchSettings(
      {
        language: selectLanguage(state),
        isHapticsEnabled: selectIsHapticsEnabled(state),
        defaultFormats: selectDefaultFormats(state),
      },
      recentOpponents,
    );
    await services.wearableClient.putSettings(JSON.stringify(watchSettings));
  };
}
