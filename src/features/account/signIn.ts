import {signedIn} from './accountSlice';
import {type ApiThunk, callApi} from './callApi';

export function requestSignInCode(email: string): ApiThunk {
  return callApi(api => api.requestSignInCode(email));
}

/** Resolves with `unauthorized` for a wrong or expired `code`. */
export function signIn(email: string, code: string): ApiThunk {
  return async (dispatch, _getState, {services}) => {
    const result = await dispatch(
      callApi(api => api.verifySignInCode(email, code)),
    );
    if (result.kind !== 'ok') {
      return result;
    }
    try {
      await services.tokenStore.setToken(result.data.token);
    } catch (error) {
      services.crashReporter.reportError(error);
      return {kind: 'unexpected'};
    }
    dispatch(signedIn({email}));
    return result;
  };
}
