import {
  SHARING_STOPPED_EVENT,
  type SpectatorView,
  spectatorViewSchema,
} from '@wristpoint/domain';

import type {AppServices} from '../AppServices';
import type {Unsubscribe} from '../Unsubscribe';

interface SpectatorStreamHandlers {
  onView(view: SpectatorView): void;
  onSharingStopped(): void;
  /** The stream failed or ended. It does not reconnect. */
  onClose(): void;
}

/** Reads `GET /spectator/:code/events`. An invalid event is reported and skipped. */
export function openSpectatorStream(
  {config, eventStreamClient, crashReporter}: AppServices,
  code: string,
  {onView, onSharingStopped, onClose}: SpectatorStreamHandlers,
): Unsubscribe {
  function handleMessage(data: string): void {
    const view = parseView(data);
    if (view === null) {
      crashReporter.reportError(
        new Error('event data does not match spectatorViewSchema'),
      );
      return;
    }
    onView(view);
  }

  return eventStreamClient.openStream(
    `${config.backendUrl}/spectator/${code}/events`,
    {
      eventListeners: {
        message: handleMessage,
        [SHARING_STOPPED_EVENT]: onSharingStopped,
      },
      onClose,
    },
  );
}

function parseView(data: string): SpectatorView | null {
  try {
    return spectatorViewSchema.parse(JSON.parse(data));
  } catch {
    // The error can quote player names, so it must not reach the crash reporter.
    return null;
  }
}
