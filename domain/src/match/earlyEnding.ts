import {
  countSetsWon,
  getCompletedSets,
  getLastSet,
  getLeadingSide,
  getOtherSide,
  getSetLeader,
  type PointLog,
  replayPointLog,
  type Score,
  type Side,
} from '../scoring';
import type {MatchStatus} from './matchStatus';

export type EarlyEnding =
  | {status: 'retired'; retiredSide: Side}
  | {status: 'time_expired'}
  | {status: 'abandoned'};

/** A match with no point can only be discarded. */
export function canEndEarly(match: PointLog & {status: MatchStatus}): boolean {
  return match.status === 'in_progress' && match.pointWinners !== '';
}

export function getEarlyEndingWinner(
  log: PointLog,
  ending: EarlyEnding,
): Side | null {
  switch (ending.status) {
    case 'retired':
      return getOtherSide(ending.retiredSide);
    case 'time_expired':
      return getMatchLeader(replayPointLog(log));
    case 'abandoned':
      return null;
  }
}

/** Returns the leader in sets, then in games of the set in play. */
function getMatchLeader(score: Score): Side | null {
  const completedSets = getCompletedSets(score);
  const leaderInSets = getLeadingSide(
    countSetsWon(completedSets, 'A'),
    countSetsWon(completedSets, 'B'),
  );
  return leaderInSets ?? getSetLeader(getLastSet(score.sets));
}
