// Each correction returns `match` itself when it does not apply.
import {
  countGamePoints,
  countMatchGames,
  getLastSet,
  isSetPlayed,
  replayPointLog,
} from '../scoring';
import {type MatchState, reviseMatch} from './matchState';

/** Swaps the server from the start of the game in play. A second call in that game reverts it. */
export function changeServer(match: MatchState, nowMs: number): MatchState {
  if (match.status !== 'in_progress') {
    return match;
  }
  const gameIndex = countMatchGames(replayPointLog(match).sets);
  // Undo can leave corrections of later games behind. This one supersedes them.
  const earlierIndexes = match.serverChangeGameIndexes.filter(
    index => index < gameIndex,
  );
  const isReverting = match.serverChangeGameIndexes.includes(gameIndex);
  const serverChangeGameIndexes = isReverting
    ? earlierIndexes
    : [...earlierIndexes, gameIndex];
  return reviseMatch(match, {serverChangeGameIndexes}, nowMs);
}

/** True until the first point of the final set. */
export function canToggleSuperTiebreak(match: MatchState): boolean {
  if (match.status !== 'in_progress') {
    return false;
  }
  const score = replayPointLog(match);
  if (score.sets.length < match.format.bestOf) {
    return true;
  }
  return !isSetPlayed(getLastSet(score.sets)) && countGamePoints(score) === 0;
}

/** Switches the final set between a match tiebreak and a full set. */
export function toggleSuperTiebreak(
  match: MatchState,
  nowMs: number,
): MatchState {
  if (!canToggleSuperTiebreak(match)) {
    return match;
  }
  const finalSet =
    match.format.finalSet === 'super10' ? match.fullFinalSet : 'super10';
  return reviseMatch(match, {format: {...match.format, finalSet}}, nowMs);
}
