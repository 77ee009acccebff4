// Queries over the history: the finished matches that the user has not deleted.
import type {MatchRecord} from '@wristpoint/domain';
import {asc, desc, sql} from 'drizzle-orm';

import type {Database} from './database';
import {matches} from './schema';

/** SQLite uses the partial index `matches_in_history` only for this literal condition. */
const isInHistory = sql`${matches.endedAt} IS NOT NULL AND ${matches.deleted} = 0`;

/** Returns the newest `maxCount` results, newest first. */
export function listLatestResults(
  database: Database,
  maxCount: number,
): Promise<MatchRecord[]> {
  return database.runQuery(client =>
    client
      .select()
      .from(matches)
      .where(isInHistory)
      .orderBy(desc(matches.startedAt), desc(matches.id))
      .limit(maxCount),
  );
}

/** Returns every result, oldest first. */
export function listAllResults(database: Database): Promise<MatchRecord[]> {
  return database.runQuery(client =>
    client
      .select()
      .from(matches)
      .where(isInHistory)
      .orderBy(asc(matches.startedAt), asc(matches.id)),
  );
}
