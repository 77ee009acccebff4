import type {FinalSet, MatchFormat, PointLog, Side, Sport} from '../scoring';
import type {MatchStatus} from './matchStatus';
import {DEFAULT_SIDE_NAMES, MAX_NAME_LENGTH, type SideNames} from './sideName';
import {normalizeName} from './text';

export interface MatchSetup extends SideNames {
  sport: Sport;
  format: MatchFormat;
  isDoubles: boolean;
  firstServer: Side;
  /** Null when the user only keeps the score. */
  userSide: Side | null;
}

export interface MatchStart {
  matchId: string;
  startedAtMs: number;
  /** Minutes that local time is ahead of UTC: 60 in Madrid in winter. */
  utcOffsetMinutes: number;
}

/** A match on the device that scores it. */
export interface MatchState extends MatchSetup, MatchStart, PointLog {
  status: MatchStatus;
  winner: Side | null;
  /** Revision number. Every change increments it, including undo. */
  seq: number;
  changedAtMs: number;
  /** The time of each point in `pointWinners`. */
  pointTimesMs: number[];
  /** The rule that `format.finalSet` returns to when the super tiebreak is switched off. */
  fullFinalSet: FinalSet;
}

export function startMatch(setup: MatchSetup, start: MatchStart): MatchState {
  const {finalSet} = setup.format;
  return {
    ...setup,
    ...start,
    ...normalizeSideNames(setup),
    pointWinners: '',
    serverChangeGameIndexes: [],
    status: 'in_progress',
    winner: null,
    seq: 0,
    changedAtMs: start.startedAtMs,
    pointTimesMs: [],
    fullFinalSet: finalSet === 'super10' ? 'full' : finalSet,
  };
}

/** Normalizes both typed names. An empty name becomes the default. */
export function normalizeSideNames(names: SideNames): SideNames {
  return {
    sideAName:
      normalizeName(names.sideAName, MAX_NAME_LENGTH) || DEFAULT_SIDE_NAMES.A,
    sideBName:
      normalizeName(names.sideBName, MAX_NAME_LENGTH) || DEFAULT_SIDE_NAMES.B,
  };
}

/** Returns the next revision of `match`. */
export function reviseMatch(
  match: MatchState,
  changes: Partial<MatchState>,
  nowMs: number,
): MatchState {
  return {...match, ...changes, seq: match.seq + 1, changedAtMs: nowMs};
}
