import {
  getOpponentKey,
  getOpponentName,
  MAX_RECENT_OPPONENT_COUNT,
} from '@wristpoint/domain';

import type {Database} from '../../data/sqlite/database';
import {listLatestResults} from '../../data/sqlite/historyRepository';

const SCANNED_RESULT_COUNT = 20;

/** Returns the opponents of the latest results, most recent first, each in its latest spelling. */
export async function listRecentOpponents(
  database: Database,
): Promise<string[]> {
  const namesByKey = new Map<string, string>();
  for (const match of await listLatestResults(database, SCANNED_RESULT_COUNT)) {
    const name = getOpponentName(match);
    if (name !== null && !namesByKey.has(getOpponentKey(name))) {
      namesByKey.set(getOpponentKey(name), name);
    }
  }
  return [...namesByKey.values()].slice(0, MAX_RECENT_OPPONENT_COUNT);
}
