import type {MatchEvent, SpectatorView} from '@wristpoint/domain';
import type {MatchTransport} from './matchTransport';

const HTTP_NOT_FOUND = 404;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** A half-open connection raises no error, so a stream with no message for this long is reopened. */
const IDLE_TIMEOUT_MS = 120_000;

interface MatchSubscription {
  /** Reopens the stream at once. Does nothing once the subscription is closed or sharing has stopped. */
  reopenStream: () => void;
  closeSubscription: () => void;
}

/** Keeps the event stream of a match open until sharing stops. */
export function subscribeToMatch(
  transport: MatchTransport,
  onEvent: (event: MatchEvent) => void,
): MatchSubscription {
  let closeStream: (() => void) | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let isClosed = false;

  function openStream(): void {
    if (isClosed) {
      return;
    }
    closeStream?.();
    closeStream = transport.openStream({
      onView: handleView,
      onStopped: handleStopped,
      onInterrupted: () => onEvent({kind: 'disconnected'}),
      onRejected: handleRejected,
    });
    scheduleReconnect(IDLE_TIMEOUT_MS);
  }

  function scheduleReconnect(delayMs: number): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(openStream, delayMs);
  }

  function handleView(view: SpectatorView): void {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    scheduleReconnect(IDLE_TIMEOUT_MS);
    onEvent({kind: 'view', view, receivedAtMs: Date.now()});
  }

  function handleStopped(): void {
    closeSubscription();
    onEvent({kind: 'stopped'});
  }

  async function handleRejected(): Promise<void> {
    onEvent({kind: 'disconnected'});
    scheduleReconnect(retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);

    const status = await transport.fetchStatus();
    if (status === HTTP_NOT_FOUND && !isClosed) {
      handleStopped();
    }
  }

  function closeSubscription(): void {
    isClosed = true;
    clearTimeout(reconnectTimer);
    closeStream?.();
  }

  openStream();
  return {reopenStream: openStream, closeSubscription};
}
