import fc from 'fast-check';
import {getOtherSide, replayPointLog} from '../scoring';
import {
  applyTestAction,
  applyTestActions,
  MATCH_ACTIONS,
  scoreTestPoints,
} from '../testing';
import {
  matchArbitrary,
  PROPERTY_TEST_OPTIONS,
  runningMatchArbitrary,
  sideArbitrary,
} from '../testing/arbitraries';

describe('the lifecycle of any match', () => {
  it('inverts any point with undo, apart from the revision', () => {
    fc.assert(
      fc.property(runningMatchArbitrary, sideArbitrary, (match, side) => {
        const scoredMatch = scoreTestPoints(match, side);

        const undoneMatch = applyTestAction(scoredMatch, 'undo');

        expect(undoneMatch).toEqual({
          ...match,
          seq: match.seq + 2,
          changedAtMs: expect.any(Number),
        });
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('inverts any early ending with undo, apart from the revision', () => {
    const endingArbitrary = fc.constantFrom(
      'retireA',
      'retireB',
      'expireTime',
      'abandon',
    );

    fc.assert(
      fc.property(runningMatchArbitrary, endingArbitrary, (match, ending) => {
        fc.pre(match.pointWinners !== '');

        const reopenedMatch = applyTestActions(match, [ending, 'undo']);

        expect(reopenedMatch).toEqual({
          ...match,
          seq: match.seq + 2,
          changedAtMs: expect.any(Number),
        });
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('increments seq by 1 with every action that changes the match', () => {
    fc.assert(
      fc.property(
        matchArbitrary,
        fc.constantFrom(...MATCH_ACTIONS),
        (match, action) => {
          const nextMatch = applyTestAction(match, action);
          fc.pre(nextMatch !== match);

          expect(nextMatch.seq).toBe(match.seq + 1);
        },
      ),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('changes only the server of the score with changeServer', () => {
    fc.assert(
      fc.property(runningMatchArbitrary, match => {
        const score = replayPointLog(match);

        const correctedMatch = applyTestAction(match, 'changeServer');

        expect(replayPointLog(correctedMatch)).toEqual({
          ...score,
          server: getOtherSide(score.server),
        });
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('keeps the sets and points with toggleSuperTiebreak', () => {
    fc.assert(
      fc.property(runningMatchArbitrary, match => {
        const {sets, currentGamePointsA, currentGamePointsB} =
          replayPointLog(match);

        const switchedMatch = applyTestAction(match, 'toggleSuperTiebreak');

        expect(replayPointLog(switchedMatch)).toMatchObject({
          sets,
          currentGamePointsA,
          currentGamePointsB,
        });
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});
