const POINTS_PER_LOVE_GAME = 4;

/** Returns the points of one love game for each letter: "AB" becomes "AAAABBBB". */
export function createGamePoints(gameWinners: string): string {
  return Array.from(gameWinners, side =>
    side.repeat(POINTS_PER_LOVE_GAME),
  ).join('');
}

/** Side A wins 6-0 6-0 in 48 points. */
export const STRAIGHT_SETS_WIN_POINTS = createGamePoints('A'.repeat(12));

/** Side A loses 0-6 0-6 in 48 points. */
export const STRAIGHT_SETS_LOSS_POINTS = createGamePoints('B'.repeat(12));

/** A set reaches 6-6 in 48 points. */
export const SIX_GAMES_ALL_POINTS = createGamePoints('AB'.repeat(6));

/** The match reaches 6-0 0-6 in 48 points. */
export const ONE_SET_ALL_POINTS = createGamePoints('AAAAAABBBBBB');
