import {act, screen} from '@testing-library/react-native';
import {
  createGamePoints,
  createTestMatchId,
  createTestRecord,
  playTestMatch,
} from '@wristpoint/domain/testing';

import {failQueries, hangQueries} from '../../testing/databaseFaults';
import {renderApp} from '../../testing/renderApp';
import {
  createPastMatchOverrides,
  createResultsWith,
  createTestResults,
} from '../../testing/testResults';
import {openMatchDetail} from './testing/openMatchDetail';

/** Side B breaks on a golden point, then side A wins 6-1 6-0 without losing a point. */
const PADEL_WIN = createTestRecord(
  playTestMatch('AAABBBB' + createGamePoints('A'.repeat(12)), {
    ...createPastMatchOverrides(1),
    sport: 'padel',
  }),
);

function openMatchLink(app, matchId) {
  app.services.deepLinks.openUrl(`wristpoint://match/${matchId}`);
}

async function deleteMatch(app) {
  await app.pressButton('Delete match');
  await app.pressButton('Delete');
}

it.each([
  ['start', 'Padel · Fri 13 Mar, 10:00'],
  ['duration', '28 min'],
  ['format', 'Best of 3 · Golden point'],
  ['notes', 'Windy'],
])('shows the %s', async (_field, expectedText) => {
  await openMatchDetail({...PADEL_WIN, notes: 'Windy'});

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each([
  'Me against Rival 1. Won by Me. Set 1: 6 to 1. Set 2: 6 to 0',
  'Biggest lead in points: Me 47, Rival 1 1',
  'Points won: 51 to 4',
  'Points won on serve: 87% to 0%',
  'Break points won: 6/6 to 1/1',
  'Golden points won: 0 to 1',
  'Most points in a row: 48 to 4',
  '0–1, Rival 1, Break',
])('shows "%s"', async expectedLabel => {
  await openMatchDetail(PADEL_WIN);

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

it('lists the games of the selected set', async () => {
  const app = await openMatchDetail(PADEL_WIN);

  await app.pressControl('radio', 'Set 2');

  expect(screen.getByLabelText('6–0, Me, Hold')).toBeVisible();
});

describe('deletion', () => {
  it('keeps the match after Cancel', async () => {
    const app = await openMatchDetail(PADEL_WIN);
    await app.pressButton('Delete match');

    await app.pressButton('Cancel');
    await app.pressButton('Back');

    expect(screen.getByRole('button', {name: /Rival 1/})).toBeVisible();
  });

  it('removes the deleted match from History', async () => {
    const app = await openMatchDetail(PADEL_WIN);

    await deleteMatch(app);

    expect(screen.getByText('No matches yet')).toBeVisible();
  });

  it('restores the match on Undo', async () => {
    const app = await openMatchDetail(PADEL_WIN);
    await deleteMatch(app);

    await app.pressButton('Undo');

    expect(await screen.findByRole('button', {name: /Rival 1/})).toBeVisible();
  });

  it('restores the match on Retry after a failed Undo', async () => {
    const app = await openMatchDetail(PADEL_WIN);
    await deleteMatch(app);
    const querySpy = await failQueries(app.services);
    await app.pressButton('Undo');
    querySpy.mockRestore();

    await app.pressButton('Retry');

    expect(await screen.findByRole('button', {name: /Rival 1/})).toBeVisible();
  });

  it('is cancelled when a link opens another match', async () => {
    const app = await renderApp({records: createTestResults(2)});
    await app.triggerEvent(() => openMatchLink(app, createTestMatchId(1001)));
    await app.pressButton('Delete match');

    await app.triggerEvent(() => openMatchLink(app, createTestMatchId(1002)));

    expect(screen.queryByText('Delete this match?')).toBeNull();
  });

  it('shows a failure', async () => {
    const app = await openMatchDetail(PADEL_WIN);
    await failQueries(app.services);

    await deleteMatch(app);

    expect(
      screen.getByText('Couldn’t delete the match. Try again.'),
    ).toBeVisible();
  });
});

describe('a link to a match', () => {
  it.each([
    ['This match is hidden', createTestResults(21), 1021],
    ['This match was deleted', createResultsWith([{deleted: true}]), 1001],
    ['This match is still on', [createTestRecord(playTestMatch('A'))], 1],
    ['Match not found', [], 1],
    ['Match stats', createTestResults(21), 1020],
  ])('shows "%s"', async (expectedHeading, records, matchNumber) => {
    const app = await renderApp({records});

    await app.triggerEvent(() =>
      openMatchLink(app, createTestMatchId(matchNumber)),
    );

    expect(screen.getByRole('heading', {name: expectedHeading})).toBeVisible();
  });

  it('shows a skeleton while the match loads', async () => {
    const app = await renderApp({records: [PADEL_WIN]});
    await hangQueries(app.services);

    await act(async () => openMatchLink(app, PADEL_WIN.id));

    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  it('loads the match on Retry after a failed query', async () => {
    const app = await renderApp({records: [PADEL_WIN]});
    const querySpy = await failQueries(app.services);
    await app.triggerEvent(() => openMatchLink(app, PADEL_WIN.id));
    querySpy.mockRestore();

    await app.pressButton('Retry');

    expect(screen.getByRole('heading', {name: 'Match stats'})).toBeVisible();
  });
});
