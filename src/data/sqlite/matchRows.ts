// Reads and writes whole rows of the matches table.
import {
  createSearchText,
  getResultMetrics,
  type MatchRecord,
} from '@wristpoint/domain';
import {desc, eq, inArray, type SQL} from 'drizzle-orm';

import {RECORD_COLUMNS} from './matchColumns';
import {matches} from './schema';
import type {SqlClient} from './sqlClient';

/** Keeps one statement far below SQLite's limit of 32,766 parameters. */
const WRITE_BATCH_SIZE = 50;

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

/** Inserts or replaces the rows of `records`, whose ids must be distinct. */
export async function writeMatches(
  transaction: SqlClient,
  records: MatchRecord[],
): Promise<void> {
  for (let start = 0; start < records.length; start += WRITE_BATCH_SIZE) {
    const rows = records.slice(start, start + WRITE_BATCH_SIZE).map(createRow);
    const ids = rows.map(row => row.id);
    await transaction.delete(matches).where(inArray(matches.id, ids));
    await transaction.insert(matches).values(rows);
  }
}

function createRow(record: MatchRecord): typeof matches.$inferInsert {
  return {
    ...record,
    ...getResultMetrics(record),
    searchText: createSearchText(record),
  };
}
