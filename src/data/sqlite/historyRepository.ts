// Queries over the history: the finished matches that the user has not deleted.
import type {MatchRecord, ResultMetrics} from '@wristpoint/domain';
import {and, asc, count, isNotNull} from 'drizzle-orm';

import type {Database} from './database';
import {
  createFilterCondition,
  type HistoryFilter,
  IS_IN_HISTORY,
  NEWEST_FIRST,
} from './historyFilter';
import {METRICS_COLUMNS, RECORD_COLUMNS} from './matchColumns';
import {matches} from './schema';

/** Returns the newest `maxCount` results, newest first. */
export function listLatestResults(
  database: Database,
  maxCount: number,
): Promise<MatchRecord[]> {
  return database.runQuery(client =>
    client
      .select(RECORD_COLUMNS)
      .from(matches)
      .where(IS_IN_HISTORY)
      .orderBy(...NEWEST_FIRST)
      .limit(maxCount),
  );
}

/** Returns every result, oldest first. */
export function listAllResults(database: Database): Promise<MatchRecord[]> {
  return database.runQuery(client =>
    client
      .select(RECORD_COLUMNS)
      .from(matches)
      .where(IS_IN_HISTORY)
      .orderBy(asc(matches.startedAt), asc(matches.id)),
  );
}

export async function hasResults(database: Database): Promise<boolean> {
  return (await countResults(database, {historyLimit: 1})) > 0;
}

export async function countResults(
  database: Database,
  filter: HistoryFilter,
): Promise<number> {
  const [row] = await database.runQuery(client =>
    client
      .select({resultCount: count()})
      .from(matches)
      .where(createFilterCondition(filter)),
  );
  return row?.resultCount ?? 0;
}

/** Returns the metrics of the results in which the user played, newest first. */
export function listResultMetrics(
  database: Database,
  filter: HistoryFilter,
): Promise<ResultMetrics[]> {
  return database.runQuery(client =>
    client
      .select(METRICS_COLUMNS)
      .from(matches)
      .where(and(createFilterCondition(filter), isNotNull(matches.userSide)))
      .orderBy(...NEWEST_FIRST),
  );
}
