import {MATCH_SOURCES} from '@wristpoint/domain';

import {startWidgetUpdates} from '../../widget/startWidgetUpdates';
import {restoreAccount} from '../account/restoreAccount';
import {loadLatestMatch} from '../matches/matchChanges';
import {loadPhoneMatch} from '../phone-scoring/loadPhoneMatch';
import {startPurchaseSync} from '../premium/startPurchaseSync';
import {startSpectatorPublisher} from '../spectator/startSpectatorPublisher';
import {startSpokenScore} from '../spoken-score/startSpokenScore';
import type {FeatureContext} from '../store/storeTypes';
import {startWatchSync} from '../watch-sync/startWatchSync';

/**
 * Loads the stored state, then subscribes the features. Only the loading can fail,
 * so a second call after a rejection subscribes nothing twice.
 */
export async function startFeatures(context: FeatureContext): Promise<void> {
  const {store} = context;
  await Promise.all([
    ...MATCH_SOURCES.map(source => store.dispatch(loadLatestMatch(source))),
    store.dispatch(loadPhoneMatch()),
    store.dispatch(restoreAccount()),
  ]);

  startPurchaseSync(context);
  startSpectatorPublisher(context);
  startSpokenScore(context);
  startWidgetUpdates(context);
  startWatchSync(context);
}
