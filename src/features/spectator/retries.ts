// When the publisher and a spectator's subscription retry after a failure.
import type {ApiFailure} from '../../services/api/apiResult';
import type {AppServices} from '../../services/AppServices';
import type {Unsubscribe} from '../../services/Unsubscribe';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** `retryCount` is the number of retries since the last success. */
export function getRetryDelayMs(
  failure: ApiFailure,
  retryCount: number,
): number {
  return failure.kind === 'rate_limited'
    ? failure.retryAfterMs
    : Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}

/** Calls `listener` when the phone comes back online or the app returns to the foreground. */
export function addReconnectListener(
  {networkMonitor, appLifecycle}: AppServices,
  listener: () => void,
): Unsubscribe {
  let wasOnline = true;
  const removeConnectivityListener = networkMonitor.addConnectivityListener(
    isOnline => {
      if (isOnline && !wasOnline) {
        listener();
      }
      wasOnline = isOnline;
    },
  );
  const removeResumeListener = appLifecycle.addResumeListener(listener);

  return () => {
    removeConnectivityListener();
    removeResumeListener();
  };
}
