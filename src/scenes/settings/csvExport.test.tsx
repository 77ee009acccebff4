import {screen} from '@testing-library/react-native';
import {
  createGamePoints,
  createTestRecord,
  playTestMatch,
  SIX_GAMES_ALL_POINTS,
  STRAIGHT_SETS_LOSS_POINTS,
} from '@wristpoint/domain/testing';

import {renderApp} from '../../testing/renderApp';
import {
  createPastMatchOverrides,
  createTestResults,
} from '../../testing/testResults';

const SET_6_4_POINTS = createGamePoints('ABABABABAA');
const SET_7_6_POINTS = `${SIX_GAMES_ALL_POINTS}ABABABABABAA`;

async function openSettings(options) {
  const app = await renderApp(options);
  const writeCacheFile = jest.spyOn(app.services.fileStore, 'writeCacheFile');
  await app.openTab('Settings');
  return {app, writeCacheFile};
}

async function failExport() {
  const {app, writeCacheFile} = await openSettings({
    records: createTestResults(1),
    isPremium: true,
  });
  writeCacheFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await app.pressButton('Export CSV');
  return app;
}

it('exports a header row and one row for each of three matches', async () => {
  const records = [
    playTestMatch(SET_7_6_POINTS + SET_6_4_POINTS, createPastMatchOverrides(3)),
    playTestMatch(STRAIGHT_SETS_LOSS_POINTS, createPastMatchOverrides(2)),
    playTestMatch(SET_6_4_POINTS.repeat(2), {sport: 'padel'}),
  ].map(match => createTestRecord(match));
  const {app, writeCacheFile} = await openSettings({records, isPremium: true});

  await app.pressButton('Export CSV');

  expect(writeCacheFile.mock.lastCall[1].split('\r\n')).toEqual([
    '\ufeffdate,sport,sideA,sideB,set1,set2,set3,set4,set5,winner,status,durationMin',
    '2026-03-11,tennis,Me,Rival 3,7-6(5),6-4,,,,A,completed,50',
    '2026-03-12,tennis,Me,Rival 2,0-6,0-6,,,,B,completed,24',
    '2026-03-14,padel,Me,Opp,6-4,6-4,,,,A,completed,40',
  ]);
});

it('shows "Nothing to export" for an empty history', async () => {
  const {app} = await openSettings({isPremium: true});

  await app.pressButton('Export CSV');

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

it('opens Premium instead of exporting for a free user', async () => {
  const {app, writeCacheFile} = await openSettings({
    records: createTestResults(1),
  });

  await app.pressButton('Export CSV, Premium');

  expect(screen.getByRole('button', {name: 'Buy for €6.99'})).toBeVisible();
  expect(writeCacheFile).not.toHaveBeenCalled();
});

it('shows a failed write', async () => {
  await failExport();

  expect(screen.getByText(/Couldn’t create the file/)).toBeOnTheScreen();
});

it('shares the file on Retry after a failed write', async () => {
  const app = await failExport();
  const shareFile = jest.spyOn(app.services.shareSheet, 'shareFile');

  await app.pressButton('Retry');

  expect(shareFile).toHaveBeenCalledTimes(1);
});
