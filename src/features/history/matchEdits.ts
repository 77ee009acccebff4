import {type MatchEdit, updateMatch} from '../../data/sqlite/matchRepository';
import {propagateMatchChanges} from '../matches/matchChanges';
import type {AppThunk} from '../store/storeTypes';
import type {MatchTexts} from './matchTexts';

export function saveMatchTexts(matchId: string, texts: MatchTexts): AppThunk {
  return applyEdit(matchId, {...texts, editedAt: new Date().toISOString()});
}

export function deleteMatch(matchId: string): AppThunk {
  return applyEdit(matchId, {deleted: true});
}

export function undeleteMatch(matchId: string): AppThunk {
  return applyEdit(matchId, {deleted: false});
}

function applyEdit(matchId: string, edit: MatchEdit): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const change = await updateMatch(database, matchId, edit);
    await dispatch(propagateMatchChanges([change]));
  };
}
