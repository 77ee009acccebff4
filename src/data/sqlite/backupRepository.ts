import type {MatchRecord} from '@wristpoint/domain';

import type {Database} from './database';
import {selectMatch, writeMatches} from './matchRows';
import {discardedMatches, matches} from './schema';
import type {SqlClient} from './sqlClient';
import {type MatchChange, upsertMatch} from './upsertMatch';

export interface BackupMerge {
  changes: MatchChange[];
  /** How many of the records were skipped because the user has deleted their match. */
  deletedCount: number;
}

/** Merges the `records` of a backup into the stored matches, in one transaction. */
export function mergeBackup(
  database: Database,
  records: MatchRecord[],
): Promise<BackupMerge> {
  return database.runTransaction(async transaction => {
    const {newRecords, knownRecords} = await partitionRecords(
      transaction,
      records,
    );
    await writeMatches(transaction, newRecords);

    const changes: (MatchChange | null)[] = newRecords.map(current => ({
      previous: null,
      current,
    }));
    let deletedCount = 0;
    for (const incoming of knownRecords) {
      const stored = await selectMatch(transaction, incoming.id);
      if (stored?.deleted) {
        deletedCount += 1;
      } else {
        changes.push(await mergeMatch(transaction, incoming, stored));
      }
    }
    return {changes: changes.filter(change => change !== null), deletedCount};
  });
}

/** A new record has nothing to merge with, so new records can be inserted in batches. */
async function partitionRecords(
  transaction: SqlClient,
  records: MatchRecord[],
): Promise<{newRecords: MatchRecord[]; knownRecords: MatchRecord[]}> {
  const idRows = await transaction
    .select({id: matches.id})
    .from(matches)
    .union(
      transaction.select({id: discardedMatches.id}).from(discardedMatches),
    );
  const knownIds = new Set(idRows.map(row => row.id));
  const newRecords: MatchRecord[] = [];
  const knownRecords: MatchRecord[] = [];
  for (const record of records) {
    if (knownIds.has(record.id)) {
      knownRecords.push(record);
    } else {
      newRecords.push(record);
      // The file can list a match twice.
      knownIds.add(record.id);
    }
  }
  return {newRecords, knownRecords};
}

/** Keeps the score with the higher `seq`, and the names and notes with the later `editedAt`. */
async function mergeMatch(
  transaction: SqlClient,
  incoming: MatchRecord,
  stored: MatchRecord | null,
): Promise<MatchChange | null> {
  const scoreChange = await upsertMatch(transaction, incoming);
  if (stored === null || !isEditedLater(incoming, stored)) {
    return scoreChange;
  }
  const {sideAName, sideBName, notes, editedAt} = incoming;
  const newestRevision = scoreChange?.current ?? stored;
  const current = {...newestRevision, sideAName, sideBName, notes, editedAt};
  await writeMatches(transaction, [current]);
  return {previous: stored, current};
}

function isEditedLater(incoming: MatchRecord, stored: MatchRecord): boolean {
  return (
    incoming.editedAt !== null &&
    (stored.editedAt === null || incoming.editedAt > stored.editedAt)
  );
}
