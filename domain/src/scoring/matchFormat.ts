export const SPORTS = ['tennis', 'padel'] as const;
export type Sport = (typeof SPORTS)[number];

export const BEST_OF_VALUES = [1, 3, 5] as const;
export type BestOf = (typeof BEST_OF_VALUES)[number];

/** Sets to 6, 4 and 8 games. */
export const SET_TYPES = ['standard', 'short', 'pro'] as const;
export type SetType = (typeof SET_TYPES)[number];

/**
 * - `full`: played like the other sets.
 * - `super10`: a match tiebreak to 10 replaces the set.
 * - `tiebreak10`: a full set with a tiebreak to 10.
 * - `advantage`: a full set with no tiebreak.
 */
export const FINAL_SETS = [
  'full',
  'super10',
  'tiebreak10',
  'advantage',
] as const;
export type FinalSet = (typeof FINAL_SETS)[number];

/** `golden`, `silver` and `star` play a deciding point at the first, second and third deuce. */
export const DEUCE_MODES = ['advantage', 'golden', 'silver', 'star'] as const;
export type DeuceMode = (typeof DEUCE_MODES)[number];

export interface MatchFormat {
  bestOf: BestOf;
  setType: SetType;
  /** Applies to standard sets. Short and pro sets always have a tiebreak. */
  tiebreakAt6: boolean;
  finalSet: FinalSet;
  deuceMode: DeuceMode;
}

export const DEFAULT_FORMATS: Record<Sport, MatchFormat> = {
  tennis: {
    bestOf: 3,
    setType: 'standard',
    tiebreakAt6: true,
    finalSet: 'full',
    deuceMode: 'advantage',
  },
  padel: {
    bestOf: 3,
    setType: 'standard',
    tiebreakAt6: true,
    finalSet: 'full',
    deuceMode: 'golden',
  },
};

export function isDoublesByDefault(sport: Sport): boolean {
  return sport === 'padel';
}

/** True when the whole match is one match tiebreak. */
export function isTiebreakOnly(format: MatchFormat): boolean {
  return format.bestOf === 1 && format.finalSet === 'super10';
}
