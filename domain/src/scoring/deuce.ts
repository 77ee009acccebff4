import type {DeuceMode} from './matchFormat';
import type {GameScore, Score} from './score';
import {getLeadingSide, type Side} from './side';

const POINTS_AT_FORTY = 3;

/** Points of each side at which the next point decides the game. */
const POINTS_AT_DECIDING_POINT: Record<DeuceMode, number | null> = {
  advantage: null,
  golden: 3,
  silver: 4,
  star: 5,
};

function hasReachedDeuce(game: GameScore): boolean {
  return (
    !game.inTiebreak &&
    game.currentGamePointsA >= POINTS_AT_FORTY &&
    game.currentGamePointsB >= POINTS_AT_FORTY
  );
}

export function isDeuce(game: GameScore): boolean {
  return (
    hasReachedDeuce(game) && game.currentGamePointsA === game.currentGamePointsB
  );
}

export function getAdvantageSide(game: GameScore): Side | null {
  if (!hasReachedDeuce(game)) {
    return null;
  }
  return getLeadingSide(game.currentGamePointsA, game.currentGamePointsB);
}

/** True when the next point is a golden, silver or star point. */
export function isDecidingPoint(score: Score): boolean {
  return (
    isDeuce(score) &&
    score.currentGamePointsA ===
      POINTS_AT_DECIDING_POINT[score.format.deuceMode]
  );
}
