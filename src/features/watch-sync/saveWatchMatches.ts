import {
  type EarlyEnding,
  endRecordEarly,
  type MatchRecord,
} from '@wristpoint/domain';

import {upsertWatchMatches} from '../../data/sqlite/matchRepository';
import {propagateMatchChanges} from '../matches/matchChanges';
import type {AppThunk} from '../store/storeTypes';

export function saveWatchMatches(records: MatchRecord[]): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const changes = await upsertWatchMatches(database, records);
    await dispatch(propagateMatchChanges(changes));
  };
}

/** Saves the last known score of a disconnected watch. Its next revision replaces the result. */
export function endWatchMatch(
  record: MatchRecord,
  ending: EarlyEnding,
): AppThunk {
  return saveWatchMatches([endRecordEarly(record, ending)]);
}
