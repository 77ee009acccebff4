import type {MatchRecord} from '@wristpoint/domain';
import {
  createTestMatchId,
  createTestRecord,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
  TEST_STARTED_AT_MS,
  type TestMatchOverrides,
} from '@wristpoint/domain/testing';

const MS_PER_DAY = 86_400_000;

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
