import {
  getEarlyEndingWinner,
  isFinishedStatus,
  type MatchStatus,
} from '../match';
import {type PointLog, replayPointLog, type Side} from '../scoring';

interface ReportedResult extends PointLog {
  status: MatchStatus;
  winner: Side | null;
}

/** True when `status` and `winner` can follow from the point log. */
export function isResultConsistent(result: ReportedResult): boolean {
  const {status, winner} = result;
  if (isFinishedStatus(status) && result.pointWinners === '') {
    return false;
  }
  const winnerByRules = replayPointLog(result).winner;
  if (winnerByRules !== null) {
    return (
      status === 'completed' &&
      winner === winnerByRules &&
      !hasPointsAfterMatchPoint(result)
    );
  }
  switch (status) {
    case 'completed':
      return false;
    case 'retired':
      return winner !== null;
    case 'time_expired':
      return winner === getEarlyEndingWinner(result, {status});
    default:
      return winner === null;
  }
}

function hasPointsAfterMatchPoint(log: PointLog): boolean {
  const pointWinners = log.pointWinners.slice(0, -1);
  return replayPointLog({...log, pointWinners}).winner !== null;
}
