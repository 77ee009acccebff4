import {
  countGamePoints,
  getLastSet,
  isSetPlayed,
  type PointLog,
  replayPointLog,
} from '../scoring';

export type HapticCue = 'pointA' | 'pointB' | 'game' | 'set' | 'undo';

/** Returns the cue for the last point of `log`. */
export function getPointHapticCue(log: PointLog): HapticCue {
  const score = replayPointLog(log);
  if (countGamePoints(score) > 0) {
    return log.pointWinners.endsWith('A') ? 'pointA' : 'pointB';
  }
  const isSetWon =
    score.winner !== null || !isSetPlayed(getLastSet(score.sets));
  return isSetWon ? 'set' : 'game';
}
