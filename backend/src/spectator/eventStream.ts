// Server-sent events are written directly, because better-sse added about 10 KB of heap
// per viewer and serialized each event once per viewer.
import type {ServerResponse} from 'node:http';

const RECONNECT_DELAY_MS = 1000;

/** A comment at this interval keeps proxies from closing an idle stream. */
const KEEP_ALIVE_INTERVAL_MS = 15_000;
const KEEP_ALIVE_COMMENT = ':\n\n';

/** A client with more unread output is disconnected. It gets the current view on reconnecting. */
const MAX_BUFFERED_BYTES = 64 * 1024;

const RESPONSE_HEADERS = {
  'Content-Type': 'text/event-stream; charset=utf-8',
  // A reconnecting client must not reuse its socket to an instance that is shutting down.
  Connection: 'close',
  // Disables response buffering in nginx.
  'X-Accel-Buffering': 'no',
};

export interface EventStream {
  /** Writes the result of `encodeEvent`. */
  writeEvent(event: Buffer): void;
  endStream(): void;
}

export function encodeEvent(eventName: string, data: object): Buffer {
  // JSON contains no line break, so `data` is always one field.
  return Buffer.from(`event: ${eventName}\ndata: ${JSON.stringify(data)}\n\n`);
}

export function openEventStream(response: ServerResponse): EventStream {
  const keepAliveTimer = setInterval(
    () => writeChunk(KEEP_ALIVE_COMMENT),
    KEEP_ALIVE_INTERVAL_MS,
  );
  response.once('close', () => clearInterval(keepAliveTimer));

  function writeChunk(chunk: Buffer | string): void {
    if (
      response.writableEnded ||
      response.writableLength > MAX_BUFFERED_BYTES
    ) {
      response.destroy();
      return;
    }
    response.write(chunk);
  }

  response.writeHead(200, RESPONSE_HEADERS).flushHeaders();
  writeChunk(`retry: ${RECONNECT_DELAY_MS}\n\n`);
  return {writeEvent: writeChunk, endStream: () => response.end()};
}
