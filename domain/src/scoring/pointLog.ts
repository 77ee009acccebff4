import {applyPoint} from './applyPoint';
import type {MatchFormat} from './matchFormat';
import {countGamePoints, createInitialScore, type Score} from './score';
import {countMatchGames} from './setScore';
import {getOtherSide, type Side} from './side';

export const MAX_POINT_COUNT = 5000;

/** The source of truth of a match. Every score and statistic is derived from it. */
export interface PointLog {
  format: MatchFormat;
  isDoubles: boolean;
  firstServer: Side;
  /** The winner of each point, in order: "AABA". */
  pointWinners: string;
  /** Zero-based indexes, across sets, of the games from which the server was corrected. */
  serverChangeGameIndexes: number[];
}

export interface PlayedPoint {
  winner: Side;
  scoreBefore: Score;
  scoreAfter: Score;
}

/** Copies only the point log fields of a larger object. */
export function pickPointLog(source: PointLog): PointLog {
  return {
    format: source.format,
    isDoubles: source.isDoubles,
    firstServer: source.firstServer,
    pointWinners: source.pointWinners,
    serverChangeGameIndexes: source.serverChangeGameIndexes,
  };
}

export function replayPointLog(log: PointLog): Score {
  let score = createStartScore(log);
  for (const character of log.pointWinners) {
    score = correctServer(applyPoint(score, parseSide(character)), log);
  }
  return score;
}

export function listPlayedPoints(log: PointLog): PlayedPoint[] {
  const playedPoints: PlayedPoint[] = [];
  let scoreBefore = createStartScore(log);
  for (const winner of listPointWinners(log)) {
    const scoreAfter = correctServer(applyPoint(scoreBefore, winner), log);
    playedPoints.push({winner, scoreBefore, scoreAfter});
    scoreBefore = scoreAfter;
  }
  return playedPoints;
}

export function listPointWinners(log: PointLog): Side[] {
  return Array.from(log.pointWinners, parseSide);
}

export function countPointsWon(log: PointLog, side: Side): number {
  return log.pointWinners.replaceAll(getOtherSide(side), '').length;
}

function parseSide(character: string): Side {
  return character === 'A' ? 'A' : 'B';
}

function createStartScore(log: PointLog): Score {
  return correctServer(createInitialScore(log.format, log.firstServer), log);
}

/** Swaps the server at the start of a game listed in `log.serverChangeGameIndexes`. */
function correctServer(score: Score, log: PointLog): Score {
  const isCorrected =
    log.serverChangeGameIndexes.length > 0 &&
    countGamePoints(score) === 0 &&
    log.serverChangeGameIndexes.includes(countMatchGames(score.sets));
  return isCorrected ? {...score, server: getOtherSide(score.server)} : score;
}
