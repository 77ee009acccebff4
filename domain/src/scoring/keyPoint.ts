import {applyPoint} from './applyPoint';
import {isDecidingPoint} from './deuce';
import type {DeuceMode} from './matchFormat';
import {countGamePoints, type Score} from './score';
import {getOtherSide, SIDES} from './side';

export type KeyPoint =
  | 'matchPoint'
  | 'setPoint'
  | 'goldenPoint'
  | 'silverPoint'
  | 'starPoint'
  | 'breakPoint';

const DECIDING_KEY_POINTS: Record<DeuceMode, KeyPoint | null> = {
  advantage: null,
  golden: 'goldenPoint',
  silver: 'silverPoint',
  star: 'starPoint',
};

/** True when the receiver wins the game with the next point. False in a tiebreak. */
export function isBreakPoint(score: Score): boolean {
  if (score.inTiebreak || score.winner !== null) {
    return false;
  }
  const receiver = getOtherSide(score.server);
  return countGamePoints(applyPoint(score, receiver)) === 0;
}

/** Returns the most significant label of the next point, or null for an ordinary point. */
export function getKeyPoint(score: Score): KeyPoint | null {
  if (score.winner !== null) {
    return null;
  }
  const nextScores = SIDES.map(side => applyPoint(score, side));
  if (nextScores.some(next => next.winner !== null)) {
    return 'matchPoint';
  }
  if (nextScores.some(next => next.sets.length > score.sets.length)) {
    return 'setPoint';
  }
  if (isDecidingPoint(score)) {
    return DECIDING_KEY_POINTS[score.format.deuceMode];
  }
  return isBreakPoint(score) ? 'breakPoint' : null;
}
