import {
  formatGamePoints,
  formatSetScores,
  getCompletedSets,
  getLastSet,
  type PointLog,
  replayPointLog,
} from '@wristpoint/domain';

import {joinDetails} from '../../src/i18n/joinDetails';

/** Returns "30–15". */
export function formatGameScore(log: PointLog): string {
  const score = replayPointLog(log);
  return `${formatGamePoints(score, 'A')}–${formatGamePoints(score, 'B')}`;
}

/** Returns "6-4 2-1 · 30–15". The points of a tiebreak in play follow the separator. */
export function formatRunningScore(log: PointLog): string {
  const score = replayPointLog(log);
  const setInPlay = {
    ...getLastSet(score.sets),
    tiebreakA: null,
    tiebreakB: null,
  };
  const setScores = formatSetScores([...getCompletedSets(score), setInPlay]);
  return joinDetails([setScores || null, formatGameScore(log)]);
}

/** Returns "7-6(5) 6-3", or the points when the match ended in its first game. */
export function formatFinalScore(log: PointLog): string {
  return formatSetScores(replayPointLog(log).sets) || formatGameScore(log);
}
