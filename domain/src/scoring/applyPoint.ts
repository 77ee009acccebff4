// The objects built for each point and each game list their fields, because object
// spread there makes a replay several times slower.
import {isDecidingPoint} from './deuce';
import {createGameStartScore, type Score} from './score';
import {getFirstServerOfGame} from './serveOrder';
import {getSetRules} from './setRules';
import {
  countSetsWon,
  getLastSet,
  type SetScore,
  UNPLAYED_SET,
} from './setScore';
import {getOtherSide, type Side} from './side';

const POINTS_TO_WIN_GAME = 4;
const WINNING_MARGIN = 2;

/** Returns the score after `side` wins a point, or `score` itself once the match is won. */
export function applyPoint(score: Score, side: Side): Score {
  if (score.winner !== null) {
    return score;
  }
  return score.inTiebreak
    ? applyTiebreakPoint(score, side)
    : applyGamePoint(score, side);
}

function applyGamePoint(score: Score, side: Side): Score {
  const pointsA = score.currentGamePointsA + (side === 'A' ? 1 : 0);
  const pointsB = score.currentGamePointsB + (side === 'B' ? 1 : 0);

  if (
    isDecidingPoint(score) ||
    isTargetWon(pointsA, pointsB, POINTS_TO_WIN_GAME)
  ) {
    return awardGame(score, getLastSet(score.sets), side);
  }
  return {
    format: score.format,
    sets: score.sets,
    currentGamePointsA: pointsA,
    currentGamePointsB: pointsB,
    inTiebreak: false,
    server: score.server,
    winner: null,
  };
}

function applyTiebreakPoint(score: Score, side: Side): Score {
  const tiebreakA = score.currentGamePointsA + (side === 'A' ? 1 : 0);
  const tiebreakB = score.currentGamePointsB + (side === 'B' ? 1 : 0);
  const set = {...getLastSet(score.sets), tiebreakA, tiebreakB};
  const rules = getSetRules(score.format, score.sets.length - 1);

  if (isTargetWon(tiebreakA, tiebreakB, rules.tiebreakPointsToWin)) {
    return awardGame(score, set, side);
  }
  const isServeChange = (tiebreakA + tiebreakB) % 2 === 1;
  return {
    ...score,
    sets: replaceLastSet(score.sets, set),
    currentGamePointsA: tiebreakA,
    currentGamePointsB: tiebreakB,
    server: isServeChange ? getOtherSide(score.server) : score.server,
  };
}

/** `score` is the score before the game's last point, and `set` is the set in play. */
function awardGame(score: Score, set: SetScore, side: Side): Score {
  const {format} = score;
  const {tiebreakA, tiebreakB} = set;
  const gamesA = set.gamesA + (side === 'A' ? 1 : 0);
  const gamesB = set.gamesB + (side === 'B' ? 1 : 0);
  const updatedSet = {gamesA, gamesB, tiebreakA, tiebreakB};
  const sets = replaceLastSet(score.sets, updatedSet);
  const nextServer = getOtherSide(getFirstServerOfGame(score));
  const {gamesToWin} = getSetRules(format, sets.length - 1);

  const isSetWon = score.inTiebreak || isTargetWon(gamesA, gamesB, gamesToWin);
  if (!isSetWon) {
    return createGameStartScore(format, sets, nextServer);
  }
  const isMatchWon = countSetsWon(sets, side) > format.bestOf / 2;
  if (!isMatchWon) {
    return createGameStartScore(format, [...sets, UNPLAYED_SET], nextServer);
  }
  return {...createGameStartScore(format, sets, nextServer), winner: side};
}

function isTargetWon(countA: number, countB: number, target: number): boolean {
  return (
    Math.max(countA, countB) >= target &&
    Math.abs(countA - countB) >= WINNING_MARGIN
  );
}

function replaceLastSet(sets: SetScore[], set: SetScore): SetScore[] {
  const updatedSets = sets.slice();
  updatedSets[sets.length - 1] = set;
  return updatedSets;
}
