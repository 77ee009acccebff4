// Each action updates the store synchronously, so the next one always sees its result.
import {
  changeServer,
  closeReplacedMatch,
  discardMatch,
  type EarlyEnding,
  endMatchEarly,
  getPointHapticCue,
  type HapticCue,
  type MatchSetup,
  type MatchState,
  scorePoint,
  type Side,
  startMatch,
  toggleSuperTiebreak,
  undoLastAction,
} from '@wristpoint/domain';
import {v4 as createUuid} from 'uuid';

import {selectIsHapticsEnabled} from '../settings/settingsSlice';
import type {AppThunk} from '../store/storeTypes';
import {requestSave} from './autosave';
import {
  phoneMatchRevised,
  selectPhoneMatch,
  setupChosen,
} from './phoneScoringSlice';

/** Closes a running phone match first. */
export function startPhoneMatch(setup: MatchSetup): AppThunk<void> {
  return dispatch => {
    const now = new Date();
    const match = startMatch(setup, {
      matchId: createUuid(),
      startedAtMs: now.getTime(),
      utcOffsetMinutes: -now.getTimezoneOffset(),
    });
    dispatch(updatePhoneMatch(closeReplacedMatch));
    dispatch(setupChosen(match));
    dispatch(phoneMatchRevised(match));
    dispatch(requestSave());
  };
}

export function scorePhonePoint(side: Side): AppThunk<void> {
  return updatePhoneMatch(
    (match, nowMs) => scorePoint(match, side, nowMs),
    getPointHapticCue,
  );
}

export function undoPhoneAction(): AppThunk<void> {
  return updatePhoneMatch(undoLastAction, () => 'undo');
}

export function changePhoneServer(): AppThunk<void> {
  return updatePhoneMatch(changeServer);
}

export function togglePhoneSuperTiebreak(): AppThunk<void> {
  return updatePhoneMatch(toggleSuperTiebreak);
}

export function endPhoneMatch(ending: EarlyEnding): AppThunk<void> {
  return updatePhoneMatch((match, nowMs) =>
    endMatchEarly(match, ending, nowMs),
  );
}

export function discardPhoneMatch(): AppThunk<void> {
  return updatePhoneMatch(discardMatch);
}

/** Does nothing when `createRevision` returns its `match` argument. */
function updatePhoneMatch(
  createRevision: (match: MatchState, nowMs: number) => MatchState,
  getHapticCue?: (revision: MatchState) => HapticCue,
): AppThunk<void> {
  return (dispatch, getState, {services}) => {
    const match = selectPhoneMatch(getState());
    const revision = match && createRevision(match, Date.now());
    if (revision === null || revision === match) {
      return;
    }
    dispatch(phoneMatchRevised(revision));
    dispatch(requestSave());
    if (getHapticCue && selectIsHapticsEnabled(getState())) {
      services.haptics.playCue(getHapticCue(revision));
    }
  };
}
