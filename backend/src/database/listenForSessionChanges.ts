import {EventEmitter} from 'node:events';
import {Client, type ClientConfig} from 'pg';
import type {Logger} from 'pino';
import type {SessionChangeEmitter} from '../spectator/SpectatorSessionRepository';

/**
 * The trigger in migrations/0001_notify_session_changes.sql notifies this channel.
 * The payload is only the code, because a state can exceed the 8,000-byte limit.
 */
const LISTEN_STATEMENT = 'LISTEN spectator_session_changed';

const CONNECTION_CHECK_INTERVAL_MS = 1000;

interface SessionChangeListener {
  emitter: SessionChangeEmitter;
  closeConnection(): Promise<void>;
}

/** Listens on a dedicated connection, and replaces that connection when it fails. */
export async function listenForSessionChanges(
  clientConfig: ClientConfig,
  logger: Logger,
): Promise<SessionChangeListener> {
  const emitter: SessionChangeEmitter = new EventEmitter();
  let client: Client;
  let pendingCheck: Promise<void> | null = null;

  async function connectClient(): Promise<void> {
    client = new Client(clientConfig);
    client.on('error', error =>
      logger.warn({err: error}, 'LISTEN connection failed'),
    );
    client.on('notification', ({payload = ''}) =>
      emitter.emit('changed', payload),
    );
    await client.connect();
    await client.query(LISTEN_STATEMENT);
  }

  /** Sends a query, because a connection that the network drops silently emits no error. */
  async function reconnectIfUnresponsive(): Promise<void> {
    try {
      await client.query('SELECT 1');
    } catch {
      await reconnectClient();
    }
  }

  async function reconnectClient(): Promise<void> {
    await client.end();
    try {
      await connectClient();
      logger.info('LISTEN connection restored');
      emitter.emit('reconnected');
    } catch (error) {
      logger.warn({err: error}, 'Failed to restore the LISTEN connection');
      // The next check fails on the closed client, and reconnects again.
      await client.end();
    }
  }

  await connectClient();
  const checkTimer = setInterval(() => {
    pendingCheck ??= reconnectIfUnresponsive().finally(() => {
      pendingCheck = null;
    });
  }, CONNECTION_CHECK_INTERVAL_MS);

  return {
    emitter,
    async closeConnection() {
      clearInterval(checkTimer);
      await pendingCheck;
      await client.end();
    },
  };
}
