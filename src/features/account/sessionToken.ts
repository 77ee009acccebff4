import type {AppThunk} from '../store/storeTypes';
import {selectIsSignedIn} from './accountSlice';

/** Resolves with null for a user who is signed out. */
export function getSessionToken(): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, {services}) =>
    selectIsSignedIn(getState()) ? services.tokenStore.getToken() : null;
}

/** A keychain failure is reported, not thrown, so that it cannot block a sign-out. */
export function deleteSessionToken(): AppThunk {
  return (_dispatch, _getState, {services}) =>
    services.tokenStore
      .deleteToken()
      .catch(error => services.crashReporter.reportError(error));
}
