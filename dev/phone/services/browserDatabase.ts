import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type {SqlDatabase} from '../../../src/services/SqlDatabase';
import type {DeviceStorage} from '../../common/deviceStorage';
import {adaptSqlJsConnection} from '../../services/sqlJsDatabase';
import type {ConditionStore} from '../conditions';
import {failCall} from '../faults';

const STORAGE_KEY = 'database';

/** Opens sql.js on the stored database file, and stores the file again after each commit. */
export async function openBrowserDatabase(
  storage: DeviceStorage,
  conditions: ConditionStore,
): Promise<SqlDatabase> {
  await injectFault(conditions);
  const sqlJs = await initSqlJs({locateFile: () => sqlWasmUrl});
  const connection = new sqlJs.Database(
    decodeBytes(storage.getItem(STORAGE_KEY) ?? ''),
  );
  const database = adaptSqlJsConnection(connection);

  return {
    async runStatement(sql, parameters) {
      await injectFault(conditions);
      await database.runStatement(sql, parameters);
      // The app writes only in transactions, and `export` would roll back an open one.
      if (sql === 'commit') {
        storage.setItem(STORAGE_KEY, encodeBytes(connection.export()));
      }
    },
    async queryRows(sql, parameters) {
      await injectFault(conditions);
      return database.queryRows(sql, parameters);
    },
  };
}

async function injectFault(conditions: ConditionStore): Promise<void> {
  while (conditions.getValue().databaseMode === 'hanging') {
    await waitForChange(conditions);
  }
  if (conditions.getValue().databaseMode === 'failing') {
    await failCall();
  }
}

function waitForChange(conditions: ConditionStore): Promise<void> {
  return new Promise(resolve => {
    const removeListener = conditions.addListener(() => {
      removeListener();
      resolve();
    });
  });
}

function encodeBytes(bytes: Uint8Array): string {
  return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
}

function decodeBytes(text: string): Uint8Array {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}
