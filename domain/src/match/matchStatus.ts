export const FINISHED_STATUSES = [
  'completed',
  'retired',
  'time_expired',
  'abandoned',
] as const;
export type FinishedStatus = (typeof FINISHED_STATUSES)[number];

export const MATCH_STATUSES = [
  'in_progress',
  ...FINISHED_STATUSES,
  'discarded',
] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

/** True for the statuses of the matches that belong in the history. */
export function isFinishedStatus(
  status: MatchStatus,
): status is FinishedStatus {
  return status !== 'in_progress' && status !== 'discarded';
}
