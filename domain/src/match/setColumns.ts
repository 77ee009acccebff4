import {
  type BySide,
  getSetLeader,
  isMatchTiebreak,
  isSetPlayed,
  type SetScore,
  type Side,
} from '../scoring';
import type {MatchStatus} from './matchStatus';

/** One set as a scoreboard draws it. */
export interface SetColumn {
  /** Games, or the points of a match tiebreak. */
  values: BySide<number>;
  /** Superscript tiebreak points. Null without a tiebreak and while it is in play. */
  tiebreakPoints: BySide<number> | null;
  /** Null for a set in play or cut short. */
  winner: Side | null;
  isInPlay: boolean;
}

export function listSetColumns(
  sets: SetScore[],
  status: MatchStatus,
): SetColumn[] {
  const isRunning = status === 'in_progress';
  const completedSetCount = sets.length - (status === 'completed' ? 0 : 1);
  const visibleSets = isRunning ? sets : sets.filter(isSetPlayed);

  return visibleSets.map((set, setIndex) => {
    const isCompleted = setIndex < completedSetCount;
    const isInPlay = isRunning && !isCompleted;
    const winner = isCompleted ? getSetLeader(set) : null;
    const tiebreakPoints = getTiebreakPoints(set);

    if (tiebreakPoints !== null && isMatchTiebreak(set)) {
      return {values: tiebreakPoints, tiebreakPoints: null, winner, isInPlay};
    }
    return {
      values: {A: set.gamesA, B: set.gamesB},
      tiebreakPoints: isInPlay ? null : tiebreakPoints,
      winner,
      isInPlay,
    };
  });
}

function getTiebreakPoints(set: SetScore): BySide<number> | null {
  if (set.tiebreakA === null || set.tiebreakB === null) {
    return null;
  }
  return {A: set.tiebreakA, B: set.tiebreakB};
}
