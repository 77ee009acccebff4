import type {MatchFormat} from './matchFormat';
import {getSetRules} from './setRules';
import {getLastSet, type SetScore, UNPLAYED_SET} from './setScore';
import type {Side} from './side';

/** The game or tiebreak in play. Points are counts: 3 is "40". */
export interface GameScore {
  currentGamePointsA: number;
  currentGamePointsB: number;
  inTiebreak: boolean;
}

export interface Score extends GameScore {
  format: MatchFormat;
  /** The completed sets, then the set in play. A won match has no set in play. */
  sets: SetScore[];
  /** The server of the next point. */
  server: Side;
  winner: Side | null;
}

/** Returns the score before the first point of a game in the last of `sets`. */
export function createGameStartScore(
  format: MatchFormat,
  sets: SetScore[],
  server: Side,
): Score {
  const {gamesA, gamesB} = getLastSet(sets);
  const {tiebreakAtGames} = getSetRules(format, sets.length - 1);
  return {
    format,
    sets,
    currentGamePointsA: 0,
    currentGamePointsB: 0,
    inTiebreak: gamesA === tiebreakAtGames && gamesB === tiebreakAtGames,
    server,
    winner: null,
  };
}

export function createInitialScore(
  format: MatchFormat,
  firstServer: Side,
): Score {
  return createGameStartScore(format, [UNPLAYED_SET], firstServer);
}

export function countGamePoints(game: GameScore): number {
  return game.currentGamePointsA + game.currentGamePointsB;
}

export function getCompletedSets(score: Score): SetScore[] {
  return score.winner === null ? score.sets.slice(0, -1) : score.sets;
}
