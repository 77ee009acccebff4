import {upsertPhoneMatches} from '../../data/sqlite/phoneAutosaveRepository';
import {propagateMatchChanges} from '../matches/matchChanges';
import type {AppThunk} from '../store/storeTypes';
import {
  saveFailed,
  saveSucceeded,
  selectHasSaveFailed,
  selectUnsavedMatches,
} from './phoneScoringSlice';

const RETRY_INTERVAL_MS = 5_000;

/** Saves in the background. The database runs transactions in the order of their requests. */
export function requestSave(): AppThunk<void> {
  return (dispatch, _getState, {backgroundTasks}) =>
    backgroundTasks.trackTask(dispatch(saveUnsavedMatches()));
}

function saveUnsavedMatches(): AppThunk {
  return async (dispatch, getState, {database, backgroundTasks}) => {
    const matches = selectUnsavedMatches(getState());
    try {
      const changes = await upsertPhoneMatches(database, matches);
      dispatch(saveSucceeded(matches));
      backgroundTasks.trackTask(dispatch(propagateMatchChanges(changes)));
    } catch (error) {
      dispatch(handleSaveError(error));
    }
  };
}

/** Reports the first of consecutive failures, and retries until a save succeeds. */
function handleSaveError(error: unknown): AppThunk<void> {
  return (dispatch, getState, {services}) => {
    if (selectHasSaveFailed(getState())) {
      return;
    }
    services.crashReporter.reportError(error);
    dispatch(saveFailed());

    const retryTimer = setInterval(() => {
      if (selectHasSaveFailed(getState())) {
        dispatch(requestSave());
      } else {
        clearInterval(retryTimer);
      }
    }, RETRY_INTERVAL_MS);
  };
}
