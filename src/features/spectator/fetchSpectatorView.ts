import {isSpectatorCode, type SpectatorView} from '@wristpoint/domain';

import {type ApiThunk, callApi} from '../account/callApi';

/** A malformed `code`, as from a damaged link, is `not_found` without a request. */
export function fetchSpectatorView(code: string): ApiThunk<SpectatorView> {
  return async dispatch =>
    isSpectatorCode(code)
      ? dispatch(callApi(api => api.getSpectatorView(code)))
      : {kind: 'not_found'};
}
