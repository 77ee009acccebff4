import {SHARING_STOPPED_EVENT, type SpectatorView} from '@wristpoint/domain';

export interface StreamHandlers {
  onView: (view: SpectatorView) => void;
  onStopped: () => void;
  /** The connection failed or ended. The browser reconnects by itself. */
  onInterrupted: () => void;
  /** The response was not an event stream. The browser neither retries nor exposes its status. */
  onRejected: () => void;
}

export interface MatchTransport {
  /** Returns a function that closes the stream. */
  openStream: (handlers: StreamHandlers) => () => void;
  /** Resolves to the status of `GET /spectator/:code`, or null without a response. */
  fetchStatus: () => Promise<number | null>;
}

export function createMatchTransport(code: string): MatchTransport {
  const viewPath = `/spectator/${code}`;

  return {
    openStream(handlers) {
      const source = new EventSource(`${viewPath}/events`);
      source.addEventListener('message', event =>
        handlers.onView(JSON.parse(event.data)),
      );
      source.addEventListener(SHARING_STOPPED_EVENT, handlers.onStopped);
      source.addEventListener('error', () => {
        if (source.readyState === EventSource.CLOSED) {
          handlers.onRejected();
        } else {
          handlers.onInterrupted();
        }
      });
      return () => source.close();
    },

    async fetchStatus() {
      try {
        const response = await fetch(viewPath);
        return response.status;
      } catch {
        return null;
      }
    },
  };
}
