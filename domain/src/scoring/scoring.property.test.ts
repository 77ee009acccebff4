import fc from 'fast-check';
import {matchArbitrary, PROPERTY_TEST_OPTIONS} from '../testing/arbitraries';
import {getKeyPoint} from './keyPoint';
import {listPlayedPoints, listPointWinners, replayPointLog} from './pointLog';
import {countGamePoints, getCompletedSets} from './score';
import {hasTiebreak} from './setScore';
import {getOtherSide} from './side';

function assertForAnyMatch(predicate) {
  fc.assert(fc.property(matchArbitrary, predicate), PROPERTY_TEST_OPTIONS);
}

describe('a match of any format', () => {
  it('ends every set with a margin of two games or two tiebreak points', () => {
    assertForAnyMatch(match => {
      for (const set of getCompletedSets(replayPointLog(match))) {
        const margin = hasTiebreak(set)
          ? set.tiebreakA - set.tiebreakB
          : set.gamesA - set.gamesB;

        expect(Math.abs(margin)).toBeGreaterThanOrEqual(2);
      }
    });
  });

  it('has at most bestOf sets', () => {
    assertForAnyMatch(match => {
      const {sets} = replayPointLog(match);

      expect(sets.length).toBeLessThanOrEqual(match.format.bestOf);
    });
  });

  it('alternates the first server of each game and tiebreak', () => {
    assertForAnyMatch(match => {
      const gameServers = listPlayedPoints({
        ...match,
        serverChangeGameIndexes: [],
      })
        .filter(point => countGamePoints(point.scoreBefore) === 0)
        .map(point => point.scoreBefore.server);

      expect(gameServers.join('')).not.toMatch(/AA|BB/);
    });
  });

  it('treats both sides equally', () => {
    assertForAnyMatch(match => {
      const score = replayPointLog(match);

      const swappedScore = replayPointLog({
        ...match,
        firstServer: getOtherSide(match.firstServer),
        pointWinners: listPointWinners(match).map(getOtherSide).join(''),
      });

      expect(swappedScore).toMatchObject({
        sets: score.sets.map(set => ({gamesA: set.gamesB, gamesB: set.gamesA})),
        currentGamePointsA: score.currentGamePointsB,
        currentGamePointsB: score.currentGamePointsA,
        server: getOtherSide(score.server),
      });
    });
  });
});

describe('a completed match of any format', () => {
  const lastPointArbitrary = matchArbitrary
    .filter(match => match.status === 'completed')
    .map(match => listPlayedPoints(match).at(-1));

  it('is won by the winner of its last point', () => {
    fc.assert(
      fc.property(lastPointArbitrary, lastPoint => {
        expect(lastPoint.scoreAfter.winner).toBe(lastPoint.winner);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('labels its last point as a match point', () => {
    fc.assert(
      fc.property(lastPointArbitrary, lastPoint => {
        expect(getKeyPoint(lastPoint.scoreBefore)).toBe('matchPoint');
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});
