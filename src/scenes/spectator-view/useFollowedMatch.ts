import {useFocusEffect} from '@react-navigation/native';
import {
  applyMatchEvent,
  createLiveMatch,
  type LiveMatch,
} from '@wristpoint/domain';
import {useCallback, useReducer} from 'react';

import {
  type FollowEvent,
  followMatch,
} from '../../features/spectator/followMatch';
import {useAppDispatch} from '../../features/store/hooks';
import type {ApiFailure} from '../../services/api/apiResult';

type FollowState =
  | {kind: 'loading'}
  | {kind: 'notFound'}
  | {kind: 'failed'; failure: ApiFailure}
  | {kind: 'loaded'; match: LiveMatch};

/** Follows `code` while the screen is focused. Remount the caller to follow another code. */
export function useFollowedMatch(code: string): FollowState {
  const dispatch = useAppDispatch();
  const [state, handleEvent] = useReducer(applyFollowEvent, {kind: 'loading'});

  useFocusEffect(
    useCallback(
      () => dispatch(followMatch(code, handleEvent)),
      [dispatch, code],
    ),
  );

  return state;
}

/** Once a score is loaded, it stays visible through every failure. */
function applyFollowEvent(state: FollowState, event: FollowEvent): FollowState {
  if (state.kind === 'loaded') {
    return {kind: 'loaded', match: applyMatchEvent(state.match, event)};
  }
  switch (event.kind) {
    case 'view':
      return {
        kind: 'loaded',
        match: createLiveMatch(event.view, event.receivedAtMs),
      };
    case 'stopped':
      return {kind: 'notFound'};
    case 'disconnected':
      return {kind: 'failed', failure: event.failure};
  }
}
