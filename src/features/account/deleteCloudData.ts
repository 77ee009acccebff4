import {signedOut} from './accountSlice';
import {type ApiThunk, callApiWithSession} from './callApi';
import {deleteSessionToken} from './sessionToken';

/** Deletes the account with its shares. The matches and the purchase stay on the phone. */
export function deleteCloudData(): ApiThunk {
  return async dispatch => {
    const result = await dispatch(
      callApiWithSession(api => api.deleteAccount()),
    );
    if (result.kind === 'ok') {
      dispatch(signedOut());
      await dispatch(deleteSessionToken());
    }
    return result;
  };
}
