import {
  formatGamePoints,
  formatSetScores,
  getDoublesServerNumber,
  getKeyPoint,
  getServiceCourt,
  type MatchState,
  replayPointLog,
  shouldChangeEnds,
} from '@wristpoint/domain';

/** Returns the values that both engines must agree on. RandomMatchesTest.kt builds the same line. */
export function describeMatch(match: MatchState): string {
  const score = replayPointLog(match);
  return [
    match.seq,
    match.status,
    match.winner,
    formatSetScores(score.sets),
    formatGamePoints(score, 'A'),
    formatGamePoints(score, 'B'),
    score.inTiebreak,
    score.server,
    getDoublesServerNumber(score),
    getServiceCourt(score),
    getKeyPoint(score),
    shouldChangeEnds(score),
  ]
    .map(String)
    .join('|');
}
