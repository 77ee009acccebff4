import type {MatchRecord} from '@wristpoint/domain';

import {createTestResults} from '../../../testing/testResults';

/** Returns one result of `createTestResults` for each of `overrides`, with those fields replaced. */
export function createResultsWith(
  overrides: Partial<MatchRecord>[],
): MatchRecord[] {
  return createTestResults(overrides.length).map((record, index) => ({
    ...record,
    ...overrides[index],
  }));
}
