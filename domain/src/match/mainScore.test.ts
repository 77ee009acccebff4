import {applyTestActions, playTestMatch} from '../testing';
import {formatMainScore} from './mainScore';
import {createSnapshot} from './matchSnapshot';
import {createScoreboard} from './scoreboard';

describe('formatMainScore', () => {
  it.each([
    ['the points of a running match', 2, [], '30'],
    ['the games of a match that ended in its first set', 20, ['retireB'], '5'],
    ['the sets won in a longer match', 48, [], '2'],
  ])('returns %s', (_description, pointCount, actions, expectedText) => {
    const match = applyTestActions(
      playTestMatch('A'.repeat(pointCount)),
      actions,
    );
    const scoreboard = createScoreboard(createSnapshot(match).state);

    expect(formatMainScore(scoreboard, 'A')).toBe(expectedText);
  });
});
