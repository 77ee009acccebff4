import initSqlJs, {type Database as SqlJsConnection} from 'sql.js';

import type {SqlDatabase} from '../../src/services/SqlDatabase';

export function adaptSqlJsConnection(connection: SqlJsConnection): SqlDatabase {
  return {
    async runStatement(sql, parameters) {
      connection.run(sql, parameters);
    },
    async queryRows(sql, parameters) {
      return connection.exec(sql, parameters)[0]?.values ?? [];
    },
  };
}

/** Opens an empty in-memory SQLite database in Node. */
export async function openSqlJsDatabase(): Promise<SqlDatabase> {
  const sqlJs = await initSqlJs();
  return adaptSqlJsConnection(new sqlJs.Database());
}
