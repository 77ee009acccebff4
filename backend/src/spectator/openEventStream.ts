import {SHARING_STOPPED_EVENT} from '@wristpoint/domain';
import {createSession} from 'better-sse';
import type {Request, Response} from 'express';
import type {Viewer} from './createViewerRegistry';

const RECONNECT_DELAY_MS = 1000;
const KEEP_ALIVE_INTERVAL_MS = 15_000;

/** A viewer with more unread output is disconnected. It gets the current view on reconnecting. */
const MAX_BUFFERED_BYTES = 64 * 1024;

/** Starts a server-sent event response. */
export async function openEventStream(
  request: Request,
  response: Response,
): Promise<Viewer> {
  const stream = await createSession(request, response, {
    retry: RECONNECT_DELAY_MS,
    keepAlive: KEEP_ALIVE_INTERVAL_MS,
    // A reconnecting viewer must not reuse its socket to an instance that is shutting down.
    headers: {Connection: 'close'},
  });
  // A keep-alive comment fails when it follows `end` on a stalled connection.
  response.on('error', () => response.destroy());

  function sendEvent(eventName: string, data: object): void {
    if (!stream.isConnected || response.writableLength > MAX_BUFFERED_BYTES) {
      response.destroy();
      return;
    }
    stream.push(data, eventName);
  }

  return {
    sendView: view => sendEvent('message', view),
    sendSharingStopped: () => sendEvent(SHARING_STOPPED_EVENT, {}),
    disconnect: () => response.end(),
  };
}
