import type {MatchStatus} from './matchStatus';

export interface Revision {
  seq: number;
  status?: MatchStatus;
}

/**
 * Orders two revisions of one match. A higher `seq` is newer.
 *
 * Only the scoring device increments `seq`, so a phone that ends a disconnected
 * watch's match keeps it. At equal `seq`, an ended revision is therefore newer
 * than a running one, and the watch's next revision still replaces both.
 */
export function isNewerRevision(
  candidate: Revision,
  current: Revision,
): boolean {
  return getRevisionRank(candidate) > getRevisionRank(current);
}

/** Returns an integer that sorts revisions as `isNewerRevision` does. */
export function getRevisionRank({
  seq,
  status = 'in_progress',
}: Revision): number {
  return seq * 2 + (status === 'in_progress' ? 0 : 1);
}
