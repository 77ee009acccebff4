import {
  applyTestAction,
  applyTestActions,
  createTestRecord,
  playTestMatch,
} from '@wristpoint/domain/testing';

import {openSqlJsDatabase} from '../../../dev/services/sqlJsDatabase';
import {mergeBackup} from './backupRepository';
import {createDatabase} from './database';
import {findMatch, upsertWatchMatches} from './matchRepository';

const abandonedMatch = applyTestAction(playTestMatch('AAAA'), 'abandon');
/** A later revision of the same match. */
const retiredMatch = applyTestActions(abandonedMatch, ['undo', 'retireB']);

const EARLIER_EDIT = {
  sideBName: 'Carlos',
  notes: 'Clay',
  editedAt: '2026-03-14T11:00:00.000Z',
};
const LATER_EDIT = {
  sideBName: 'Carlos R.',
  notes: 'Wet clay',
  editedAt: '2026-03-14T12:00:00.000Z',
};

/** Merges `incoming` into a database that holds `stored`, and returns the match's row. */
async function mergeRecords(stored, incoming) {
  const database = createDatabase(openSqlJsDatabase);
  await upsertWatchMatches(database, [stored]);
  await mergeBackup(database, [incoming]);
  return findMatch(database, stored.id);
}

it.each([
  ['the backup', abandonedMatch, retiredMatch],
  ['the database', retiredMatch, abandonedMatch],
])(
  'keeps the score with the higher seq when it is in %s',
  async (_location, storedMatch, incomingMatch) => {
    const record = await mergeRecords(
      createTestRecord(storedMatch),
      createTestRecord(incomingMatch),
    );

    expect(record.status).toBe('retired');
  },
);

it.each([
  ['the backup has the later edit', EARLIER_EDIT, LATER_EDIT],
  ['the database has the later edit', LATER_EDIT, EARLIER_EDIT],
  ['only the backup has an edit', {}, LATER_EDIT],
  ['only the database has an edit', LATER_EDIT, {}],
])(
  'keeps the latest names and notes when %s',
  async (_condition, storedEdit, incomingEdit) => {
    const record = await mergeRecords(
      createTestRecord(retiredMatch, storedEdit),
      createTestRecord(retiredMatch, incomingEdit),
    );

    expect(record).toMatchObject({sideBName: 'Carlos R.', notes: 'Wet clay'});
  },
);

it.each([
  ['the edit', [retiredMatch, EARLIER_EDIT], [abandonedMatch, LATER_EDIT]],
  ['the score', [abandonedMatch, LATER_EDIT], [retiredMatch, EARLIER_EDIT]],
  ['both', [abandonedMatch, EARLIER_EDIT], [retiredMatch, LATER_EDIT]],
])(
  'combines the newest score with the latest edit when the backup has %s',
  async (_content, stored, incoming) => {
    const record = await mergeRecords(
      createTestRecord(...stored),
      createTestRecord(...incoming),
    );

    expect(record).toMatchObject({status: 'retired', notes: 'Wet clay'});
  },
);

it('leaves a deleted match unchanged', async () => {
  const deletedRecord = createTestRecord(abandonedMatch, {deleted: true});

  const record = await mergeRecords(
    deletedRecord,
    createTestRecord(retiredMatch, LATER_EDIT),
  );

  expect(record).toEqual(deletedRecord);
});

it('does not restore a match that was reopened and discarded after the backup', async () => {
  const discardedMatch = applyTestActions(abandonedMatch, ['undo', 'discard']);

  const record = await mergeRecords(
    createTestRecord(discardedMatch),
    createTestRecord(abandonedMatch),
  );

  expect(record).toBeNull();
});
