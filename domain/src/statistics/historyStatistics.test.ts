import {calculateHistoryStatistics} from './historyStatistics';

const DEFAULT_RESULT = {
  sport: 'tennis',
  localMonth: '2026-03',
  outcome: 'win',
  opponentName: 'Carlos',
  opponentKey: 'carlos',
  playingTimeMs: 60_000,
  tiebreaksWon: 0,
  tiebreaksPlayed: 0,
};
const TOM = {opponentName: 'Tom', opponentKey: 'tom'};
const PRIYA = {opponentName: 'Priya', opponentKey: 'priya'};

/** `results` override DEFAULT_RESULT and are ordered newest first. */
function calculateStatistics(results, firstMonth = undefined) {
  return calculateHistoryStatistics(
    results.map(result => ({...DEFAULT_RESULT, ...result})),
    {firstMonth, lastMonth: '2026-03'},
  );
}

function createResults(outcomes) {
  return outcomes.split(' ').map(outcome => ({outcome}));
}

it('counts a draw and an unfinished match as neither won nor lost', () => {
  const {overallTally} = calculateStatistics(
    createResults('win draw win unfinished loss'),
  );

  expect(overallTally).toEqual({won: 2, lost: 1});
});

it('tallies each sport', () => {
  const {sportTallies} = calculateStatistics([
    {sport: 'tennis'},
    {sport: 'padel', outcome: 'loss'},
  ]);

  expect(sportTallies).toEqual([
    {sport: 'tennis', won: 1, lost: 0},
    {sport: 'padel', won: 0, lost: 1},
  ]);
});

it('tallies every month of the range, including empty ones', () => {
  const {monthTallies} = calculateStatistics(
    [{localMonth: '2026-01'}],
    '2025-12',
  );

  expect(monthTallies).toEqual([
    {month: '2025-12', won: 0, lost: 0},
    {month: '2026-01', won: 1, lost: 0},
    {month: '2026-02', won: 0, lost: 0},
    {month: '2026-03', won: 0, lost: 0},
  ]);
});

it('starts a range without firstMonth at the oldest result', () => {
  const {monthTallies} = calculateStatistics([
    {localMonth: '2026-03'},
    {localMonth: '2025-11'},
  ]);

  expect(monthTallies[0].month).toBe('2025-11');
});

it.each([
  [[60_000, null, 120_000], 90_000],
  [[null], null],
])(
  'averages the playing times %j as %s',
  (playingTimesMs, expectedAverageMs) => {
    const results = playingTimesMs.map(playingTimeMs => ({playingTimeMs}));

    expect(calculateStatistics(results).averageDurationMs).toBe(
      expectedAverageMs,
    );
  },
);

it('sums the tiebreaks', () => {
  const {tiebreaks} = calculateStatistics([
    {tiebreaksWon: 1, tiebreaksPlayed: 2},
    {tiebreaksWon: 1, tiebreaksPlayed: 1},
  ]);

  expect(tiebreaks).toEqual({won: 2, played: 3});
});

it.each([
  ['loss', 0],
  ['win loss win win win loss win', 3],
  ['win draw win', 1],
  ['win unfinished win', 2],
])('gives "%s" a best streak of %i', (outcomes, expectedStreak) => {
  expect(calculateStatistics(createResults(outcomes)).bestStreak).toBe(
    expectedStreak,
  );
});

describe('headToHeads', () => {
  it('merges the results of one key under the latest spelling', () => {
    const {headToHeads} = calculateStatistics([
      {opponentName: 'CARLOS'},
      {outcome: 'loss'},
    ]);

    expect(headToHeads).toMatchObject([
      {opponentName: 'CARLOS', won: 1, lost: 1},
    ]);
  });

  it('sorts by match count, then by the latest match', () => {
    const {headToHeads} = calculateStatistics([
      PRIYA,
      DEFAULT_RESULT,
      TOM,
      TOM,
    ]);

    expect(headToHeads.map(row => row.opponentName)).toEqual([
      'Tom',
      'Priya',
      'Carlos',
    ]);
  });

  it('lists the five latest outcomes, oldest first', () => {
    const {headToHeads} = calculateStatistics(
      createResults('loss draw win win win loss'),
    );

    expect(headToHeads[0].recentOutcomes).toEqual([
      'win',
      'win',
      'win',
      'draw',
      'loss',
    ]);
  });

  it.each([
    ['an unnamed opponent', {opponentName: null, opponentKey: null}],
    ['an unfinished match', {outcome: 'unfinished'}],
  ])('excludes %s', (_description, result) => {
    expect(calculateStatistics([result]).headToHeads).toEqual([]);
  });
});
