import {createTestMatchId} from '@wristpoint/domain/testing';

import {openSqlJsDatabase} from '../../../dev/services/sqlJsDatabase';
import {createDatabase} from './database';
import {discardedMatches} from './schema';

const TOMBSTONE = {id: createTestMatchId(1), seq: 3};

function selectTombstones(client) {
  return client.select().from(discardedMatches);
}

async function insertTombstoneTwice(client) {
  await client.insert(discardedMatches).values(TOMBSTONE);
  await client.insert(discardedMatches).values(TOMBSTONE);
}

it('hides the writes of a failing transaction from a concurrent query', async () => {
  const database = createDatabase(openSqlJsDatabase);

  const [, queryResult] = await Promise.allSettled([
    database.runTransaction(insertTombstoneTwice),
    database.runQuery(selectTombstones),
  ]);

  expect(queryResult).toEqual({status: 'fulfilled', value: []});
});

it('leaves the bound values out of a query error', async () => {
  const database = createDatabase(openSqlJsDatabase);

  await expect(database.runTransaction(insertTombstoneTwice)).rejects.toThrow(
    /^UNIQUE constraint failed: discarded_matches.id$/,
  );
});

it('opens the connection again after a failure', async () => {
  const openConnection = jest
    .fn(openSqlJsDatabase)
    .mockRejectedValueOnce(new Error('disk I/O error'));
  const database = createDatabase(openConnection);
  await Promise.allSettled([database.runQuery(selectTombstones)]);

  const tombstones = await database.runQuery(selectTombstones);

  expect(tombstones).toEqual([]);
});
