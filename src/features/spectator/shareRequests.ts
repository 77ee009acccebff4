// The requests of a share. Each records its outcome in the store.
import {
  getRecordLiveState,
  type MatchRecord,
  type SideNames,
  type SpectatorSessionResponse,
} from '@wristpoint/domain';

import {type ApiThunk, callApiWithSession} from '../account/callApi';
import {shareRemoved, shareStarted, shareUpdated} from './sharingSlice';

export function createShare(match: MatchRecord, names: SideNames): ApiThunk {
  return async dispatch => {
    const result = await dispatch(upsertSession(match, names));
    if (result.kind === 'ok') {
      const {code, link, expiresAt} = result.data;
      dispatch(
        shareStarted({
          code,
          link,
          matchId: match.id,
          expiresAtMs: Date.parse(expiresAt),
          names,
          publishedRevision: null,
          isFinished: false,
          isStopRequested: false,
          isRetrying: false,
        }),
      );
    }
    return result;
  };
}

export function publishMatch(code: string, match: MatchRecord): ApiThunk {
  return async dispatch => {
    const result = await dispatch(
      callApiWithSession(api =>
        api.publishState(code, getRecordLiveState(match)),
      ),
    );
    if (result.kind === 'ok') {
      const {seq, status} = match;
      const publishedRevision = {seq, status, publishedAtMs: Date.now()};
      dispatch(
        shareUpdated({code, changes: {publishedRevision, isFinished: false}}),
      );
    } else if (result.kind === 'not_found') {
      dispatch(shareRemoved({code}));
    }
    return result;
  };
}

export function renameShare(
  code: string,
  match: MatchRecord,
  names: SideNames,
): ApiThunk {
  return async dispatch => {
    const result = await dispatch(upsertSession(match, names));
    // A session outlives the binding of its purchase, but a retry could never rename it.
    if (result.kind !== 'ok' && result.kind !== 'premium_required') {
      return result;
    }
    dispatch(shareUpdated({code, changes: {names}}));
    return {kind: 'ok', data: null};
  };
}

export function deleteShare(code: string): ApiThunk {
  return async dispatch => {
    const result = await dispatch(
      callApiWithSession(api => api.deleteSpectatorSession(code)),
    );
    // A 404 means that another account owns the session, so a retry could never delete it.
    if (result.kind !== 'ok' && result.kind !== 'not_found') {
      return result;
    }
    dispatch(shareRemoved({code}));
    return {kind: 'ok', data: null};
  };
}

function upsertSession(
  {id, sport, startedAt}: MatchRecord,
  names: SideNames,
): ApiThunk<SpectatorSessionResponse> {
  return callApiWithSession(api =>
    api.upsertSpectatorSession({matchId: id, sport, startedAt, ...names}),
  );
}
