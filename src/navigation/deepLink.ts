import {normalizeSpectatorCode} from '@wristpoint/domain';

export const HISTORY_LINK = 'wristpoint://history';

const MATCH_LINK_PATTERN = /^wristpoint:\/\/match\/([^/?#]+)/i;
const SPECTATOR_LINK_PATTERN = /^(?:wristpoint:\/|https?:\/\/[^/]+)\/s\/\w/i;

type DeepLink =
  | {kind: 'history'}
  | {kind: 'match'; matchId: string}
  | {kind: 'spectator'; code: string};

/** Returns null for a URL that names no screen. The screen validates the id or code. */
export function parseDeepLink(url: string): DeepLink | null {
  if (url.toLowerCase().startsWith(HISTORY_LINK)) {
    return {kind: 'history'};
  }
  if (SPECTATOR_LINK_PATTERN.test(url)) {
    return {kind: 'spectator', code: normalizeSpectatorCode(url)};
  }
  const matchId = MATCH_LINK_PATTERN.exec(url)?.[1];
  return matchId ? {kind: 'match', matchId: matchId.toLowerCase()} : null;
}
