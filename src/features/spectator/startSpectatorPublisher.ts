import {isAnyOf} from '@reduxjs/toolkit';

import {signedIn} from '../account/accountSlice';
import {matchesChanged} from '../matches/matchChanges';
import {languageChanged, userNameChanged} from '../settings/settingsSlice';
import type {FeatureContext} from '../store/storeTypes';
import {
  createSharePublisher,
  type SharePublisher,
} from './createSharePublisher';
import {addReconnectListener} from './retries';
import {selectShares, shareStarted, shareStopRequested} from './sharingSlice';
import {startForegroundServiceSync} from './startForegroundServiceSync';

/** Runs one publisher for each share, including the shares stored before a restart. */
export function startSpectatorPublisher(context: FeatureContext): void {
  const {store, services, startListening} = context;
  const publishersByCode = new Map<string, SharePublisher>();

  function syncShares(): void {
    for (const {code} of selectShares(store.getState())) {
      const publisher =
        publishersByCode.get(code) ?? createSharePublisher(context, code);
      publishersByCode.set(code, publisher);
      publisher.requestSync();
    }
  }

  startListening({
    matcher: isAnyOf(
      shareStarted,
      shareStopRequested,
      matchesChanged,
      signedIn,
      userNameChanged,
      languageChanged,
    ),
    effect: syncShares,
  });
  addReconnectListener(services, syncShares);

  syncShares();
  startForegroundServiceSync(context);
}
