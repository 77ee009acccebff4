import {
  type BySide,
  countGamePoints,
  getOtherSide,
  isBreakPoint,
  isDecidingPoint,
  listPlayedPoints,
  listPointWinners,
  type PlayedPoint,
  type PointLog,
  replayPointLog,
  type Side,
} from '../scoring';

export interface WinCount {
  won: number;
  played: number;
}

export interface SideStatistics {
  pointsWon: number;
  servePoints: WinCount;
  /** Break points that this side had as the receiver. */
  breakPoints: WinCount;
  /** Golden, silver or star points. */
  decidingPoints: WinCount;
  /** The most consecutive points won. */
  longestRun: number;
}

export function calculateMatchStatistics(
  log: PointLog,
): BySide<SideStatistics> {
  const points = listPlayedPoints(log);
  const breakPoints = points.filter(point => isBreakPoint(point.scoreBefore));
  const decidingPoints = points.filter(point =>
    isDecidingPoint(point.scoreBefore),
  );

  function calculateSideStatistics(side: Side): SideStatistics {
    const otherSide = getOtherSide(side);
    const runLengths = log.pointWinners.split(otherSide).map(run => run.length);
    return {
      pointsWon: countWins(points, side).won,
      servePoints: countWins(filterByServer(points, side), side),
      breakPoints: countWins(filterByServer(breakPoints, otherSide), side),
      decidingPoints: countWins(decidingPoints, side),
      longestRun: Math.max(...runLengths),
    };
  }

  return {A: calculateSideStatistics('A'), B: calculateSideStatistics('B')};
}

/** Returns the winner of each point of the game or tiebreak in play. */
export function listCurrentGamePointWinners(log: PointLog): Side[] {
  const gamePointCount = countGamePoints(replayPointLog(log));
  return listPointWinners(log).slice(log.pointWinners.length - gamePointCount);
}

function filterByServer(points: PlayedPoint[], server: Side): PlayedPoint[] {
  return points.filter(point => point.scoreBefore.server === server);
}

function countWins(points: PlayedPoint[], side: Side): WinCount {
  const won = points.filter(point => point.winner === side).length;
  return {won, played: points.length};
}
