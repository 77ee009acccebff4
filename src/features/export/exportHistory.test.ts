import {createTestRecord, playTestMatch} from '@wristpoint/domain/testing';

import {createTestResults} from '../../testing/testResults';
import {startTestRuntime} from '../../testing/testRuntime';
import {CSV_FORMAT} from './csvFormat';
import {exportHistory} from './exportHistory';

async function listExportedOpponents(records) {
  const {store, services} = await startTestRuntime({records, isPremium: true});
  const writeCacheFile = jest.spyOn(services.fileStore, 'writeCacheFile');
  await store.dispatch(exportHistory(CSV_FORMAT));
  const [, ...rows] = writeCacheFile.mock.lastCall[1].split('\r\n');
  return rows.map(row => row.split(',')[3]);
}

it('shares a file that is named after the current date', async () => {
  const {store, services} = await startTestRuntime({
    records: createTestResults(1),
    isPremium: true,
  });
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');
  jest.setSystemTime(new Date('2026-03-20T12:00'));

  await store.dispatch(exportHistory(CSV_FORMAT));

  expect(shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/wristpoint-matches-2026-03-20.csv',
    mimeType: 'text/csv',
  });
});

it('exports the oldest match first', async () => {
  expect(await listExportedOpponents(createTestResults(3))).toEqual([
    'Rival 3',
    'Rival 2',
    'Rival 1',
  ]);
});

it('omits deleted and running matches', async () => {
  const [result, otherResult] = createTestResults(2);
  const records = [
    result,
    {...otherResult, deleted: true},
    createTestRecord(playTestMatch('A')),
  ];

  expect(await listExportedOpponents(records)).toEqual(['Rival 1']);
});

it.each([
  ['fileStore', 'writeCacheFile'],
  ['shareSheet', 'shareFile'],
])('reports a failure of %s.%s', async (serviceName, methodName) => {
  const {store, services} = await startTestRuntime({
    records: createTestResults(1),
    isPremium: true,
  });
  const error = new Error('ENOSPC');
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(error);

  const status = await store.dispatch(exportHistory(CSV_FORMAT));

  expect(status).toBe('failed');
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});
