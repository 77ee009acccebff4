import type {SpectatorView} from '@wristpoint/domain';
import type {BackendServices} from '../BackendServices';
import {createSpectatorView} from './createSpectatorView';
import type {SpectatorSession} from './SpectatorSessionRepository';

const RETRY_INTERVAL_MS = 1000;

export interface Viewer {
  sendView(view: SpectatorView): void;
  sendSharingStopped(): void;
  disconnect(): void;
}

interface Subscription {
  viewer: Viewer;
  /** The last session version sent to `viewer`, or 0. */
  sentVersion: number;
}

/** Keeps the viewers connected to this instance up to date. */
export interface ViewerRegistry {
  /** Sends the current view and each later one. Returns a function that unsubscribes. */
  subscribe(code: string, viewer: Viewer): () => void;
  /** Disconnects every viewer, so that it reconnects to another instance. */
  close(): void;
}

export function createViewerRegistry({
  dataStore,
  logger,
}: BackendServices): ViewerRegistry {
  const {spectatorSessions, sessionChanges} = dataStore;
  const subscriptionsByCode = new Map<string, Set<Subscription>>();
  const failedCodes = new Set<string>();

  function subscribe(code: string, viewer: Viewer): () => void {
    const subscription = {viewer, sentVersion: 0};
    const subscriptions = subscriptionsByCode.get(code) ?? new Set();
    subscriptionsByCode.set(code, subscriptions.add(subscription));
    // The read follows the registration, so no change can fall between the two.
    void refreshViewers(code);
    return () => unsubscribe(code, subscription);
  }

  function unsubscribe(code: string, subscription: Subscription): void {
    const subscriptions = subscriptionsByCode.get(code);
    subscriptions?.delete(subscription);
    if (subscriptions?.size === 0) {
      subscriptionsByCode.delete(code);
    }
  }

  async function refreshViewers(code: string): Promise<void> {
    failedCodes.delete(code);
    if (!subscriptionsByCode.has(code)) {
      return;
    }
    try {
      const session = await spectatorSessions.findActive(code, new Date());
      if (session === null) {
        broadcastSharingStopped(code);
      } else {
        broadcastSession(session);
      }
    } catch (error) {
      logger.warn({err: error}, 'Failed to refresh viewers, retrying');
      failedCodes.add(code);
    }
  }

  function broadcastSession(session: SpectatorSession): void {
    const view = createSpectatorView(session);
    for (const subscription of subscriptionsByCode.get(session.code) ?? []) {
      // Concurrent reads can complete out of order.
      if (session.version > subscription.sentVersion) {
        subscription.sentVersion = session.version;
        subscription.viewer.sendView(view);
      }
    }
  }

  function broadcastSharingStopped(code: string): void {
    subscriptionsByCode
      .get(code)
      ?.forEach(({viewer}) => viewer.sendSharingStopped());
    disconnectViewers(code);
  }

  function disconnectViewers(code: string): void {
    subscriptionsByCode.get(code)?.forEach(({viewer}) => viewer.disconnect());
    subscriptionsByCode.delete(code);
  }

  function refreshAllViewers(): void {
    [...subscriptionsByCode.keys()].forEach(refreshViewers);
  }

  sessionChanges.on('changed', refreshViewers);
  sessionChanges.on('reconnected', refreshAllViewers);
  const retryTimer = setInterval(
    () => [...failedCodes].forEach(refreshViewers),
    RETRY_INTERVAL_MS,
  );

  return {
    subscribe,
    close() {
      clearInterval(retryTimer);
      sessionChanges.off('changed', refreshViewers);
      sessionChanges.off('reconnected', refreshAllViewers);
      [...subscriptionsByCode.keys()].forEach(disconnectViewers);
    },
  };
}
