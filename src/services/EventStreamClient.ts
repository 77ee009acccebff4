import type {Unsubscribe} from './Unsubscribe';

export interface EventStreamHandlers {
  /** Listeners by event name. An unnamed event has the name `message`. */
  eventListeners: Record<string, (data: string) => void>;
  /** Called once when the stream fails or ends. The client does not reconnect. */
  onClose(): void;
}

/** Reads server-sent events. */
export interface EventStreamClient {
  openStream(url: string, handlers: EventStreamHandlers): Unsubscribe;
}
