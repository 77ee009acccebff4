import {applyTestAction, playTestMatch, SIX_GAMES_ALL_POINTS} from '../testing';
import {
  calculateMatchStatistics,
  listCurrentGamePointWinners,
} from './matchStatistics';

describe('calculateMatchStatistics', () => {
  it('returns zeros before the first point', () => {
    expect(calculateMatchStatistics(playTestMatch('')).A).toEqual({
      pointsWon: 0,
      servePoints: {won: 0, played: 0},
      breakPoints: {won: 0, played: 0},
      decidingPoints: {won: 0, played: 0},
      longestRun: 0,
    });
  });

  it('counts the points that each side won', () => {
    expect(calculateMatchStatistics(playTestMatch('AABAAB'))).toMatchObject({
      A: {pointsWon: 4},
      B: {pointsWon: 2},
    });
  });

  it('counts serve points for the server of each game', () => {
    const match = playTestMatch('AABAA' + 'BAA');

    expect(calculateMatchStatistics(match)).toMatchObject({
      A: {servePoints: {won: 4, played: 5}},
      B: {servePoints: {won: 1, played: 3}},
    });
  });

  it('follows the serve order of a tiebreak', () => {
    const match = playTestMatch('AAAAA', {
      format: {bestOf: 1, finalSet: 'super10'},
    });

    expect(calculateMatchStatistics(match)).toMatchObject({
      A: {servePoints: {won: 3, played: 3}},
      B: {servePoints: {won: 0, played: 2}},
    });
  });

  it('reassigns only the serve points of the game in play after a server change', () => {
    const match = applyTestAction(
      playTestMatch('AAAA' + 'BBBB' + 'AAB'),
      'changeServer',
    );

    expect(calculateMatchStatistics(match)).toMatchObject({
      A: {servePoints: {won: 4, played: 4}},
      B: {servePoints: {won: 5, played: 7}},
    });
  });

  it('counts every break point of a game for the receiver', () => {
    expect(calculateMatchStatistics(playTestMatch('BBBAAB'))).toMatchObject({
      A: {breakPoints: {won: 0, played: 0}},
      B: {breakPoints: {won: 1, played: 3}},
    });
  });

  it('counts a deciding point for both sides', () => {
    const match = playTestMatch('AAABBBB', {format: {deuceMode: 'golden'}});

    expect(calculateMatchStatistics(match)).toMatchObject({
      A: {decidingPoints: {won: 0, played: 1}},
      B: {decidingPoints: {won: 1, played: 1}},
    });
  });

  it('counts the longest run across games', () => {
    expect(
      calculateMatchStatistics(playTestMatch('BBAAAA' + 'AAB')),
    ).toMatchObject({A: {longestRun: 6}, B: {longestRun: 2}});
  });
});

describe('listCurrentGamePointWinners', () => {
  it.each([
    ['lists only the game in play', 'AAAA' + 'BAB', ['B', 'A', 'B']],
    ['lists the tiebreak in play', SIX_GAMES_ALL_POINTS + 'AB', ['A', 'B']],
    ['is empty between games', 'AAAA', []],
  ])('%s', (_description, pointWinners, expectedWinners) => {
    const match = playTestMatch(pointWinners);

    expect(listCurrentGamePointWinners(match)).toEqual(expectedWinners);
  });
});
