import {MS_PER_MINUTE} from '@wristpoint/domain';

import {upsertWatchMatches} from '../../src/data/sqlite/matchRepository';
import {importWatchDataItems} from '../../src/features/watch-sync/importWatchData';
import {createPastRecord} from '../scenarios/createPastRecord';
import type {Scenario} from '../scenarios/scenarios';
import type {PhoneHandle} from './phoneHandle';

/** Writes `scenario` to a freshly installed phone whose features have not started yet. */
export async function seedScenario(
  phone: PhoneHandle,
  {
    isPremium = false,
    history = [],
    watchMatch,
    idleMinutes = 0,
    connectionState = 'connected',
    isDatabaseFailing = false,
  }: Scenario,
): Promise<void> {
  const {database, store} = phone.runtime;

  phone.setPremium(isPremium);
  if (history.length > 0) {
    await upsertWatchMatches(database, history.map(createPastRecord));
  }
  if (watchMatch) {
    phone.startWatchMatch(watchMatch, Date.now() - idleMinutes * MS_PER_MINUTE);
    await store.dispatch(importWatchDataItems());
  }
  phone.conditions.updateValue({
    connectionState,
    databaseMode: isDatabaseFailing ? 'failing' : 'working',
  });
}
