import type {MatchRecord} from '@wristpoint/domain';

import type {Database} from './database';
import {selectMatch, writeMatch} from './matchRows';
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
    const changes: (MatchChange | null)[] = [];
    let deletedCount = 0;
    for (const incoming of records) {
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
  await writeMatch(transaction, current);
  return {previous: stored, current};
}

function isEditedLater(incoming: MatchRecord, stored: MatchRecord): boolean {
  return (
    incoming.editedAt !== null &&
    (stored.editedAt === null || incoming.editedAt > stored.editedAt)
  );
}
