import {DrizzleQueryError} from 'drizzle-orm';

import type {SqlDatabase} from '../../services/SqlDatabase';
import {createSerialQueue} from '../serialQueue';
import {migrateDatabase} from './migrateDatabase';
import {MIGRATIONS} from './migrations';
import {createSqlClient, type SqlClient} from './sqlClient';

type Operation<Result> = (client: SqlClient) => PromiseLike<Result>;

/**
 * Runs operations one at a time, because they share one connection. An operation
 * must use its `client` and never call the Database, which would deadlock.
 */
export interface Database {
  runQuery<Result>(operation: Operation<Result>): Promise<Result>;
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
}

/** The first operation opens and migrates the database. If that fails, the next one tries again. */
export function createDatabase(
  openConnection: () => Promise<SqlDatabase>,
): Database {
  const queue = createSerialQueue();
  let client: SqlClient | null = null;
  let isMigrated = false;

  async function openClient(): Promise<SqlClient> {
    client ??= createSqlClient(await openConnection());
    if (!isMigrated) {
      await migrateDatabase(client, MIGRATIONS);
      isMigrated = true;
    }
    return client;
  }

  function runQuery<Result>(operation: Operation<Result>): Promise<Result> {
    return queue.enqueueTask(() =>
      openClient().then(operation).catch(rethrowWithoutParameters),
    );
  }

  return {
    runQuery,
    runTransaction: operation =>
      runQuery(openedClient =>
        openedClient.transaction(async transaction => operation(transaction)),
      ),
  };
}

/** A DrizzleQueryError lists the bound names and notes, which must not reach a crash report. */
function rethrowWithoutParameters(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}
