import {
  createGamePoints,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '../testing';
import {isResultConsistent} from './resultConsistency';

describe('isResultConsistent', () => {
  it.each([
    [true, 'in_progress', null],
    [false, 'in_progress', 'A'],
    [false, 'completed', 'A'],
    [true, 'retired', 'B'],
    [false, 'retired', null],
    [true, 'time_expired', 'A'],
    [false, 'time_expired', 'B'],
    [false, 'time_expired', null],
    [true, 'abandoned', null],
    [false, 'abandoned', 'A'],
    [true, 'discarded', null],
  ])(
    'is %s for status %s and winner %s while side A leads',
    (expected, status, winner) => {
      const match = playTestMatch(createGamePoints('A'));

      expect(isResultConsistent({...match, status, winner})).toBe(expected);
    },
  );

  it.each([
    [true, 'completed', 'A'],
    [false, 'completed', 'B'],
    [false, 'retired', 'A'],
    [false, 'in_progress', null],
  ])(
    'is %s for status %s and winner %s after side A wins',
    (expected, status, winner) => {
      const match = playTestMatch(STRAIGHT_SETS_WIN_POINTS);

      expect(isResultConsistent({...match, status, winner})).toBe(expected);
    },
  );

  it.each([
    [true, 'discarded', null],
    [false, 'retired', 'A'],
    [false, 'time_expired', null],
    [false, 'abandoned', null],
  ])(
    'is %s for status %s and winner %s with no point',
    (expected, status, winner) => {
      const match = playTestMatch('');

      expect(isResultConsistent({...match, status, winner})).toBe(expected);
    },
  );

  it('is false when a point follows the match point', () => {
    const match = playTestMatch(STRAIGHT_SETS_WIN_POINTS);
    const pointWinners = match.pointWinners + 'B';

    expect(isResultConsistent({...match, pointWinners})).toBe(false);
  });
});
