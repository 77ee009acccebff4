import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import {clearTimeout, setTimeout} from 'node:timers';

/** Longer than the usual 60 s idle timeout of a proxy, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Every viewer of a restarted instance reconnects within about a second. */
const CONNECTION_BACKLOG = 4096;

export interface HttpServer {
  server: Server;
  url: string;
  /** Stops listening, and closes the connections still open after `gracePeriodMs`. */
  closeServer(gracePeriodMs?: number): Promise<void>;
}

/** Starts listening. Port 0 selects a free port. The caller adds the `request` listener. */
export async function startHttpServer(
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer({keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS});
  await once(
    server.listen({host, port, backlog: CONNECTION_BACKLOG}),
    'listening',
  );
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, received ${address}`);
  }

  return {
    server,
    url: `http://${host}:${address.port}`,
    async closeServer(gracePeriodMs = 0) {
      const timer = setTimeout(
        () => server.closeAllConnections(),
        gracePeriodMs,
      );
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
