// Each action returns `match` itself when it does not apply.
import {MAX_POINT_COUNT, replayPointLog, type Side} from '../scoring';
import {
  canEndEarly,
  type EarlyEnding,
  getEarlyEndingWinner,
} from './earlyEnding';
import {type MatchState, reviseMatch} from './matchState';
import {isFinishedStatus} from './matchStatus';

export const REOPEN_WINDOW_MS = 60_000;

export function scorePoint(
  match: MatchState,
  side: Side,
  nowMs: number,
): MatchState {
  if (
    match.status !== 'in_progress' ||
    match.pointWinners.length >= MAX_POINT_COUNT
  ) {
    return match;
  }
  const pointWinners = match.pointWinners + side;
  const pointTimesMs = [...match.pointTimesMs, nowMs];
  const {winner} = replayPointLog({...match, pointWinners});
  const status = winner === null ? 'in_progress' : 'completed';
  return reviseMatch(
    match,
    {pointWinners, pointTimesMs, status, winner},
    nowMs,
  );
}

/** Returns how much longer undo can reopen a finished match, or 0. */
export function getReopenTimeRemainingMs(
  match: MatchState,
  nowMs: number,
): number {
  if (!isFinishedStatus(match.status)) {
    return 0;
  }
  const elapsedMs = Math.max(0, nowMs - match.changedAtMs);
  return Math.max(0, REOPEN_WINDOW_MS - elapsedMs);
}

export function canUndo(match: MatchState, nowMs: number): boolean {
  return match.status === 'in_progress'
    ? match.pointWinners !== ''
    : getReopenTimeRemainingMs(match, nowMs) > 0;
}

/** Reverts an early ending, which keeps every point, or else removes the last point. */
export function undoLastAction(match: MatchState, nowMs: number): MatchState {
  if (!canUndo(match, nowMs)) {
    return match;
  }
  const hasEndedEarly =
    match.status !== 'in_progress' && match.status !== 'completed';
  const pointCount = match.pointWinners.length - (hasEndedEarly ? 0 : 1);
  return reviseMatch(
    match,
    {
      pointWinners: match.pointWinners.slice(0, pointCount),
      pointTimesMs: match.pointTimesMs.slice(0, pointCount),
      status: 'in_progress',
      winner: null,
    },
    nowMs,
  );
}

export function endMatchEarly(
  match: MatchState,
  ending: EarlyEnding,
  nowMs: number,
): MatchState {
  if (!canEndEarly(match)) {
    return match;
  }
  const winner = getEarlyEndingWinner(match, ending);
  return reviseMatch(match, {status: ending.status, winner}, nowMs);
}

export function discardMatch(match: MatchState, nowMs: number): MatchState {
  if (match.status !== 'in_progress') {
    return match;
  }
  return reviseMatch(match, {status: 'discarded'}, nowMs);
}

/** Closes a running match that a new one replaces: abandoned, or discarded if it has no point. */
export function closeReplacedMatch(
  match: MatchState,
  nowMs: number,
): MatchState {
  return canEndEarly(match)
    ? endMatchEarly(match, {status: 'abandoned'}, nowMs)
    : discardMatch(match, nowMs);
}
