import {createScoreboard, type PublishedState, type Scoreboard} from '../match';
import {type SpectatorView, STALE_STATE_AGE_MS} from '../protocol';
import {countGamePoints, isSetPlayed, UNPLAYED_SET} from '../scoring';
import {getStateAgeMs, type LiveMatch} from './liveMatch';

/** `disconnected` is a match in progress whose stream is reconnecting or has stopped. */
export type MatchPhase =
  'notStarted' | 'live' | 'stale' | 'disconnected' | 'ended';

/** What a spectator sees at one moment, on the phone and on the web. */
export interface MatchProgress {
  phase: MatchPhase;
  scoreboard: Scoreboard;
  stateAgeMs: number;
  /** Null when the start time or the first state is missing. */
  durationMs: number | null;
}

const ZERO_SCORE_STATE: PublishedState = {
  matchId: '',
  seq: 0,
  ts: 0,
  sets: [UNPLAYED_SET],
  currentGamePointsA: 0,
  currentGamePointsB: 0,
  inTiebreak: false,
  server: 'A',
};

export function getMatchProgress(
  match: LiveMatch,
  nowMs: number,
): MatchProgress {
  const stateAgeMs = getStateAgeMs(match, nowMs);
  const scoreboard = getScoreboard(match.view);
  const phase = getPhase(match, scoreboard, stateAgeMs);
  const isClockRunning = phase !== 'ended' && match.connection !== 'stopped';
  const durationMs = getElapsedMs(match.view, isClockRunning ? stateAgeMs : 0);
  return {phase, scoreboard, stateAgeMs, durationMs};
}

export function hasPlayStarted(state: PublishedState): boolean {
  return countGamePoints(state) > 0 || state.sets.some(isSetPlayed);
}

/** Before the first state is published, the score is 0-0 and the server is unknown. */
function getScoreboard({state}: SpectatorView): Scoreboard {
  return state === null
    ? {...createScoreboard(ZERO_SCORE_STATE), server: null}
    : createScoreboard(state);
}

function getPhase(
  {view, connection}: LiveMatch,
  scoreboard: Scoreboard,
  stateAgeMs: number,
): MatchPhase {
  if (scoreboard.status !== 'in_progress') {
    return 'ended';
  }
  if (connection !== 'connected') {
    return 'disconnected';
  }
  if (view.state === null || !hasPlayStarted(view.state)) {
    return 'notStarted';
  }
  return stateAgeMs < STALE_STATE_AGE_MS ? 'live' : 'stale';
}

/** `state.ts` and `startedAt` both come from the scoring device's clock. */
function getElapsedMs(
  {state, startedAt}: SpectatorView,
  elapsedSinceStateMs: number,
): number | null {
  if (state === null || startedAt === null) {
    return null;
  }
  return state.ts - Date.parse(startedAt) + elapsedSinceStateMs;
}
