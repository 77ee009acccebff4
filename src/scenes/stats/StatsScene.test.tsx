import {fireEvent, screen, within} from '@testing-library/react-native';

import {failQueries, hangQueries} from '../../testing/databaseFaults';
import {renderApp} from '../../testing/renderApp';
import {createResultsWith, createTestResults} from '../../testing/testResults';

const TIEBREAK_SET = {gamesA: 7, gamesB: 6, tiebreakA: 7, tiebreakB: 5};
const RECORDS = createResultsWith([
  {sport: 'padel', sets: [TIEBREAK_SET]},
  {status: 'retired'},
  {status: 'abandoned', winner: null},
  {winner: 'B'},
  {userSide: null, sets: [TIEBREAK_SET]},
  {deleted: true},
]);

async function openStats(records, isPremium = true) {
  const app = await renderApp({records, isPremium});
  await app.openTab('Stats');
  return app;
}

/** Lays out the chart, and returns the labels of its horizontal axis. */
function listChartMonths() {
  const chart = screen.getByRole('img', {name: /March 2026: \d+ won/});
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 324}}});
  return within(chart)
    .getAllByText(/^\w{3,4}$/, {includeHiddenElements: true})
    .map(label => label.children.join(''));
}

it('shows the empty message on a fresh install', async () => {
  await openStats([], false);

  expect(screen.getByRole('heading', {name: 'No stats yet'})).toBeVisible();
});

it('shows the premium screen to a free user with a match', async () => {
  await openStats(createTestResults(1), false);

  expect(await screen.findByRole('button', {name: /^Buy/})).toBeVisible();
  expect(screen.queryByText('Win rate')).toBeNull();
});

it('shows the statistics after a purchase', async () => {
  const app = await openStats(createTestResults(1), false);

  await app.pressButton(/^Buy/);

  expect(await screen.findByLabelText('Win rate: 100%')).toBeVisible();
});

it('shows a skeleton while the statistics load', async () => {
  const app = await renderApp({isPremium: true});
  await hangQueries(app.services);

  fireEvent.press(screen.getByRole('tab', {name: 'Stats'}));

  expect(await screen.findByRole('progressbar')).toBeVisible();
});

it('loads the statistics on Retry after a failed query', async () => {
  const app = await renderApp({records: RECORDS, isPremium: true});
  const querySpy = await failQueries(app.services);
  await app.openTab('Stats');
  querySpy.mockRestore();

  await app.pressButton('Retry');

  expect(screen.getByText('2 won · 1 lost')).toBeVisible();
});

it.each([
  'Win rate: 67%',
  'Tennis: 50%',
  'Padel: 100%',
  'Average match: 24 min',
  'Tiebreaks won: 1/1',
  'Best streak: 2',
])('shows "%s"', async expectedLabel => {
  await openStats(RECORDS);

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

it('shows a dash as the win rate when no match has a winner', async () => {
  await openStats(createResultsWith([{status: 'abandoned', winner: null}]));

  expect(screen.getByLabelText('Win rate: –')).toBeVisible();
});

it('charts six months, including the empty ones', async () => {
  await openStats(RECORDS);

  expect(listChartMonths()).toEqual(['Oct', 'Nov', 'Dec', 'Jan', 'Feb', 'Mar']);
});

it('shows further opponents on request', async () => {
  const app = await openStats(createTestResults(11));

  await app.pressButton('Show more opponents');

  expect(screen.getByText('Rival 11')).toBeVisible();
});

describe('period', () => {
  const records = createResultsWith([
    {startedAt: '2025-12-31T23:30:00.000Z', utcOffsetMinutes: 60},
    {startedAt: '2025-12-31T22:30:00.000Z', utcOffsetMinutes: 60},
    {startedAt: '2024-05-01T10:00:00.000Z'},
  ]);

  it.each([
    ['3 months', '1 won · 0 lost'],
    ['12 months', '2 won · 0 lost'],
    ['All time', '3 won · 0 lost'],
  ])('"%s" counts %s', async (periodName, expectedTally) => {
    const app = await openStats(records);
    await app.pressButton('Period: 6 months');

    await app.pressControl('radio', periodName);

    expect(screen.getByText(expectedTally)).toBeVisible();
  });

  it('labels January with its year in a chart of over 12 months', async () => {
    const app = await openStats(records);
    await app.pressButton('Period: 6 months');

    await app.pressControl('radio', 'All time');

    expect(listChartMonths().slice(-4)).toEqual(['Dec', '2026', 'Feb', 'Mar']);
  });

  it('offers all time when it has no match', async () => {
    const app = await openStats(records.slice(2));

    await app.pressButton('Show all time');

    expect(screen.getByText('1 won · 0 lost')).toBeVisible();
  });
});
