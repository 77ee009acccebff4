// Runs the cases of fixtures/scoring.json and fixtures/lifecycle.json (see fixtures/README.md).
import {
  createSnapshot,
  getDurationMs,
  getPointHapticCue,
  type MatchState,
} from '../match';
import {
  countSetsWon,
  formatGamePoints,
  formatSetScores,
  getCompletedSets,
  getDoublesServerNumber,
  getKeyPoint,
  getServiceCourt,
  isBreakPoint,
  type MatchFormat,
  replayPointLog,
  shouldChangeEnds,
  type Side,
  SIDES,
} from '../scoring';
import {
  applyTestAction,
  applyTestActions,
  type MatchAction,
} from './matchAction';
import {playTestMatch} from './testMatch';
import {createGamePoints} from './testPoints';

interface FixtureCase {
  format?: Partial<MatchFormat>;
  firstServer?: Side;
  games?: string;
  points?: string;
  actions?: MatchAction[];
  lastActionDelayMs?: number;
}

export function playFixtureCase({
  format,
  firstServer = 'A',
  games = '',
  points = '',
  actions = [],
  lastActionDelayMs,
}: FixtureCase): MatchState {
  const pointWinners = (createGamePoints(games) + points).replaceAll(' ', '');
  const match = applyTestActions(
    playTestMatch(pointWinners, {format, firstServer}),
    actions.slice(0, -1),
  );
  const lastAction = actions.at(-1);
  return lastAction === undefined
    ? match
    : applyTestAction(match, lastAction, lastActionDelayMs);
}

/** Returns the actual value of every key that a case's `expected` can have. */
export function getFixtureValues(match: MatchState) {
  const score = replayPointLog(match);
  const completedSets = getCompletedSets(score);
  return {
    sets: formatSetScores(score.sets),
    setsWon: SIDES.map(side => countSetsWon(completedSets, side)).join('-'),
    game: SIDES.map(side => formatGamePoints(score, side)).join('-'),
    inTiebreak: score.inTiebreak,
    server: score.server,
    doublesServerNumber: getDoublesServerNumber(score),
    serviceCourt: getServiceCourt(score),
    shouldChangeEnds: shouldChangeEnds(score),
    isBreakPoint: isBreakPoint(score),
    keyPoint: getKeyPoint(score),
    status: match.status,
    winner: match.winner,
    seq: match.seq,
    serverChangeGameIndexes: match.serverChangeGameIndexes,
    finalSet: match.format.finalSet,
    pointCount: match.pointWinners.length,
    durationMs: getDurationMs(createSnapshot(match)),
    hapticCue: getPointHapticCue(match),
  };
}
