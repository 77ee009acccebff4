import {sql} from 'drizzle-orm';

import {openSqlJsDatabase} from '../../../dev/services/sqlJsDatabase';
import {migrateDatabase} from './migrateDatabase';
import {createSqlClient} from './sqlClient';

const FIRST_MIGRATION = [
  'CREATE TABLE courts (name TEXT)',
  "INSERT INTO courts VALUES ('Centre')",
];
const SECOND_MIGRATION = ["ALTER TABLE courts ADD surface TEXT DEFAULT 'clay'"];

async function openVersionOneClient() {
  const client = createSqlClient(await openSqlJsDatabase());
  await migrateDatabase(client, [FIRST_MIGRATION]);
  return client;
}

it('applies only the migrations that the database lacks', async () => {
  const client = await openVersionOneClient();

  await migrateDatabase(client, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await client.values(sql`SELECT * FROM courts`)).toEqual([
    ['Centre', 'clay'],
  ]);
});

it('rolls back a migration that fails halfway', async () => {
  const client = await openVersionOneClient();
  const failingMigration = [...SECOND_MIGRATION, 'DROP TABLE missing'];

  const migration = migrateDatabase(client, [
    FIRST_MIGRATION,
    failingMigration,
  ]);

  await expect(migration).rejects.toThrow('DROP TABLE missing');
  expect(await client.values(sql`SELECT * FROM courts`)).toEqual([['Centre']]);
});

it('rejects a database from a later release', async () => {
  const client = await openVersionOneClient();

  await expect(migrateDatabase(client, [])).rejects.toThrow(
    'user_version is 1, expected at most 0',
  );
});
