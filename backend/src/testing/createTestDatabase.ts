import type {Logger} from 'pino';
import {createScratchDatabase} from '../../../dev/backend/createScratchDatabase';
import {createInMemoryDataStore} from '../../../dev/backend/in-memory/createInMemoryDataStore';
import {createTables} from '../../../dev/backend/in-memory/tables';
import {connectPostgresDataStore} from '../database/connectPostgresDataStore';
import type {DataStore} from '../DataStore';

/** Only jest.postgres.config.js defines it. */
declare const TEST_DATABASE_URL: string;

export interface TestDatabase {
  openDataStore(logger: Logger): Promise<DataStore>;
  /** Returns every row as JSON, except the rate limit counters. */
  listRows(): Promise<string[]>;
  dropDatabase(): Promise<void>;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  return typeof TEST_DATABASE_URL === 'undefined'
    ? createInMemoryTestDatabase()
    : createPostgresTestDatabase();
}

export async function createPostgresTestDatabase() {
  const database = await createScratchDatabase(TEST_DATABASE_URL);
  return {
    ...database,
    openDataStore: (logger: Logger) =>
      connectPostgresDataStore(database.url, logger),
    async listRows() {
      const tables = await database.runQuery(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'",
      );
      const selects = tables.map(
        ({tablename}) =>
          `SELECT to_json(${tablename})::text AS json FROM ${tablename}`,
      );
      const rows = await database.runQuery(selects.join(' UNION ALL '));
      return rows.map(row => row.json).sort();
    },
  };
}

function createInMemoryTestDatabase(): TestDatabase {
  const tables = createTables();
  return {
    openDataStore: async () => createInMemoryDataStore(tables),
    listRows: async () =>
      Object.values(tables)
        .flatMap(table => [...table.values()])
        .map(row => JSON.stringify(row)),
    dropDatabase: () => Promise.resolve(),
  };
}
