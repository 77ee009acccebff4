import {sideSchema} from '@wristpoint/domain';
import {
  createTestSetup,
  type TestSetupOverrides,
} from '@wristpoint/domain/testing';

import type {TestRuntime} from '../../../testing/testRuntime';
import {scorePhonePoint, startPhoneMatch} from '../phoneMatchActions';

/** Scores `pointWinners`, such as "AAB", with no pause between points, then waits for the saves. */
export function scorePhonePoints(
  runtime: TestRuntime,
  pointWinners: string,
): Promise<void> {
  for (const side of pointWinners) {
    runtime.store.dispatch(scorePhonePoint(sideSchema.parse(side)));
  }
  return runtime.waitUntilIdle();
}

export function playPhoneMatch(
  runtime: TestRuntime,
  pointWinners: string,
  overrides: TestSetupOverrides = {},
): Promise<void> {
  runtime.store.dispatch(startPhoneMatch(createTestSetup(overrides)));
  return scorePhonePoints(runtime, pointWinners);
}
