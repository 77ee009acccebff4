import {endRecordEarly} from '../match';
import {
  createGamePoints,
  createTestRecord,
  ONE_SET_ALL_POINTS,
  playTestMatch,
  SIX_GAMES_ALL_POINTS,
  STRAIGHT_SETS_WIN_POINTS,
} from '../testing';
import {getResultMetrics} from './resultMetrics';

function getMetrics(pointWinners, overrides = {}) {
  return getResultMetrics(
    createTestRecord(playTestMatch(pointWinners, overrides)),
  );
}

it('uses the month of the time zone where the match was played', () => {
  const metrics = getMetrics(STRAIGHT_SETS_WIN_POINTS, {
    startedAtMs: Date.parse('2026-01-31T23:30:00Z'),
    utcOffsetMinutes: 60,
  });

  expect(metrics.localMonth).toBe('2026-02');
});

it.each([
  ['A', 1],
  ['B', 0],
])(
  'counts a tiebreak won by side A for userSide %s as %i won',
  (userSide, tiebreaksWon) => {
    const pointWinners =
      SIX_GAMES_ALL_POINTS + 'AAAAAAA' + createGamePoints('AAAAAA');

    expect(getMetrics(pointWinners, {userSide})).toMatchObject({
      tiebreaksWon,
      tiebreaksPlayed: 1,
    });
  },
);

it('counts a match tiebreak', () => {
  const metrics = getMetrics(ONE_SET_ALL_POINTS + 'A'.repeat(10), {
    format: {finalSet: 'super10'},
  });

  expect(metrics).toMatchObject({tiebreaksWon: 1, tiebreaksPlayed: 1});
});

it('does not count an unfinished tiebreak', () => {
  expect(getMetrics(SIX_GAMES_ALL_POINTS + 'AAB').tiebreaksPlayed).toBe(0);
});

it.each([
  ['2026-03-14T16:00:00.000Z', 21_600_000],
  ['2026-03-14T16:00:01.000Z', null],
])(
  'gives a match from 10:00 to %s the playing time %s',
  (endedAt, expectedTimeMs) => {
    const record = createTestRecord(playTestMatch(STRAIGHT_SETS_WIN_POINTS), {
      endedAt,
    });

    expect(getResultMetrics(record).playingTimeMs).toBe(expectedTimeMs);
  },
);

it('gives an abandoned match no playing time', () => {
  const record = endRecordEarly(createTestRecord(playTestMatch('AB')), {
    status: 'abandoned',
  });

  expect(getResultMetrics(record).playingTimeMs).toBeNull();
});

it('gives the default opponent no key', () => {
  expect(getMetrics(STRAIGHT_SETS_WIN_POINTS).opponentKey).toBeNull();
});
