import {createLiveState, DEFAULT_FORMATS} from '@wristpoint/domain';

/** Creates a running singles tennis match in which side A serves first. */
export function createTestLiveState(pointWinners, overrides = {}) {
  return createLiveState(
    {matchId: 'match-1', seq: pointWinners.length, ts: 0},
    {
      format: DEFAULT_FORMATS.tennis,
      isDoubles: false,
      firstServer: 'A',
      serverChangeGameIndexes: [],
      status: 'in_progress',
      winner: null,
      pointWinners,
      ...overrides,
    },
  );
}
