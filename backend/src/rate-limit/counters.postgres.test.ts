import {signIn} from '../testing';
import {createPostgresTestDatabase} from '../testing/createTestDatabase';
import {
  startTestInstance,
  type TestInstance,
} from '../testing/startTestInstance';

let database: Awaited<ReturnType<typeof createPostgresTestDatabase>>;
let instance: TestInstance;

beforeEach(async () => {
  database = await createPostgresTestDatabase();
  instance = await startTestInstance(database);
});

afterEach(async () => {
  await instance.stopInstance();
  await database.dropDatabase();
});

async function listCounterKeys() {
  const rows = await database.runQuery(
    'SELECT key FROM rate_limits ORDER BY key',
  );
  return rows.map(row => row.key.replace(/[0-9a-f]{64}$/, '<hash>'));
}

it('stores emails and IP addresses as hashes', async () => {
  await signIn(instance);

  expect(await listCounterKeys()).toEqual([
    'code-email:<hash>',
    'code-ip:<hash>',
    'sign-in:<hash>',
  ]);
});

it('deletes the counter of the email with the account', async () => {
  const player = await signIn(instance);

  await player.delete('/account');

  expect(await listCounterKeys()).toEqual(['code-ip:<hash>', 'sign-in:<hash>']);
});
