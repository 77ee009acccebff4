import {SHARING_STOPPED_EVENT} from '@wristpoint/domain';
import type {BackendServices} from '../BackendServices';
import {createSpectatorView} from './createSpectatorView';
import {encodeEvent, type EventStream} from './eventStream';
import type {SpectatorSession} from './SpectatorSessionRepository';

const RETRY_INTERVAL_MS = 1000;

interface Viewer {
  stream: EventStream;
  /** The last session version sent to `stream`, or 0. */
  sentVersion: number;
}

/** Keeps the viewers connected to this instance up to date. */
export interface ViewerRegistry {
  /** Sends the current view and each later one. Returns a function that removes the viewer. */
  addViewer(code: string, stream: EventStream): () => void;
  /** Disconnects every viewer, so that it reconnects to another instance. */
  closeRegistry(): void;
}

export function createViewerRegistry({
  dataStore,
  logger,
}: BackendServices): ViewerRegistry {
  const {spectatorSessions, sessionChanges} = dataStore;
  const viewersByCode = new Map<string, Set<Viewer>>();
  const failedCodes = new Set<string>();

  function addViewer(code: string, stream: EventStream): () => void {
    const viewer = {stream, sentVersion: 0};
    const viewers = viewersByCode.get(code) ?? new Set();
    viewersByCode.set(code, viewers.add(viewer));
    // The read follows the registration, so no change can fall between the two.
    void refreshViewers(code);
    return () => removeViewer(code, viewer);
  }

  function removeViewer(code: string, viewer: Viewer): void {
    const viewers = viewersByCode.get(code);
    viewers?.delete(viewer);
    if (viewers?.size === 0) {
      viewersByCode.delete(code);
    }
  }

  async function refreshViewers(code: string): Promise<void> {
    failedCodes.delete(code);
    if (!viewersByCode.has(code)) {
      return;
    }
    try {
      const session = await spectatorSessions.findActiveSession(
        code,
        new Date(),
      );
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
    const event = encodeEvent('message', createSpectatorView(session));
    for (const viewer of viewersByCode.get(session.code) ?? []) {
      // Concurrent reads can complete out of order.
      if (session.version > viewer.sentVersion) {
        viewer.sentVersion = session.version;
        viewer.stream.writeEvent(event);
      }
    }
  }

  function broadcastSharingStopped(code: string): void {
    const event = encodeEvent(SHARING_STOPPED_EVENT, {});
    viewersByCode.get(code)?.forEach(({stream}) => stream.writeEvent(event));
    disconnectViewers(code);
  }

  function disconnectViewers(code: string): void {
    viewersByCode.get(code)?.forEach(({stream}) => stream.endStream());
    viewersByCode.delete(code);
  }

  function refreshAllViewers(): void {
    [...viewersByCode.keys()].forEach(refreshViewers);
  }

  sessionChanges.on('changed', refreshViewers);
  sessionChanges.on('reconnected', refreshAllViewers);
  const retryTimer = setInterval(
    () => [...failedCodes].forEach(refreshViewers),
    RETRY_INTERVAL_MS,
  );

  return {
    addViewer,
    closeRegistry() {
      clearInterval(retryTimer);
      sessionChanges.off('changed', refreshViewers);
      sessionChanges.off('reconnected', refreshAllViewers);
      [...viewersByCode.keys()].forEach(disconnectViewers);
    },
  };
}
