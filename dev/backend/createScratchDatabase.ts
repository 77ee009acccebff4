import {randomBytes} from 'node:crypto';
import {Client, type QueryResultRow} from 'pg';

interface ScratchDatabase {
  url: string;
  runQuery(statement: string): Promise<QueryResultRow[]>;
  dropDatabase(): Promise<void>;
}

/** Creates an empty database on the server of `databaseUrl`, whose own data stays untouched. */
export async function createScratchDatabase(
  databaseUrl: string,
): Promise<ScratchDatabase> {
  const name = `wristpoint_scratch_${randomBytes(6).toString('hex')}`;
  await executeStatement(databaseUrl, `CREATE DATABASE ${name}`);
  const url = new URL(databaseUrl);
  url.pathname = name;

  return {
    url: url.href,
    runQuery: statement => executeStatement(url.href, statement),
    async dropDatabase() {
      await executeStatement(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

async function executeStatement(
  databaseUrl: string,
  statement: string,
): Promise<QueryResultRow[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    const {rows} = await client.query(statement);
    return rows;
  } finally {
    await client.end();
  }
}
