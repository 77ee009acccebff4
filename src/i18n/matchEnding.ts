import {
  formatDuration,
  getDurationMs,
  type MatchStatus,
  type MatchSummary,
} from '@wristpoint/domain';
import type {Translator} from './translator';

/** Returns null unless `status` is an early ending. */
export function formatEarlyEnding(
  status: MatchStatus,
  {translate}: Translator,
): string | null {
  switch (status) {
    case 'retired':
    case 'time_expired':
    case 'abandoned':
      return translate(`score.earlyEndings.${status}`);
    default:
      return null;
  }
}

/** Returns the early ending if there is one, else the duration. Null for a running match. */
export function formatMatchEnding(
  match: Pick<MatchSummary, 'status' | 'startedAt' | 'endedAt'>,
  translator: Translator,
): string | null {
  const durationMs = getDurationMs(match);
  const duration = durationMs === null ? null : formatDuration(durationMs);
  return formatEarlyEnding(match.status, translator) ?? duration;
}
