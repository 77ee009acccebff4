import {
  isNewerRevision,
  type MatchRecord,
  type Revision,
} from '@wristpoint/domain';
import {eq} from 'drizzle-orm';

import {selectMatch, writeMatches} from './matchRows';
import {discardedMatches, matches} from './schema';
import type {SqlClient} from './sqlClient';

export interface MatchChange {
  /** Null when the match was not stored before. */
  previous: MatchRecord | null;
  current: MatchRecord;
}

/**
 * Stores `incoming` if it is the newest revision of its match, and otherwise returns null.
 * The stored names, notes and deletion belong to the user, so no revision overwrites them.
 */
export async function upsertMatch(
  transaction: SqlClient,
  incoming: MatchRecord,
): Promise<MatchChange | null> {
  const previous = await selectMatch(transaction, incoming.id);
  const storedRevision =
    previous ?? (await selectTombstone(transaction, incoming.id));
  if (storedRevision !== null && !isNewerRevision(incoming, storedRevision)) {
    return null;
  }

  const {sideAName, sideBName, notes, editedAt, deleted} = previous ?? incoming;
  const current = {...incoming, sideAName, sideBName, notes, editedAt, deleted};
  if (current.status === 'discarded') {
    await replaceWithTombstone(transaction, current);
  } else {
    await writeMatches(transaction, [current]);
  }
  return {previous, current};
}

async function selectTombstone(
  transaction: SqlClient,
  matchId: string,
): Promise<Revision | null> {
  const [tombstone] = await transaction
    .select()
    .from(discardedMatches)
    .where(eq(discardedMatches.id, matchId));
  return tombstone ? {seq: tombstone.seq, status: 'discarded'} : null;
}

async function replaceWithTombstone(
  transaction: SqlClient,
  {id, seq}: MatchRecord,
): Promise<void> {
  await transaction.delete(matches).where(eq(matches.id, id));
  await transaction
    .insert(discardedMatches)
    .values({id, seq})
    .onConflictDoUpdate({target: discardedMatches.id, set: {seq}});
}
