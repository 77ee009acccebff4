import type {BySide, Side} from '../scoring';

export const MAX_WATCH_NAME_LENGTH = 12;
export const MAX_NAME_LENGTH = 24;

/** Stored in English in every language, and translated for display. */
export const DEFAULT_SIDE_NAMES: BySide<string> = {A: 'Me', B: 'Opp'};

/** Matches each player's part of a side name such as "Javi & Marta". */
const PLAYER_NAME_PATTERN = /[^&/+,]+/g;

export interface SideNames {
  sideAName: string;
  sideBName: string;
}

export function getSideName(names: SideNames, side: Side): string {
  return side === 'A' ? names.sideAName : names.sideBName;
}

export function listPlayerNames(sideName: string): string[] {
  const playerNames = sideName.match(PLAYER_NAME_PATTERN) ?? [];
  return playerNames.map(name => name.trim()).filter(name => name !== '');
}

/** Replaces one player of a side, ignoring case: "Me & Lucía" becomes "Alex & Lucía". */
export function replacePlayerName(
  sideName: string,
  playerName: string,
  replacement: string,
): string {
  return sideName.replace(PLAYER_NAME_PATTERN, part =>
    part.trim().toLowerCase() === playerName.toLowerCase()
      ? part.replace(part.trim(), () => replacement)
      : part,
  );
}
