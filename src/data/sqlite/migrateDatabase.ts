import {sql} from 'drizzle-orm';

import type {SqlClient} from './sqlClient';

/** Applies the missing `migrations` in one transaction. Rejects a database from a later release. */
export async function migrateDatabase(
  client: SqlClient,
  migrations: string[][],
): Promise<void> {
  const versionRows = await client.values<[number]>(sql`PRAGMA user_version`);
  const storedVersion = versionRows[0]?.[0] ?? 0;
  if (storedVersion === migrations.length) {
    return;
  }
  if (storedVersion > migrations.length) {
    throw new Error(
      `user_version is ${storedVersion}, expected at most ${migrations.length}`,
    );
  }

  await client.transaction(async transaction => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await transaction.run(statement);
    }
    await transaction.run(`PRAGMA user_version = ${migrations.length}`);
  });
}
