import {getAdvantageSide} from './deuce';
import type {GameScore} from './score';
import {isMatchTiebreak, isSetPlayed, type SetScore} from './setScore';
import type {Side} from './side';

const POINT_LABELS_BELOW_FORTY = ['0', '15', '30'];

/** Returns "0", "15", "30", "40" or "Ad", or the point count in a tiebreak. */
export function formatGamePoints(game: GameScore, side: Side): string {
  const pointCount =
    side === 'A' ? game.currentGamePointsA : game.currentGamePointsB;
  if (game.inTiebreak) {
    return String(pointCount);
  }
  if (getAdvantageSide(game) === side) {
    return 'Ad';
  }
  return POINT_LABELS_BELOW_FORTY[pointCount] ?? '40';
}

/**
 * Formats one set, side A first: "6-4", "7-6(5)" with the tiebreak loser's points,
 * "6-6(3-2)" for an unfinished tiebreak, and "[10-8]" for a match tiebreak.
 */
export function formatSetScore(set: SetScore): string {
  const {gamesA, gamesB, tiebreakA, tiebreakB} = set;
  if (tiebreakA === null || tiebreakB === null) {
    return `${gamesA}-${gamesB}`;
  }
  if (isMatchTiebreak(set)) {
    return `[${tiebreakA}-${tiebreakB}]`;
  }
  if (gamesA === gamesB) {
    return `${gamesA}-${gamesB}(${tiebreakA}-${tiebreakB})`;
  }
  return `${gamesA}-${gamesB}(${Math.min(tiebreakA, tiebreakB)})`;
}

/** Formats the played sets: "7-6(5) 4-6 [10-8]". */
export function formatSetScores(sets: SetScore[]): string {
  return sets.filter(isSetPlayed).map(formatSetScore).join(' ');
}
