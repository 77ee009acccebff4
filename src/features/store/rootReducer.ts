import {combineReducers, type Reducer} from '@reduxjs/toolkit';

import {type Persisted, persistSlice} from '../../data/redux/persistSlice';
import type {AppServices} from '../../services/AppServices';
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

export function createRootReducer(services: AppServices): Reducer<RootState> {
  return combineReducers({
    account: persistSlice(accountSlice, storedAccountSchema, services),
    phoneScoring: persistSlice(
      phoneScoringSlice,
      storedPhoneScoringSchema,
      services,
    ),
    premium: persistSlice(premiumSlice, storedPremiumSchema, services),
    settings: persistSlice(settingsSlice, storedSettingsSchema, services),
    sharing: persistSlice(sharingSlice, storedSharingSchema, services),
    databaseApi: databaseApi.reducer,
    latestMatches: latestMatchesSlice.reducer,
    watchSync: watchSyncSlice.reducer,
  });
}
