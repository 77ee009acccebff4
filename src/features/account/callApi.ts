import {type ApiClient, createApiClient} from '../../services/api/apiClient';
import type {ApiResult} from '../../services/api/apiResult';
import {selectLanguage} from '../settings/settingsSlice';
import type {AppThunk} from '../store/storeTypes';
import {sessionExpired} from './accountSlice';
import {deleteSessionToken, getSessionToken} from './sessionToken';

export type ApiThunk<Data = unknown> = AppThunk<Promise<ApiResult<Data>>>;

type ApiCall<Data> = (api: ApiClient) => Promise<ApiResult<Data>>;

/** Runs `call` in the user's language. It is anonymous unless `token` is given. */
export function callApi<Data>(
  call: ApiCall<Data>,
  token: string | null = null,
): ApiThunk<Data> {
  return (_dispatch, getState, {services}) =>
    call(createApiClient(services, selectLanguage(getState()), token));
}

/** Runs `call` with the session token, if there is one. A 401 ends the session. */
export function callApiWithSession<Data>(call: ApiCall<Data>): ApiThunk<Data> {
  return async dispatch => {
    const token = await dispatch(getSessionToken());
    const result = await dispatch(callApi(call, token));
    // A late 401 for an earlier token must not end a newer session.
    if (
      result.kind === 'unauthorized' &&
      token === (await dispatch(getSessionToken()))
    ) {
      await dispatch(deleteSessionToken());
      dispatch(sessionExpired());
    }
    return result;
  };
}
