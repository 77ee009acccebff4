import {combineReducers, type Reducer} from '@reduxjs/toolkit';

import {
  type Persisted,
  type PersistenceContext,
  persistSlice,
} from '../../data/redux/persistSlice';
import {
  accountSlice,
  type AccountState,
  storedAccountSchema,
} from '../account/accountSlice';
import {
  latestMatchesSlice,
  type LatestMatchesState,
} from '../matches/latestMatchesSlice';
import {
  phoneScoringSlice,
  type PhoneScoringState,
  storedPhoneScoringSchema,
} from '../phone-scoring/phoneScoringSlice';
import {
  premiumSlice,
  type PremiumState,
  storedPremiumSchema,
} from '../premium/premiumSlice';
import {
  type SettingsState,
  settingsSlice,
  storedSettingsSchema,
} from '../settings/settingsSlice';
import {
  sharingSlice,
  type SharingState,
  storedSharingSchema,
} from '../spectator/sharingSlice';
import {
  watchSyncSlice,
  type WatchSyncState,
} from '../watch-sync/watchSyncSlice';
import {databaseApi} from './databaseApi';

export interface RootState {
  account: Persisted<AccountState>;
  phoneScoring: Persisted<PhoneScoringState>;
  premium: Persisted<PremiumState>;
  settings: Persisted<SettingsState>;
  sharing: Persisted<SharingState>;
  databaseApi: ReturnType<typeof databaseApi.reducer>;
  latestMatches: LatestMatchesState;
  watchSync: WatchSyncState;
}

/** Every slice that `createRootReducer` passes to `persistSlice`. */
export const PERSISTED_SLICE_NAMES = [
  'account',
  'phoneScoring',
  'premium',
  'settings',
  'sharing',
] as const;

export function createRootReducer(
  context: PersistenceContext,
): Reducer<RootState> {
  return combineReducers({
    account: persistSlice(accountSlice, storedAccountSchema, context),
    phoneScoring: persistSlice(
      phoneScoringSlice,
      storedPhoneScoringSchema,
      context,
    ),
    premium: persistSlice(premiumSlice, storedPremiumSchema, context),
    settings: persistSlice(settingsSlice, storedSettingsSchema, context),
    sharing: persistSlice(sharingSlice, storedSharingSchema, context),
    databaseApi: databaseApi.reducer,
    latestMatches: latestMatchesSlice.reducer,
    watchSync: watchSyncSlice.reducer,
  });
}
