import {
  createSnapshot,
  type MatchSnapshot,
  type MatchState,
} from '@wristpoint/domain';
import {applyTestAction, type MatchAction} from '@wristpoint/domain/testing';
import fc from 'fast-check';

import {describeMatch} from './describeMatch';

interface Step {
  action: MatchAction;
  delayMs: number;
}

interface MatchTranscript {
  seed: number;
  firstSnapshot: MatchSnapshot;
  steps: (Step & {expected: string})[];
  lastSnapshot: MatchSnapshot;
}

/** Enough for nearly every five-set match to end. */
const MAX_STEP_COUNT = 600;
const STEP_COUNT_AFTER_END = 3;

const pointArbitrary = fc.constantFrom('pointA', 'pointB');
const undoArbitrary = fc.constant('undo');
const correctionArbitrary = fc.constantFrom(
  'changeServer',
  'toggleSuperTiebreak',
);
const endingArbitrary = fc.constantFrom(
  'retireA',
  'retireB',
  'expireTime',
  'abandon',
  'discard',
  'replace',
);

const playActionArbitrary = fc.oneof(
  {weight: 900, arbitrary: pointArbitrary},
  {weight: 70, arbitrary: undoArbitrary},
  {weight: 29, arbitrary: correctionArbitrary},
  {weight: 1, arbitrary: endingArbitrary},
);
const anyActionArbitrary = fc.oneof(
  pointArbitrary,
  undoArbitrary,
  correctionArbitrary,
  endingArbitrary,
);

/** Includes both sides of the limit of the 60 s undo window. */
const delayArbitrary = fc.constantFrom(401, 30_000, 59_999, 60_000);

/** Plays until the match ends, then a few more actions, and records the state after each. */
export function playRandomMatch(
  newMatch: MatchState,
  seed: number,
): MatchTranscript {
  let match = newMatch;
  const firstSnapshot = createSnapshot(match);
  const steps: MatchTranscript['steps'] = [];

  function playStep({action, delayMs}: Step): void {
    match = applyTestAction(match, action, delayMs);
    steps.push({action, delayMs, expected: describeMatch(match)});
  }

  for (const step of listSteps(playActionArbitrary, MAX_STEP_COUNT, seed)) {
    playStep(step);
    if (match.status !== 'in_progress') {
      break;
    }
  }
  listSteps(anyActionArbitrary, STEP_COUNT_AFTER_END, seed).forEach(playStep);

  return {seed, firstSnapshot, steps, lastSnapshot: createSnapshot(match)};
}

function listSteps(
  action: fc.Arbitrary<MatchAction>,
  count: number,
  seed: number,
): Step[] {
  const stepArbitrary = fc.record({action, delayMs: delayArbitrary});
  return fc.sample(stepArbitrary, {numRuns: count, seed, unbiased: true});
}
