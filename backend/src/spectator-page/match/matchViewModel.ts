import {
  type BySide,
  createScoreboard,
  formatDuration,
  MS_PER_MINUTE,
  type PublishedState,
  type Scoreboard,
  type Side,
  type SpectatorView,
  STALE_STATE_AGE_MS,
  UNPLAYED_SET,
} from '@wristpoint/domain';
import type {TagProps} from '../components/Tag';
import type {Messages} from '../i18n';
import {
  type ConnectionStatus,
  getStateAgeMs,
  type LiveMatch,
} from '../live/liveMatch';
import {
  formatMatchSummary,
  formatResult,
  formatStage,
  getDisplayNames,
  hasPlayStarted,
  joinTextParts,
} from './matchText';

/** `disconnected` is a match in progress whose stream is reconnecting or has stopped. */
type MatchPhase = 'notStarted' | 'live' | 'stale' | 'disconnected' | 'ended';

/** Everything that the score card and the big score draw. */
export interface MatchViewModel {
  phase: MatchPhase;
  connection: ConnectionStatus;
  names: BySide<string>;
  scoreboard: Scoreboard;
  /** The largest digits: the points of the game in play, or the final score. */
  mainScore: BySide<string>;
  statusTag: TagProps;
  /** The sport and the stage: "Padel · Set 2". */
  caption: string;
  keyPoint: string | null;
  result: string | null;
  duration: string | null;
  updateStatus: string;
  summary: string;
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

export function createMatchViewModel(
  match: LiveMatch,
  nowMs: number,
  messages: Messages,
): MatchViewModel {
  const {view, connection} = match;
  const stateAgeMs = getStateAgeMs(match, nowMs);
  const scoreboard = getScoreboard(view);
  const phase = getPhase(match, scoreboard, stateAgeMs);
  const names = getDisplayNames(view, messages);
  const keyPoint = phase === 'disconnected' ? null : scoreboard.keyPoint;
  const isClockRunning = phase !== 'ended' && connection !== 'stopped';

  return {
    phase,
    connection,
    names,
    scoreboard,
    mainScore: {
      A: formatMainScore(scoreboard, 'A'),
      B: formatMainScore(scoreboard, 'B'),
    },
    statusTag: getStatusTag(phase, messages),
    caption: joinTextParts([
      messages.sports[view.sport],
      formatStage(scoreboard, messages),
    ]),
    keyPoint: keyPoint && messages.keyPoints[keyPoint],
    result: formatResult(scoreboard, names, messages),
    duration: formatMatchDuration(view, isClockRunning ? stateAgeMs : 0),
    updateStatus: formatUpdateStatus(phase, stateAgeMs, messages),
    summary: formatMatchSummary(view, messages),
  };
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

function getStatusTag(phase: MatchPhase, messages: Messages): TagProps {
  switch (phase) {
    case 'ended':
      return {tone: 'neutral', label: messages.matchEnded};
    case 'disconnected':
      return {tone: 'neutral', label: messages.lastScore};
    default:
      return {tone: 'accent', label: messages.live};
  }
}

/** The final score is the count of sets won, or the score of the only set played. */
function formatMainScore(
  {status, points, setColumns}: Scoreboard,
  side: Side,
): string {
  if (status === 'in_progress') {
    return points[side];
  }
  if (setColumns.length > 1) {
    return String(setColumns.filter(column => column.winner === side).length);
  }
  return String(setColumns[0]?.values[side] ?? 0);
}

/** `state.ts` and `startedAt` both come from the scoring device's clock. */
function formatMatchDuration(
  {state, startedAt}: SpectatorView,
  elapsedSinceStateMs: number,
): string | null {
  if (state === null || startedAt === null) {
    return null;
  }
  return formatDuration(state.ts - Date.parse(startedAt) + elapsedSinceStateMs);
}

function formatUpdateStatus(
  phase: MatchPhase,
  stateAgeMs: number,
  messages: Messages,
): string {
  if (phase === 'notStarted') {
    return messages.waitingForFirstPoint;
  }
  const age = stateAgeMs < MS_PER_MINUTE ? null : formatDuration(stateAgeMs);
  if (phase === 'stale') {
    return joinTextParts([messages.waitingForUpdates, age]);
  }
  return age === null
    ? messages.updatedJustNow
    : messages.formatUpdatedAgo(age);
}
