import {
  createMatchRecord,
  createSnapshot,
  type MatchState,
} from '@wristpoint/domain';

import type {Database} from './database';
import {phoneAutosave} from './schema';
import type {SqlClient} from './sqlClient';
import {type MatchChange, upsertMatch} from './upsertMatch';

export async function findAutosavedMatch(
  database: Database,
): Promise<MatchState | null> {
  const [row] = await database.runQuery(client =>
    client.select().from(phoneAutosave),
  );
  return row?.match ?? null;
}

/** Stores the record of each of `matches`, and the last one as the autosave, in one transaction. */
export function upsertPhoneMatches(
  database: Database,
  matches: MatchState[],
): Promise<MatchChange[]> {
  return database.runTransaction(async transaction => {
    const changes: (MatchChange | null)[] = [];
    for (const match of matches) {
      const record = createMatchRecord(createSnapshot(match), 'phone');
      changes.push(await upsertMatch(transaction, record));
      await replaceAutosave(transaction, match);
    }
    return changes.filter(change => change !== null);
  });
}

async function replaceAutosave(
  transaction: SqlClient,
  match: MatchState,
): Promise<void> {
  await transaction.delete(phoneAutosave);
  if (match.status !== 'discarded') {
    await transaction.insert(phoneAutosave).values({match});
  }
}
