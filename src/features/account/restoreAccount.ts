import type {AppThunk} from '../store/storeTypes';
import {selectEmail, signedIn} from './accountSlice';

/** Auto Backup restores the email but not the keychain, so an email alone is signed out. */
export function restoreAccount(): AppThunk {
  return async (dispatch, getState, {services}) => {
    const email = selectEmail(getState());
    if (email !== null && (await services.tokenStore.getToken()) !== null) {
      dispatch(signedIn({email}));
    }
  };
}
