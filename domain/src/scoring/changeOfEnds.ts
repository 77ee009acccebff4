import {countGamePoints, type Score} from './score';
import {countSetGames, getLastSet, isSetPlayed} from './setScore';

const TIEBREAK_POINTS_PER_END = 6;

/** True when the players change ends before the next point. */
export function shouldChangeEnds(score: Score): boolean {
  if (score.winner !== null) {
    return false;
  }
  const pointCount = countGamePoints(score);
  if (pointCount > 0) {
    return score.inTiebreak && pointCount % TIEBREAK_POINTS_PER_END === 0;
  }
  // Between sets, the set that just ended decides: 6-3 changes ends, 6-4 does not.
  const lastPlayedSet = getLastSet(score.sets.filter(isSetPlayed));
  return countSetGames(lastPlayedSet) % 2 === 1;
}
