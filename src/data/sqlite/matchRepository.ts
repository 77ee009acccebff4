import {
  endRecordEarly,
  type MatchRecord,
  type MatchSource,
} from '@wristpoint/domain';
import {and, eq, isNull} from 'drizzle-orm';

import type {Database} from './database';
import {
  selectLatestMatch,
  selectMatch,
  selectMatches,
  writeMatches,
} from './matchRows';
import {matches} from './schema';
import type {SqlClient} from './sqlClient';
import {type MatchChange, upsertMatch} from './upsertMatch';

/** The fields of a match that the user changes on the phone. */
export type MatchEdit = Partial<
  Pick<
    MatchRecord,
    'sideAName' | 'sideBName' | 'notes' | 'editedAt' | 'deleted'
  >
>;

/** Also finds a running or deleted match. */
export function findMatch(
  database: Database,
  matchId: string,
): Promise<MatchRecord | null> {
  return database.runQuery(client => selectMatch(client, matchId));
}

/** Returns the match that `source` started last, or null if the user deleted it. */
export async function findLatestMatch(
  database: Database,
  source: MatchSource,
): Promise<MatchRecord | null> {
  const record = await database.runQuery(client =>
    selectLatestMatch(client, eq(matches.source, source)),
  );
  return record?.deleted ? null : record;
}

/** Stores revisions of watch matches in one transaction. Stale and duplicate ones change nothing. */
export function upsertWatchMatches(
  database: Database,
  records: MatchRecord[],
): Promise<MatchChange[]> {
  return database.runTransaction(async transaction => {
    const changes: (MatchChange | null)[] = [];
    for (const record of records) {
      changes.push(await upsertMatch(transaction, record));
    }
    for (const record of await selectSupersededMatches(transaction)) {
      const abandonedRecord = endRecordEarly(record, {status: 'abandoned'});
      changes.push(await upsertMatch(transaction, abandonedRecord));
    }
    return changes.filter(change => change !== null);
  });
}

export function updateMatch(
  database: Database,
  matchId: string,
  edit: MatchEdit,
): Promise<MatchChange> {
  return database.runTransaction(async transaction => {
    const previous = await selectMatch(transaction, matchId);
    if (previous === null) {
      throw new Error(`matchId ${matchId} is not in the database`);
    }
    const current = {...previous, ...edit};
    await writeMatches(transaction, [current]);
    return {previous, current};
  });
}

/**
 * A watch runs one match at a time, so an earlier running match is over. Its result
 * never arrives if the watch was reset, and the match would be in neither Live nor History.
 */
async function selectSupersededMatches(
  transaction: SqlClient,
): Promise<MatchRecord[]> {
  const isFromWatch = eq(matches.source, 'watch');
  const latestRecord = await selectLatestMatch(transaction, isFromWatch);
  const runningRecords = await selectMatches(
    transaction,
    and(isFromWatch, isNull(matches.endedAt)),
  );
  return runningRecords.filter(record => record.id !== latestRecord?.id);
}
