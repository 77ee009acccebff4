import type {MatchChange} from '../../data/sqlite/upsertMatch';

/** Play has moved on from an older change, such as one that a reconnected watch delivers. */
const MAX_CHANGE_AGE_MS = 30_000;

/**
 * - `point`: what the last point won, then the score.
 * - `correction`: the score after an undo.
 * - `score`: the score alone.
 * - `result`: the winner and the sets.
 */
export type CallType = 'point' | 'correction' | 'score' | 'result';

/** Returns null for a change that an umpire would not announce. */
export function getCallType(
  {previous, current}: MatchChange,
  nowMs: number,
): CallType | null {
  if (
    current.deleted ||
    nowMs - Date.parse(current.updatedAt) > MAX_CHANGE_AGE_MS
  ) {
    return null;
  }
  if (current.status === 'discarded' || current.status === 'abandoned') {
    return null;
  }
  if (current.status !== 'in_progress') {
    return previous?.status === 'in_progress' ? 'result' : null;
  }

  const previousPoints = previous?.pointWinners ?? '';
  const isReopened = previous !== null && previous.status !== 'in_progress';
  if (isReopened || !current.pointWinners.startsWith(previousPoints)) {
    return 'correction';
  }
  return current.pointWinners === previousPoints ? null : 'point';
}
