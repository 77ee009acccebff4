// Stores the payloads that ./kotlin/WriteWatchOutput.kt wrote in the phone's database.
// It uses Node's test runner, because .ci/test-wear-core runs it and `npm test` must not.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {it} from 'node:test';

import {
  createMatchRecord,
  formatSetScores,
  type MatchRecord,
  parseWatchSnapshot,
} from '@wristpoint/domain';

import {createDatabase} from '../../src/data/sqlite/database';
import {listAllResults} from '../../src/data/sqlite/historyRepository';
import {upsertWatchMatches} from '../../src/data/sqlite/matchRepository';
import {openSqlJsDatabase} from '../services/sqlJsDatabase';
import {getParityFilePath} from './parityFiles';

function readPayloads(scenarioName: string): string[] {
  const filePath = getParityFilePath(`${scenarioName}.jsonl`);
  return readFileSync(filePath, 'utf8').split('\n');
}

/** Stores `payloads` one at a time in an empty database, and returns its history. */
async function importPayloads(payloads: string[]): Promise<MatchRecord[]> {
  const database = createDatabase(openSqlJsDatabase);
  for (const payload of payloads) {
    const result = parseWatchSnapshot(payload);
    if (result.kind === 'rejected') {
      assert.fail(`payload rejected: ${result.detail}`);
    }
    const record = createMatchRecord(result.snapshot, 'watch');
    await upsertWatchMatches(database, [record]);
  }
  return listAllResults(database);
}

function describeResult(record: MatchRecord): string {
  return `${record.status} ${record.winner} ${formatSetScores(record.sets)}`;
}

it('stores every revision of a match as one result', async () => {
  const history = await importPayloads(readPayloads('corrected-match'));

  assert.deepEqual(history.map(describeResult), [
    'completed A 7-6(5) 0-6 [10-0]',
  ]);
});

it('keeps accents, quotes and emoji in a name', async () => {
  const [record] = await importPayloads(readPayloads('corrected-match'));

  assert.equal(record?.sideBName, 'Iñaki & "Z"🎾');
});

it('stores each early ending, and no discarded match', async () => {
  const history = await importPayloads(readPayloads('early-endings'));

  assert.deepEqual(history.map(describeResult).sort(), [
    'abandoned null 2-1',
    'retired B 2-1',
    'time_expired A 2-1',
  ]);
});

it('replaces the result of a reopened match', async () => {
  const history = await importPayloads(readPayloads('reopened-match'));

  assert.deepEqual(history.map(describeResult), ['completed B 6-0 5-7 0-6']);
});

it('stores the latest result when payloads arrive in reverse order', async () => {
  const history = await importPayloads(
    readPayloads('reopened-match').reverse(),
  );

  assert.deepEqual(history.map(describeResult), ['completed B 6-0 5-7 0-6']);
});

it('stores an outbox of 50 matches once when it arrives twice', async () => {
  const payloads = readPayloads('outbox');

  const history = await importPayloads([...payloads, ...payloads]);

  assert.equal(history.length, 50);
});
