// Paths of the Wear OS Data Layer items that the watch writes.

/** The latest snapshot. The watch overwrites it and the phone never deletes it. */
export const LIVE_ITEM_PATH = '/live';

const OUTBOX_PATH_PREFIX = '/match/';

/** The `seq` segment keeps the deletion of one result from removing a newer one. */
export function getOutboxItemPath(matchId: string, seq: number): string {
  return `${OUTBOX_PATH_PREFIX}${matchId}/${seq}`;
}

export function isOutboxItemPath(path: string): boolean {
  return path.startsWith(OUTBOX_PATH_PREFIX);
}
