import {
  type GameScore,
  pickPointLog,
  type PointLog,
  replayPointLog,
  type SetScore,
  type Side,
} from '../scoring';
import type {MatchStatus} from './matchStatus';

interface StateHeader {
  matchId: string;
  seq: number;
  /** Time of the last change, in epoch milliseconds. */
  ts: number;
}

interface StateScore extends GameScore {
  sets: SetScore[];
  server: Side;
}

interface StateDetail extends PointLog {
  status: MatchStatus;
  winner: Side | null;
}

export type LiveState = StateHeader & StateScore & StateDetail;

/** A state as the HTTP API accepts it: the status, winner and point log are optional. */
export type PublishedState = StateHeader & StateScore & Partial<StateDetail>;

export function createLiveState(
  header: StateHeader,
  detail: StateDetail,
): LiveState {
  const score = replayPointLog(detail);
  return {
    ...header,
    sets: score.sets,
    currentGamePointsA: score.currentGamePointsA,
    currentGamePointsB: score.currentGamePointsB,
    inTiebreak: score.inTiebreak,
    server: score.server,
    status: detail.status,
    winner: detail.winner,
    ...pickPointLog(detail),
  };
}

/** Returns null when the publisher sent no point log. */
export function getPublishedPointLog(state: PublishedState): PointLog | null {
  const {format, firstServer, pointWinners} = state;
  if (
    format === undefined ||
    firstServer === undefined ||
    pointWinners === undefined
  ) {
    return null;
  }
  return {
    format,
    firstServer,
    pointWinners,
    isDoubles: state.isDoubles ?? false,
    serverChangeGameIndexes: state.serverChangeGameIndexes ?? [],
  };
}
