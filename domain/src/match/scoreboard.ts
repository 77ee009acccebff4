import {
  type BySide,
  countSetGames,
  formatGamePoints,
  getAdvantageSide,
  getDoublesServerNumber,
  getKeyPoint,
  getLastSet,
  type KeyPoint,
  type Score,
  type Side,
} from '../scoring';
import type {PublishedState} from './liveState';
import type {MatchStatus} from './matchStatus';
import {listSetColumns, type SetColumn} from './setColumns';

export type GameType = 'game' | 'tiebreak' | 'matchTiebreak';

/** Everything that a live scoreboard draws, on the phone and on the web. */
export interface Scoreboard {
  status: MatchStatus;
  winner: Side | null;
  /** One-based number of the last set. */
  setNumber: number;
  setColumns: SetColumn[];
  gameType: GameType;
  points: BySide<string>;
  advantageSide: Side | null;
  /** Null once the match has ended. */
  server: Side | null;
  /** Null in singles and once the match has ended. */
  doublesServerNumber: 1 | 2 | null;
  keyPoint: KeyPoint | null;
}

export function createScoreboard(state: PublishedState): Scoreboard {
  const {status = 'in_progress', winner = null, format} = state;
  const isRunning = status === 'in_progress';
  const score: Score | null =
    isRunning && format !== undefined ? {...state, format, winner} : null;

  return {
    status,
    winner,
    setNumber: Math.max(1, state.sets.length),
    setColumns: listSetColumns(state.sets, status),
    gameType: getGameType(state),
    points: {A: formatGamePoints(state, 'A'), B: formatGamePoints(state, 'B')},
    advantageSide: isRunning ? getAdvantageSide(state) : null,
    server: isRunning ? state.server : null,
    doublesServerNumber:
      score !== null && state.isDoubles ? getDoublesServerNumber(score) : null,
    keyPoint: score === null ? null : getKeyPoint(score),
  };
}

function getGameType(state: PublishedState): GameType {
  if (!state.inTiebreak) {
    return 'game';
  }
  const gameCount = countSetGames(getLastSet(state.sets));
  return gameCount === 0 ? 'matchTiebreak' : 'tiebreak';
}
