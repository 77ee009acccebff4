import type {MatchFormat, SetType} from './matchFormat';

export interface SetRules {
  gamesToWin: number;
  /** Games of each side at which the tiebreak starts, or null for an advantage set. */
  tiebreakAtGames: number | null;
  tiebreakPointsToWin: number;
}

const GAMES_TO_WIN: Record<SetType, number> = {standard: 6, short: 4, pro: 8};

export function getSetRules(format: MatchFormat, setIndex: number): SetRules {
  const gamesToWin = GAMES_TO_WIN[format.setType];
  const isFinalSet = setIndex === format.bestOf - 1;

  switch (isFinalSet ? format.finalSet : 'full') {
    case 'super10':
      return {gamesToWin: 1, tiebreakAtGames: 0, tiebreakPointsToWin: 10};
    case 'tiebreak10':
      return {gamesToWin, tiebreakAtGames: gamesToWin, tiebreakPointsToWin: 10};
    case 'advantage':
      return {gamesToWin, tiebreakAtGames: null, tiebreakPointsToWin: 7};
    case 'full': {
      const hasTiebreak = format.tiebreakAt6 || format.setType !== 'standard';
      const tiebreakAtGames = hasTiebreak ? gamesToWin : null;
      return {gamesToWin, tiebreakAtGames, tiebreakPointsToWin: 7};
    }
  }
}
