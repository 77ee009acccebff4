// Carries committed database changes to the store and to the features that react to them.
import {createAction} from '@reduxjs/toolkit';
import {
  isFinishedStatus,
  type MatchRecord,
  type MatchSource,
} from '@wristpoint/domain';

import {findLatestMatch} from '../../data/sqlite/matchRepository';
import type {MatchChange} from '../../data/sqlite/upsertMatch';
import {databaseApi} from '../store/databaseApi';
import type {AppThunk} from '../store/storeTypes';
import {latestMatchLoaded} from './latestMatchesSlice';

/** One committed transaction. A stale or duplicate snapshot dispatches nothing. */
export const matchesChanged = createAction<MatchChange[]>('matches/changed');

/** A result was added, edited or removed. A point of a running match does not dispatch it. */
export const historyChanged = createAction('matches/historyChanged');

export function loadLatestMatch(source: MatchSource): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const match = await findLatestMatch(database, source);
    dispatch(latestMatchLoaded({source, match}));
  };
}

/** Every write to the matches table ends with this thunk. */
export function propagateMatchChanges(changes: MatchChange[]): AppThunk {
  return async dispatch => {
    if (changes.length === 0) {
      return;
    }
    for (const source of new Set(changes.map(({current}) => current.source))) {
      await dispatch(loadLatestMatch(source));
    }
    dispatch(matchesChanged(changes));
    if (changes.some(isHistoryChange)) {
      dispatch(databaseApi.util.invalidateTags(['History']));
      dispatch(historyChanged());
    }
  };
}

function isHistoryChange({previous, current}: MatchChange): boolean {
  return isInHistory(current) || (previous !== null && isInHistory(previous));
}

function isInHistory(record: MatchRecord): boolean {
  return isFinishedStatus(record.status) && !record.deleted;
}
