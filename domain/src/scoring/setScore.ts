import {getLeadingSide, type Side} from './side';

export interface SetScore {
  gamesA: number;
  gamesB: number;
  /** Tiebreak points, or null until the first point of a tiebreak. */
  tiebreakA: number | null;
  tiebreakB: number | null;
}

export const UNPLAYED_SET: SetScore = {
  gamesA: 0,
  gamesB: 0,
  tiebreakA: null,
  tiebreakB: null,
};

export function countSetGames(set: SetScore): number {
  return set.gamesA + set.gamesB;
}

/** Counts completed games, which is also the index of the game in play. */
export function countMatchGames(sets: SetScore[]): number {
  return sets.reduce((total, set) => total + countSetGames(set), 0);
}

export function getSetLeader(set: SetScore): Side | null {
  return getLeadingSide(set.gamesA, set.gamesB);
}

export function countSetsWon(completedSets: SetScore[], side: Side): number {
  return completedSets.filter(set => getSetLeader(set) === side).length;
}

export function getLastSet(sets: SetScore[]): SetScore {
  return sets[sets.length - 1] ?? UNPLAYED_SET;
}

export function hasTiebreak(set: SetScore): boolean {
  return set.tiebreakA !== null;
}

/** True once a game or a tiebreak point of the set has been played. */
export function isSetPlayed(set: SetScore): boolean {
  return countSetGames(set) > 0 || hasTiebreak(set);
}

/** A match tiebreak has games 0-0 while in play and 1-0 once won. */
export function isMatchTiebreak(set: SetScore): boolean {
  return hasTiebreak(set) && countSetGames(set) <= 1;
}
