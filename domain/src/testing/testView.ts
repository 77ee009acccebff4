import {createLiveState, type LiveState} from '../match';
import type {SpectatorView} from '../protocol';
import {DEFAULT_FORMATS} from '../scoring';

const STARTED_AT = '2027-01-08T18:00:00.000Z';
const LAST_POINT_AT = '2027-01-08T19:24:00.000Z';

/** A best-of-3 tennis match whose last point is 1 h 24 min after the start. */
export function createTestState(
  pointWinners: string,
  overrides: Partial<LiveState> = {},
): LiveState {
  return createLiveState(
    {
      matchId: '6f1c2b1e-4b1d-4c55-9d0a-3f6f0a8c7e21',
      seq: pointWinners.length,
      ts: Date.parse(LAST_POINT_AT),
    },
    {
      format: DEFAULT_FORMATS.tennis,
      isDoubles: false,
      firstServer: 'A',
      pointWinners,
      serverChangeGameIndexes: [],
      status: 'in_progress',
      winner: null,
      ...overrides,
    },
  );
}

export function createTestView(
  overrides: Partial<SpectatorView> = {},
): SpectatorView {
  return {
    code: 'K7MQ4X',
    sport: 'tennis',
    sideAName: 'Alex',
    sideBName: 'Marta',
    startedAt: STARTED_AT,
    expiresAt: '2027-01-09T06:00:00.000Z',
    state: createTestState('AAB'),
    stateAgeMs: 0,
    ...overrides,
  };
}
