import {type MatchRecord, MS_PER_DAY} from '@wristpoint/domain';
import {
  createTestMatchId,
  createTestRecord,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
  TEST_STARTED_AT_MS,
  type TestMatchOverrides,
} from '@wristpoint/domain/testing';

/** Returns the id, opponent "Rival <number>" and start of a match played `number` days ago. */
export function createPastMatchOverrides(number: number): TestMatchOverrides {
  return {
    matchId: createTestMatchId(1000 + number),
    sideBName: `Rival ${number}`,
    startedAtMs: TEST_STARTED_AT_MS - number * MS_PER_DAY,
  };
}

/** Returns wins over "Rival 1" (yesterday) to "Rival <count>", newest first. */
export function createTestResults(count: number): MatchRecord[] {
  return Array.from({length: count}, (_, index) =>
    createTestRecord(
      playTestMatch(
        STRAIGHT_SETS_WIN_POINTS,
        createPastMatchOverrides(index + 1),
      ),
    ),
  );
}

/** Returns one result of `createTestResults` for each of `overrides`, with those fields replaced. */
export function createResultsWith(
  overrides: Partial<MatchRecord>[],
): MatchRecord[] {
  return createTestResults(overrides.length).map((record, index) => ({
    ...record,
    ...overrides[index],
  }));
}
