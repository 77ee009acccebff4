import {
  applyMatchEvent,
  createLiveMatch,
  type LiveMatch,
  type SpectatorView,
} from '@wristpoint/domain';
import {useEffect, useReducer} from 'preact/hooks';
import {createMatchTransport} from './matchTransport';
import {subscribeToMatch} from './subscribeToMatch';

/** After each of these window events, the connection may be dead without an error. */
const RECONNECT_EVENT_TYPES = ['online', 'offline', 'visibilitychange'];

export function useLiveMatch(initialView: SpectatorView): LiveMatch {
  const [match, dispatch] = useReducer(
    applyMatchEvent,
    createLiveMatch(initialView, Date.now()),
  );

  useEffect(() => {
    const transport = createMatchTransport(initialView.code);
    const subscription = subscribeToMatch(transport, dispatch);

    function reconnectIfVisible(): void {
      if (!document.hidden) {
        subscription.reopenStream();
      }
    }

    for (const type of RECONNECT_EVENT_TYPES) {
      window.addEventListener(type, reconnectIfVisible);
    }
    return () => {
      for (const type of RECONNECT_EVENT_TYPES) {
        window.removeEventListener(type, reconnectIfVisible);
      }
      subscription.closeSubscription();
    };
  }, [initialView.code]);

  return match;
}
