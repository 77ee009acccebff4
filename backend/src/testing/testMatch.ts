export const TEST_MATCH = {
  matchId: '0f8c2d6e-4b1a-4c7d-9e35-a6b7c8d9e0f1',
  sport: 'padel',
  sideAName: 'Ana & Lucía',
  sideBName: 'Marta & Inés',
};

export const OTHER_MATCH_ID = '7d3a9b5c-2e6f-4a81-b0c4-d5e6f7a8b9c0';

/** Returns a state with only the required fields, and `changes` applied. */
export function createTestState(changes: object = {}) {
  return {
    matchId: TEST_MATCH.matchId,
    seq: 1,
    ts: 1_778_320_800_000,
    sets: [{gamesA: 3, gamesB: 2, tiebreakA: null, tiebreakB: null}],
    currentGamePointsA: 2,
    currentGamePointsB: 1,
    inTiebreak: false,
    server: 'A',
    ...changes,
  };
}
