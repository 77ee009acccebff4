import {
  changeServer,
  closeReplacedMatch,
  discardMatch,
  endMatchEarly,
  type MatchState,
  scorePoint,
  toggleSuperTiebreak,
  undoLastAction,
} from '../match';
import {TEST_POINT_INTERVAL_MS} from './testMatch';

/** The action names that fixtures and generated matches use. */
export const MATCH_ACTIONS = [
  'pointA',
  'pointB',
  'undo',
  'changeServer',
  'toggleSuperTiebreak',
  'retireA',
  'retireB',
  'expireTime',
  'abandon',
  'discard',
  'replace',
] as const;
export type MatchAction = (typeof MATCH_ACTIONS)[number];

/** Applies `action` at `delayMs` after the last change of `match`. */
export function applyTestAction(
  match: MatchState,
  action: MatchAction,
  delayMs = TEST_POINT_INTERVAL_MS,
): MatchState {
  const nowMs = match.changedAtMs + delayMs;
  switch (action) {
    case 'pointA':
      return scorePoint(match, 'A', nowMs);
    case 'pointB':
      return scorePoint(match, 'B', nowMs);
    case 'undo':
      return undoLastAction(match, nowMs);
    case 'changeServer':
      return changeServer(match, nowMs);
    case 'toggleSuperTiebreak':
      return toggleSuperTiebreak(match, nowMs);
    case 'retireA':
      return endMatchEarly(match, {status: 'retired', retiredSide: 'A'}, nowMs);
    case 'retireB':
      return endMatchEarly(match, {status: 'retired', retiredSide: 'B'}, nowMs);
    case 'expireTime':
      return endMatchEarly(match, {status: 'time_expired'}, nowMs);
    case 'abandon':
      return endMatchEarly(match, {status: 'abandoned'}, nowMs);
    case 'discard':
      return discardMatch(match, nowMs);
    case 'replace':
      return closeReplacedMatch(match, nowMs);
  }
}

export function applyTestActions(
  match: MatchState,
  actions: MatchAction[],
): MatchState {
  return actions.reduce(
    (currentMatch, action) => applyTestAction(currentMatch, action),
    match,
  );
}
