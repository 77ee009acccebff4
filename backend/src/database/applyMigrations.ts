import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Client, type ClientConfig} from 'pg';
import {MIGRATIONS_DIRECTORY} from '../paths';

/** An arbitrary advisory lock id, the same in every instance. */
const MIGRATION_LOCK_ID = 1_530_400;

/** Applies pending migrations. Instances that start together run one at a time. */
export async function applyMigrations(
  clientConfig: ClientConfig,
): Promise<void> {
  const client = await connectClient(clientConfig);
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), {migrationsFolder: MIGRATIONS_DIRECTORY});
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

async function connectClient(clientConfig: ClientConfig): Promise<Client> {
  const client = new Client(clientConfig);
  try {
    await client.connect();
    return client;
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause})`,
      {cause},
    );
  }
}
