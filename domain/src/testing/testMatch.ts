import {
  createMatchRecord,
  createSnapshot,
  DEFAULT_SIDE_NAMES,
  type MatchRecord,
  type MatchSetup,
  type MatchStart,
  type MatchState,
  scorePoint,
  startMatch,
} from '../match';
import {sideSchema} from '../protocol';
import {
  DEFAULT_FORMATS,
  isDoublesByDefault,
  type MatchFormat,
} from '../scoring';

export const TEST_STARTED_AT_MS = Date.parse('2026-03-14T10:00:00.000Z');
export const TEST_POINT_INTERVAL_MS = 30_000;

export interface TestSetupOverrides extends Partial<
  Omit<MatchSetup, 'format'>
> {
  /** Merged into the sport's default format. */
  format?: Partial<MatchFormat>;
}

export type TestMatchOverrides = TestSetupOverrides & Partial<MatchStart>;

/** Returns a UUID that ends in `index`: "00000000-0000-4000-8000-000000000007". */
export function createTestMatchId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Returns the default set-up of `overrides.sport`, or of tennis: "Me" serves to "Opp". */
export function createTestSetup(
  overrides: TestSetupOverrides = {},
): MatchSetup {
  const {sport = 'tennis'} = overrides;
  return {
    sport,
    isDoubles: isDoublesByDefault(sport),
    firstServer: 'A',
    sideAName: DEFAULT_SIDE_NAMES.A,
    sideBName: DEFAULT_SIDE_NAMES.B,
    userSide: 'A',
    ...overrides,
    format: {...DEFAULT_FORMATS[sport], ...overrides.format},
  };
}

/** Starts match 1 at `TEST_STARTED_AT_MS` in UTC and scores `pointWinners`, such as "AAB". */
export function playTestMatch(
  pointWinners: string,
  overrides: TestMatchOverrides = {},
): MatchState {
  const {
    matchId = createTestMatchId(1),
    startedAtMs = TEST_STARTED_AT_MS,
    utcOffsetMinutes = 0,
    ...setupOverrides
  } = overrides;
  const start = {matchId, startedAtMs, utcOffsetMinutes};
  const match = startMatch(createTestSetup(setupOverrides), start);
  return scoreTestPoints(match, pointWinners);
}

/** Scores each point `TEST_POINT_INTERVAL_MS` after the previous change. */
export function scoreTestPoints(
  match: MatchState,
  pointWinners: string,
): MatchState {
  let currentMatch = match;
  for (const character of pointWinners) {
    const nowMs = currentMatch.changedAtMs + TEST_POINT_INTERVAL_MS;
    currentMatch = scorePoint(currentMatch, sideSchema.parse(character), nowMs);
  }
  return currentMatch;
}

/** Returns `match` as the phone stores it after receiving it from the watch. */
export function createTestRecord(
  match: MatchState,
  overrides: Partial<MatchRecord> = {},
): MatchRecord {
  return {...createMatchRecord(createSnapshot(match), 'watch'), ...overrides};
}
