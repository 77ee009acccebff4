import fc from 'fast-check';
import type {MatchState} from '../match';
import {
  BEST_OF_VALUES,
  DEUCE_MODES,
  FINAL_SETS,
  type MatchFormat,
  SET_TYPES,
  SIDES,
  SPORTS,
} from '../scoring';
import {
  applyTestAction,
  applyTestActions,
  type MatchAction,
} from './matchAction';
import {playTestMatch} from './testMatch';

/** The second argument of `fc.assert`. The fixed seed makes every run reproducible. */
export const PROPERTY_TEST_OPTIONS = {seed: 20260314, numRuns: 100};

/** For properties whose inputs are cheap to generate. */
export const FUZZ_TEST_OPTIONS = {...PROPERTY_TEST_OPTIONS, numRuns: 1000};

const MAX_ACTION_COUNT = 400;

export const sideArbitrary = fc.constantFrom(...SIDES);

const formatArbitrary: fc.Arbitrary<MatchFormat> = fc.record({
  bestOf: fc.constantFrom(...BEST_OF_VALUES),
  setType: fc.constantFrom(...SET_TYPES),
  tiebreakAt6: fc.boolean(),
  finalSet: fc.constantFrom(...FINAL_SETS),
  deuceMode: fc.constantFrom(...DEUCE_MODES),
});

/** A match of any format before its first point. */
export const newMatchArbitrary: fc.Arbitrary<MatchState> = fc
  .record({
    sport: fc.constantFrom(...SPORTS),
    format: formatArbitrary,
    isDoubles: fc.boolean(),
    firstServer: sideArbitrary,
  })
  .map(setup => playTestMatch('', setup));

/** Mostly points, with some undos and corrections. */
const playActionsArbitrary: fc.Arbitrary<MatchAction[]> = fc.array(
  fc.oneof(
    {arbitrary: fc.constantFrom('pointA', 'pointB'), weight: 45},
    {arbitrary: fc.constant('undo'), weight: 4},
    {
      arbitrary: fc.constantFrom('changeServer', 'toggleSuperTiebreak'),
      weight: 1,
    },
  ),
  {maxLength: MAX_ACTION_COUNT, size: 'max'},
);

const playedMatchArbitrary = fc
  .tuple(newMatchArbitrary, playActionsArbitrary)
  .map(([match, actions]) => applyTestActions(match, actions));

/** A match in progress. A generated match that completed is reopened at match point. */
export const runningMatchArbitrary: fc.Arbitrary<MatchState> =
  playedMatchArbitrary.map(match =>
    match.status === 'completed' ? applyTestAction(match, 'undo') : match,
  );

const optionalEndingArbitrary: fc.Arbitrary<MatchAction[]> = fc.array(
  fc.constantFrom('retireA', 'retireB', 'expireTime', 'abandon', 'discard'),
  {maxLength: 1},
);

/** A match of any status. */
export const matchArbitrary: fc.Arbitrary<MatchState> = fc
  .tuple(playedMatchArbitrary, optionalEndingArbitrary)
  .map(([match, actions]) => applyTestActions(match, actions));
