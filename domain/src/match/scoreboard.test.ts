import {
  applyTestAction,
  createGamePoints,
  createTestMatchId,
  ONE_SET_ALL_POINTS,
  playTestMatch,
  SIX_GAMES_ALL_POINTS,
  STRAIGHT_SETS_LOSS_POINTS,
} from '../testing';
import {createSnapshot} from './matchSnapshot';
import {createScoreboard} from './scoreboard';

function getScoreboard(match) {
  return createScoreboard(createSnapshot(match).state);
}

describe('createScoreboard', () => {
  it('shows Ad for side A after A, A, A, B, B, B, A', () => {
    expect(getScoreboard(playTestMatch('AAABBBA'))).toMatchObject({
      points: {A: 'Ad', B: '40'},
      advantageSide: 'A',
    });
  });

  it('shows tiebreak points 2-1 at 6-6 after A, A, B', () => {
    const match = playTestMatch(SIX_GAMES_ALL_POINTS + 'AAB');

    expect(getScoreboard(match)).toMatchObject({
      gameType: 'tiebreak',
      points: {A: '2', B: '1'},
      setColumns: [{values: {A: 6, B: 6}}],
    });
  });

  it('shows no advantage at 4-3 in a tiebreak', () => {
    const match = playTestMatch(SIX_GAMES_ALL_POINTS + 'AAABBBA');

    expect(getScoreboard(match).advantageSide).toBeNull();
  });

  it('identifies a match tiebreak before its first point', () => {
    const match = playTestMatch(ONE_SET_ALL_POINTS, {
      format: {finalSet: 'super10'},
    });

    expect(getScoreboard(match).gameType).toBe('matchTiebreak');
  });

  it('numbers the set in play', () => {
    expect(getScoreboard(playTestMatch(ONE_SET_ALL_POINTS)).setNumber).toBe(3);
  });

  it('labels a key point', () => {
    const match = playTestMatch('AAABBB', {sport: 'padel'});

    expect(getScoreboard(match).keyPoint).toBe('goldenPoint');
  });

  it.each([
    [2, true],
    [null, false],
  ])(
    'has doublesServerNumber %s in the third game when isDoubles is %s',
    (expectedNumber, isDoubles) => {
      const match = playTestMatch(createGamePoints('AB'), {isDoubles});

      expect(getScoreboard(match).doublesServerNumber).toBe(expectedNumber);
    },
  );

  it('shows the result of a completed match', () => {
    const match = playTestMatch(STRAIGHT_SETS_LOSS_POINTS);

    expect(getScoreboard(match)).toMatchObject({
      status: 'completed',
      winner: 'B',
    });
  });

  it('describes no next point once the match has ended', () => {
    const breakPointMatch = playTestMatch('AAABBBB', {isDoubles: true});

    const scoreboard = getScoreboard(
      applyTestAction(breakPointMatch, 'retireA'),
    );

    expect(scoreboard).toMatchObject({
      advantageSide: null,
      server: null,
      doublesServerNumber: null,
      keyPoint: null,
    });
  });

  it('shows a state without status or point log as a running match', () => {
    const scoreboard = createScoreboard({
      matchId: createTestMatchId(1),
      seq: 1,
      ts: 0,
      sets: [],
      currentGamePointsA: 1,
      currentGamePointsB: 3,
      inTiebreak: false,
      server: 'A',
    });

    expect(scoreboard).toEqual({
      status: 'in_progress',
      winner: null,
      setNumber: 1,
      setColumns: [],
      gameType: 'game',
      points: {A: '15', B: '40'},
      advantageSide: null,
      server: 'A',
      doublesServerNumber: null,
      keyPoint: null,
    });
  });
});
