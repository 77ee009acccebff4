import {
  type BySide,
  type ConnectionStatus,
  formatDuration,
  formatMainScore,
  getMatchProgress,
  type LiveMatch,
  type MatchPhase,
  MS_PER_MINUTE,
  type Scoreboard,
} from '@wristpoint/domain';
import type {TagProps} from '../components/Tag';
import type {Messages} from '../i18n';
import {
  formatMatchSummary,
  formatResult,
  formatStage,
  getDisplayNames,
  joinTextParts,
} from './matchText';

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

export function createMatchViewModel(
  match: LiveMatch,
  nowMs: number,
  messages: Messages,
): MatchViewModel {
  const {view, connection} = match;
  const {phase, scoreboard, stateAgeMs, durationMs} = getMatchProgress(
    match,
    nowMs,
  );
  const names = getDisplayNames(view, messages);
  const keyPoint = phase === 'disconnected' ? null : scoreboard.keyPoint;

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
    duration: durationMs === null ? null : formatDuration(durationMs),
    updateStatus: formatUpdateStatus(phase, stateAgeMs, messages),
    summary: formatMatchSummary(view, messages),
  };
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
