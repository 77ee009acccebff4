import {
  applyTestAction,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '../testing';
import {canUndo, getReopenTimeRemainingMs, scorePoint} from './lifecycle';

describe('scorePoint', () => {
  it('accepts the 5,000th point', () => {
    const match = {...playTestMatch(''), pointWinners: 'AB'.repeat(2499) + 'A'};

    expect(scorePoint(match, 'B', match.changedAtMs).pointWinners).toHaveLength(
      5000,
    );
  });

  it('returns the same match once it has 5,000 points', () => {
    const match = {...playTestMatch(''), pointWinners: 'AB'.repeat(2500)};

    expect(scorePoint(match, 'A', match.changedAtMs)).toBe(match);
  });
});

describe('getReopenTimeRemainingMs', () => {
  const completedMatch = playTestMatch(STRAIGHT_SETS_WIN_POINTS);

  it.each([
    [0, 60_000],
    [45_000, 15_000],
    [60_000, 0],
    [90_000, 0],
  ])('%i ms after the match point is %i', (elapsedMs, expectedMs) => {
    const nowMs = completedMatch.changedAtMs + elapsedMs;

    expect(getReopenTimeRemainingMs(completedMatch, nowMs)).toBe(expectedMs);
  });

  it('stays at 60 s when the clock is set back', () => {
    const nowMs = completedMatch.changedAtMs - 5000;

    expect(getReopenTimeRemainingMs(completedMatch, nowMs)).toBe(60_000);
  });

  it('is 0 for a running match', () => {
    const match = playTestMatch('A');

    expect(getReopenTimeRemainingMs(match, match.changedAtMs)).toBe(0);
  });
});

describe('canUndo', () => {
  it.each([
    [false, 'before the first point', playTestMatch('')],
    [true, 'after a point', playTestMatch('A')],
    [true, 'after a match point', playTestMatch(STRAIGHT_SETS_WIN_POINTS)],
    [false, 'after a discard', applyTestAction(playTestMatch('A'), 'discard')],
  ])('is %s %s', (expected, _description, match) => {
    expect(canUndo(match, match.changedAtMs)).toBe(expected);
  });

  it('has no time limit in a running match', () => {
    const match = playTestMatch('A');

    expect(canUndo(match, match.changedAtMs + 3_600_000)).toBe(true);
  });
});
