import {
  createGamePoints,
  playTestMatch,
  SIX_GAMES_ALL_POINTS,
} from '../testing';
import {listPlayedSets, listPointLeads} from './matchTimeline';

describe('listPointLeads', () => {
  it('lists the lead of side A before the first point and after each point', () => {
    expect(listPointLeads(playTestMatch('ABBBA'))).toEqual([
      0, 1, 0, -1, -2, -1,
    ]);
  });
});

describe('listPlayedSets', () => {
  it('marks a game won by the receiver as a break', () => {
    const [set] = listPlayedSets(playTestMatch(createGamePoints('AAB')));

    expect(set.games).toMatchObject([
      {winner: 'A', kind: 'hold'},
      {winner: 'A', kind: 'break'},
      {winner: 'B', kind: 'break'},
    ]);
  });

  it('applies a server correction from its game on', () => {
    const match = playTestMatch(createGamePoints('AAA'));

    const [set] = listPlayedSets({...match, serverChangeGameIndexes: [1]});

    expect(set.games.map(game => game.kind)).toEqual(['hold', 'hold', 'break']);
  });

  it('lists the points of each finished game', () => {
    const [set] = listPlayedSets(playTestMatch('ABAAA' + 'BBBB' + 'AB'));

    expect(set.games.map(game => game.pointWinners.join(''))).toEqual([
      'ABAAA',
      'BBBB',
    ]);
  });

  it('ends a set with its tiebreak', () => {
    const [set] = listPlayedSets(
      playTestMatch(SIX_GAMES_ALL_POINTS + 'BAAAAAAA'),
    );

    expect(set.games.at(-1)).toMatchObject({
      kind: 'tiebreak',
      setScore: {gamesA: 7, gamesB: 6, tiebreakA: 7, tiebreakB: 1},
    });
  });

  it('assigns every point to a set', () => {
    const sets = listPlayedSets(
      playTestMatch(createGamePoints('AAAAAA') + 'AB'),
    );

    expect(sets).toMatchObject([
      {firstPointIndex: 0, pointCount: 24},
      {firstPointIndex: 24, pointCount: 2},
    ]);
  });
});
