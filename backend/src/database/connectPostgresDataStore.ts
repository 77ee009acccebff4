import {getTableName, lte} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/node-postgres';
import {Pool} from 'pg';
import type {Logger} from 'pino';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import type {DataStore} from '../DataStore';
import {applyMigrations} from './applyMigrations';
import {createPostgresAccountRepository} from './createPostgresAccountRepository';
import {createPostgresAuthSessionRepository} from './createPostgresAuthSessionRepository';
import {createPostgresPurchaseRepository} from './createPostgresPurchaseRepository';
import {createPostgresSignInCodeRepository} from './createPostgresSignInCodeRepository';
import {createPostgresSpectatorSessionRepository} from './createPostgresSpectatorSessionRepository';
import {listenForSessionChanges} from './listenForSessionChanges';
import {authSessions, rateLimits, signInCodes} from './schema';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 5000;

/** Connects to the database at `databaseUrl` and applies pending migrations. */
export async function connectPostgresDataStore(
  databaseUrl: string,
  logger: Logger,
): Promise<DataStore> {
  const connectionConfig = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
  await applyMigrations(connectionConfig);

  const clientConfig = {...connectionConfig, query_timeout: QUERY_TIMEOUT_MS};
  const listener = await listenForSessionChanges(clientConfig, logger);
  const pool = new Pool(clientConfig);
  pool.on('error', error =>
    logger.warn({err: error}, 'Idle database connection failed'),
  );
  const database = drizzle(pool);
  const spectatorSessions = createPostgresSpectatorSessionRepository(database);

  return {
    accounts: createPostgresAccountRepository(database),
    authSessions: createPostgresAuthSessionRepository(database),
    signInCodes: createPostgresSignInCodeRepository(database),
    purchases: createPostgresPurchaseRepository(database),
    spectatorSessions,
    sessionChanges: listener.emitter,

    createRateLimiter(options) {
      return new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
      });
    },

    async deleteExpiredRows(now) {
      await spectatorSessions.deleteExpiredSessions(now);
      await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
      await database
        .delete(authSessions)
        .where(lte(authSessions.expiresAt, now));
      await database
        .delete(rateLimits)
        .where(lte(rateLimits.expiresAtMs, now.getTime()));
    },

    async checkConnection() {
      await pool.query('SELECT 1');
    },

    async closeConnections() {
      await listener.closeConnection();
      await pool.end();
    },
  };
}
