import type {MatchRecord} from '@wristpoint/domain';

import type {Database} from '../../data/sqlite/database';
import {countResults} from '../../data/sqlite/historyRepository';
import {findMatch} from '../../data/sqlite/matchRepository';

export interface MatchRequest {
  matchId: string;
  historyLimit: number | null;
}

/** A `hidden` match is older than the newest `historyLimit` results. */
export type MatchLookup =
  | {kind: 'visible'; match: MatchRecord}
  | {kind: 'hidden' | 'running'; match: MatchRecord}
  | {kind: 'deleted' | 'unknown'};

export async function lookUpMatch(
  database: Database,
  request: MatchRequest,
): Promise<MatchLookup> {
  const match = await findMatch(database, request.matchId);
  if (match === null) {
    return {kind: 'unknown'};
  }
  if (match.deleted) {
    return {kind: 'deleted'};
  }
  if (match.status === 'in_progress') {
    return {kind: 'running', match};
  }
  const isVisible = (await countResults(database, request)) > 0;
  return {kind: isVisible ? 'visible' : 'hidden', match};
}
