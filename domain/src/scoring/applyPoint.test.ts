import fc from 'fast-check';
import {
  createGamePoints,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '../testing';
import {
  PROPERTY_TEST_OPTIONS,
  runningMatchArbitrary,
  sideArbitrary,
} from '../testing/arbitraries';
import {applyPoint} from './applyPoint';
import {formatSetScores} from './notation';
import {replayPointLog} from './pointLog';

describe('applyPoint', () => {
  it('appends an unplayed set after a set point', () => {
    const setPointScore = replayPointLog(
      playTestMatch(createGamePoints('AAAAA') + 'AAA'),
    );

    const score = applyPoint(setPointScore, 'A');

    expect(score.sets).toEqual([
      {gamesA: 6, gamesB: 0, tiebreakA: null, tiebreakB: null},
      {gamesA: 0, gamesB: 0, tiebreakA: null, tiebreakB: null},
    ]);
  });

  it('appends no set after a match point', () => {
    const matchPointScore = replayPointLog(
      playTestMatch(STRAIGHT_SETS_WIN_POINTS.slice(0, -1)),
    );

    const score = applyPoint(matchPointScore, 'A');

    expect(score.sets).toHaveLength(2);
  });

  it('ends an advantage set at 70-68', () => {
    const match = playTestMatch(
      createGamePoints('AB'.repeat(68) + 'A') + 'AAA',
      {format: {bestOf: 1, finalSet: 'advantage'}},
    );

    const score = applyPoint(replayPointLog(match), 'A');

    expect(formatSetScores(score.sets)).toBe('70-68');
    expect(score.winner).toBe('A');
  });

  it('returns the same score once the match is won', () => {
    const finalScore = replayPointLog(playTestMatch(STRAIGHT_SETS_WIN_POINTS));

    expect(applyPoint(finalScore, 'B')).toBe(finalScore);
  });

  it('never mutates its argument', () => {
    fc.assert(
      fc.property(runningMatchArbitrary, sideArbitrary, (match, side) => {
        const score = replayPointLog(match);
        const expectedScore = structuredClone(score);

        applyPoint(score, side);

        expect(score).toEqual(expectedScore);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});
