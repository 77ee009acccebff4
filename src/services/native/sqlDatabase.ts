import {open} from '@op-engineering/op-sqlite';
import type {SqlDatabase} from '../SqlDatabase';

/** The file is in the app's `databases` directory, which Auto Backup includes. */
const DATABASE_FILE_NAME = 'wristpoint.db';

export async function openDatabase(): Promise<SqlDatabase> {
  const connection = open({name: DATABASE_FILE_NAME});
  return {
    async runStatement(sql, parameters) {
      await connection.execute(sql, parameters);
    },

    async queryRows(sql, parameters) {
      const {rawRows} = await connection.executeRaw(sql, parameters);
      return rawRows;
    },
  };
}
