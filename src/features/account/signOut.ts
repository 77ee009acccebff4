import {deleteShare} from '../spectator/shareRequests';
import {selectShares} from '../spectator/sharingSlice';
import {signedOut} from './accountSlice';
import {type ApiThunk, callApi} from './callApi';
import {deleteSessionToken, getSessionToken} from './sessionToken';

/**
 * Works offline, unless a match is shared: only the token can stop a share, so the user
 * stays signed in until the backend has confirmed every stop.
 */
export function signOut(): ApiThunk {
  return async (dispatch, getState, {backgroundTasks}) => {
    for (const {code} of selectShares(getState())) {
      const result = await dispatch(deleteShare(code));
      // After a 401, staying signed in would not stop the share either.
      if (result.kind !== 'ok' && result.kind !== 'unauthorized') {
        return result;
      }
    }

    const token = await dispatch(getSessionToken());
    await dispatch(deleteSessionToken());
    dispatch(signedOut());
    // If this request fails, the token expires on the backend. No copy of it remains.
    backgroundTasks.trackTask(
      dispatch(callApi(api => api.revokeToken(), token)),
    );
    return {kind: 'ok', data: null};
  };
}
