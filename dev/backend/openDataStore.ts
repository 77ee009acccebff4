import type {Logger} from 'pino';
import {connectPostgresDataStore} from '../../backend/src/database/connectPostgresDataStore';
import type {DataStore} from '../../backend/src/DataStore';
import {createInMemoryDataStore} from './in-memory/createInMemoryDataStore';

/** Opens PostgreSQL when `databaseUrl` is set, and otherwise an empty in-memory store. */
export async function openDataStore(
  databaseUrl: string | undefined,
  logger: Logger,
): Promise<DataStore> {
  return databaseUrl
    ? connectPostgresDataStore(databaseUrl, logger)
    : createInMemoryDataStore();
}
