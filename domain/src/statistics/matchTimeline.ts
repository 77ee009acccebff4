import {
  countGamePoints,
  getLastSet,
  listPlayedPoints,
  listPointWinners,
  type PlayedPoint,
  type PointLog,
  type SetScore,
  type Side,
} from '../scoring';
import {groupBy} from './groupBy';

export type GameKind = 'hold' | 'break' | 'tiebreak';

export interface PlayedGame {
  winner: Side;
  kind: GameKind;
  /** The score of the set after this game. */
  setScore: SetScore;
  pointWinners: Side[];
}

export interface PlayedSet {
  /** The index in the point log of the set's first point. */
  firstPointIndex: number;
  /** Includes the points of an unfinished game. */
  pointCount: number;
  /** Excludes an unfinished game. */
  games: PlayedGame[];
}

/** Returns the points of side A minus those of side B: 0, then one value after each point. */
export function listPointLeads(log: PointLog): number[] {
  let lead = 0;
  const leads = [lead];
  for (const winner of listPointWinners(log)) {
    lead += winner === 'A' ? 1 : -1;
    leads.push(lead);
  }
  return leads;
}

/** Returns each set in which a point was played. */
export function listPlayedSets(log: PointLog): PlayedSet[] {
  const pointsBySet = groupBy(
    listPlayedPoints(log),
    point => point.scoreBefore.sets.length,
  );
  const sets: PlayedSet[] = [];
  let firstPointIndex = 0;
  for (const points of pointsBySet.values()) {
    const pointCount = points.length;
    sets.push({firstPointIndex, pointCount, games: listPlayedGames(points)});
    firstPointIndex += pointCount;
  }
  return sets;
}

function listPlayedGames(setPoints: PlayedPoint[]): PlayedGame[] {
  const games: PlayedGame[] = [];
  let pointWinners: Side[] = [];
  for (const point of setPoints) {
    const {winner, scoreBefore, scoreAfter} = point;
    pointWinners.push(winner);
    if (countGamePoints(scoreAfter) === 0) {
      // After a set point, `scoreAfter.sets` already ends with the next set.
      const sets = scoreAfter.sets.slice(0, scoreBefore.sets.length);
      const kind = getGameKind(point);
      games.push({winner, kind, setScore: getLastSet(sets), pointWinners});
      pointWinners = [];
    }
  }
  return games;
}

function getGameKind({winner, scoreBefore}: PlayedPoint): GameKind {
  if (scoreBefore.inTiebreak) {
    return 'tiebreak';
  }
  return winner === scoreBefore.server ? 'hold' : 'break';
}
