// Reads and writes whole rows of the matches table.
import {
  createSearchText,
  getResultMetrics,
  type MatchRecord,
} from '@wristpoint/domain';
import {desc, eq, type SQL} from 'drizzle-orm';

import {RECORD_COLUMNS} from './matchColumns';
import {matches} from './schema';
import type {SqlClient} from './sqlClient';

export function selectMatches(
  client: SqlClient,
  condition: SQL | undefined,
): Promise<MatchRecord[]> {
  return client.select(RECORD_COLUMNS).from(matches).where(condition);
}

/** Returns the match with the latest `startedAt` that meets `condition`. */
export async function selectLatestMatch(
  client: SqlClient,
  condition: SQL,
): Promise<MatchRecord | null> {
  const [record] = await client
    .select(RECORD_COLUMNS)
    .from(matches)
    .where(condition)
    .orderBy(desc(matches.startedAt))
    .limit(1);
  return record ?? null;
}

export async function selectMatch(
  client: SqlClient,
  matchId: string,
): Promise<MatchRecord | null> {
  const [record] = await selectMatches(client, eq(matches.id, matchId));
  return record ?? null;
}

/** Inserts the row of `record`, or replaces it. */
export async function writeMatch(
  client: SqlClient,
  record: MatchRecord,
): Promise<void> {
  const row = {
    ...record,
    ...getResultMetrics(record),
    searchText: createSearchText(record),
  };
  await client
    .insert(matches)
    .values(row)
    .onConflictDoUpdate({target: matches.id, set: row});
}
