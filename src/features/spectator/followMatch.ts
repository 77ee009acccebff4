import type {MatchEvent, SpectatorView} from '@wristpoint/domain';

import type {ApiFailure} from '../../services/api/apiResult';
import {openSpectatorStream} from '../../services/api/openSpectatorStream';
import type {Unsubscribe} from '../../services/Unsubscribe';
import type {AppThunk} from '../store/storeTypes';
import {fetchSpectatorView} from './fetchSpectatorView';
import {addReconnectListener, getRetryDelayMs} from './retries';

export type FollowEvent =
  | Exclude<MatchEvent, {kind: 'disconnected'}>
  | {kind: 'disconnected'; failure: ApiFailure};

/**
 * Reports each view of the match shared under `code`, and reconnects until sharing stops.
 * A stream exposes no HTTP status, so every connection starts with a plain request.
 */
export function followMatch(
  code: string,
  onEvent: (event: FollowEvent) => void,
): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {services}) => {
    const removeReconnectListener = addReconnectListener(
      services,
      openConnection,
    );
    let closeStream: Unsubscribe | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let retryCount = 0;
    /** Changes when a connection closes, so that its pending response is ignored. */
    let connectionId = 0;

    async function openConnection(): Promise<void> {
      closeConnection();
      const requestConnectionId = connectionId;
      const result = await dispatch(fetchSpectatorView(code));
      if (requestConnectionId !== connectionId) {
        return;
      }
      if (result.kind === 'ok') {
        emitView(result.data);
        openStream();
      } else if (result.kind === 'not_found') {
        handleSharingStopped();
      } else {
        handleFailure(result);
      }
    }

    function openStream(): void {
      closeStream = openSpectatorStream(services, code, {
        onView(view) {
          retryCount = 0;
          emitView(view);
        },
        onSharingStopped: handleSharingStopped,
        onClose: () => handleFailure({kind: 'unreachable'}),
      });
    }

    function emitView(view: SpectatorView): void {
      onEvent({kind: 'view', view, receivedAtMs: Date.now()});
    }

    function handleSharingStopped(): void {
      stopFollowing();
      onEvent({kind: 'stopped'});
    }

    function handleFailure(failure: ApiFailure): void {
      closeConnection();
      retryTimer = setTimeout(
        openConnection,
        getRetryDelayMs(failure, retryCount),
      );
      retryCount += 1;
      onEvent({kind: 'disconnected', failure});
    }

    function closeConnection(): void {
      connectionId += 1;
      clearTimeout(retryTimer);
      closeStream?.();
      closeStream = undefined;
    }

    function stopFollowing(): void {
      removeReconnectListener();
      closeConnection();
    }

    openConnection();
    return stopFollowing;
  };
}
