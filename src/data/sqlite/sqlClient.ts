import type {BaseSQLiteDatabase} from 'drizzle-orm/sqlite-core';
import {drizzle, type SqliteRemoteResult} from 'drizzle-orm/sqlite-proxy';

import type {SqlDatabase} from '../../services/SqlDatabase';

/** Drizzle's query builder, inside or outside a transaction. Select lists; `get()` is unsupported. */
export type SqlClient = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/**
 * Uses the proxy driver, because drizzle's op-sqlite driver commits a transaction
 * before its asynchronous body has run.
 */
export function createSqlClient(connection: SqlDatabase): SqlClient {
  return drizzle(async (statement, parameters, method) => {
    if (method === 'run') {
      await connection.runStatement(statement, parameters);
      return {rows: []};
    }
    return {rows: await connection.queryRows(statement, parameters)};
  });
}
