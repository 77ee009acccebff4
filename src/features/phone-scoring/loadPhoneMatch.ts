import {findAutosavedMatch} from '../../data/sqlite/phoneAutosaveRepository';
import type {AppThunk} from '../store/storeTypes';
import {phoneMatchLoaded} from './phoneScoringSlice';

export function loadPhoneMatch(): AppThunk {
  return async (dispatch, _getState, {database}) => {
    dispatch(phoneMatchLoaded(await findAutosavedMatch(database)));
  };
}
