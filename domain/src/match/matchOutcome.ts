import {getOtherSide} from '../scoring';
import type {MatchSummary} from './matchRecord';
import {
  DEFAULT_SIDE_NAMES,
  getSideName,
  listPlayerNames,
  type SideNames,
} from './sideName';
import {foldText} from './text';

/** The result for the user. `scored` is a decided match in which the user did not play. */
export type MatchOutcome = 'win' | 'loss' | 'draw' | 'unfinished' | 'scored';

export function getMatchOutcome(
  match: Pick<MatchSummary, 'status' | 'winner' | 'userSide'>,
): MatchOutcome {
  if (match.winner === null) {
    return match.status === 'time_expired' ? 'draw' : 'unfinished';
  }
  if (match.userSide === null) {
    return 'scored';
  }
  return match.winner === match.userSide ? 'win' : 'loss';
}

/** Returns null when the user did not play or left the opponent's default name. */
export function getOpponentName(
  match: SideNames & Pick<MatchSummary, 'userSide'>,
): string | null {
  if (match.userSide === null) {
    return null;
  }
  const name = getSideName(match, getOtherSide(match.userSide));
  const isDefaultName =
    name.toLowerCase() === DEFAULT_SIDE_NAMES.B.toLowerCase();
  return isDefaultName ? null : name;
}

/** Returns a key that ignores case, accents, extra spaces and the order within a pair. */
export function getOpponentKey(opponentName: string): string {
  return listPlayerNames(foldText(opponentName)).sort().join('&');
}
