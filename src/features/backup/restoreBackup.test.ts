import {formatSetScores, serializeBackup} from '@wristpoint/domain';
import {createTestRecord, playTestMatch} from '@wristpoint/domain/testing';

import version1Backup from '../../../fixtures/backup/version-1.json';
import {listAllResults} from '../../data/sqlite/historyRepository';
import {createTestResults} from '../../testing/testResults';
import {startTestRuntime} from '../../testing/testRuntime';
import {exportHistory} from '../export/exportHistory';
import {spokenScoreToggled} from '../settings/settingsSlice';
import {BACKUP_FORMAT} from './backupFormat';
import {restoreBackup} from './restoreBackup';
import {restoreText} from './testing/restoreText';
import {stubPickedDocument} from './testing/stubPickedDocument';

/** Returns the backup file of a phone that stores `records`. */
async function exportBackup(records) {
  const {store, services} = await startTestRuntime({records, isPremium: true});
  const writeCacheFile = jest.spyOn(services.fileStore, 'writeCacheFile');
  await store.dispatch(exportHistory(BACKUP_FORMAT));
  return writeCacheFile.mock.lastCall[1];
}

it('restores every match on a fresh install with equal data', async () => {
  const records = createTestResults(30).reverse();
  const backupText = await exportBackup(records);
  const runtime = await startTestRuntime();

  await restoreText(runtime, backupText);

  expect(await listAllResults(runtime.database)).toEqual(records);
});

it('restores a backup of format version 1', async () => {
  const runtime = await startTestRuntime();

  await restoreText(runtime, JSON.stringify(version1Backup));

  const results = await listAllResults(runtime.database);
  expect(
    results.map(match => [
      match.sideBName,
      formatSetScores(match.sets),
      match.status,
      match.notes,
    ]),
  ).toEqual([
    [
      'Pablo & Inés',
      '7-6(5) 4-6 [10-8]',
      'completed',
      'Windy, court 3.\nSaved a match point 🎾',
    ],
    ['Andrés', '6-3 2-1', 'retired', ''],
    ['Iñaki', '3-3', 'time_expired', ''],
  ]);
});

it('transfers no deleted or running match', async () => {
  const [result, otherResult] = createTestResults(2);
  const backupText = await exportBackup([
    result,
    {...otherResult, deleted: true},
    createTestRecord(playTestMatch('A')),
  ]);

  const restoreResult = await restoreText(await startTestRuntime(), backupText);

  expect(restoreResult.summary).toEqual({
    addedCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    deletedCount: 0,
  });
});

it('adds nothing when a backup is restored twice', async () => {
  const runtime = await startTestRuntime();
  const backupText = serializeBackup(createTestResults(3));
  await restoreText(runtime, backupText);

  const result = await restoreText(runtime, backupText);

  expect(result.summary).toEqual({
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 3,
    deletedCount: 0,
  });
});

it('counts each match as added, updated, unchanged or deleted', async () => {
  const [added, updated, unchanged, deleted] = createTestResults(4);
  const runtime = await startTestRuntime({
    records: [updated, unchanged, {...deleted, deleted: true}],
  });
  const edit = {seq: 99, notes: 'Clay', editedAt: '2026-03-14T09:00:00.000Z'};

  const result = await restoreText(
    runtime,
    serializeBackup([added, {...updated, ...edit}, unchanged, deleted]),
  );

  expect(result.summary).toEqual({
    addedCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
    deletedCount: 1,
  });
});

it('speaks no score for restored matches', async () => {
  const runtime = await startTestRuntime();
  const speakText = jest.spyOn(runtime.services.speech, 'speakText');
  runtime.store.dispatch(spokenScoreToggled(true));

  await restoreText(runtime, serializeBackup(createTestResults(2)));

  expect(speakText).not.toHaveBeenCalled();
});

it('resolves with null when the user cancels the picker', async () => {
  const {store} = await startTestRuntime();

  expect(await store.dispatch(restoreBackup())).toBeNull();
});

it('rejects a file over 50 MB without reading it', async () => {
  const {store, services} = await startTestRuntime();
  const {readText} = stubPickedDocument(services, '', 50_000_001);

  const result = await store.dispatch(restoreBackup());

  expect(result).toEqual({kind: 'rejected', reason: 'too_large'});
  expect(readText).not.toHaveBeenCalled();
});

it('reports a read failure without the name of the file', async () => {
  const {store, services} = await startTestRuntime();
  const {readText} = stubPickedDocument(services, '');
  readText.mockRejectedValue(
    Object.assign(new Error('no such file: Alex Gil.json'), {code: 'ENOENT'}),
  );

  const result = await store.dispatch(restoreBackup());

  expect(result).toEqual({kind: 'rejected', reason: 'read_failed'});
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(
    new Error('reading the picked document failed with code ENOENT'),
  );
});

it('stores none of the matches when the write of the last one fails', async () => {
  const runtime = await startTestRuntime();
  await runtime.database.runQuery(client =>
    client.run(`CREATE TRIGGER fail_insert BEFORE INSERT ON matches
      WHEN NEW.side_b_name = 'Rival 3' BEGIN SELECT RAISE(ABORT, 'disk full'); END`),
  );

  const result = await restoreText(
    runtime,
    serializeBackup(createTestResults(3)),
  );

  expect(result).toEqual({kind: 'rejected', reason: 'save_failed'});
  expect(await listAllResults(runtime.database)).toEqual([]);
});
