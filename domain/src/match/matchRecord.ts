import {
  countPointsWon,
  pickPointLog,
  type PointLog,
  type SetScore,
  type Side,
  type Sport,
} from '../scoring';
import {
  canEndEarly,
  type EarlyEnding,
  getEarlyEndingWinner,
} from './earlyEnding';
import {createLiveState, type LiveState} from './liveState';
import type {MatchSnapshot} from './matchSnapshot';
import type {MatchStatus} from './matchStatus';
import type {SideNames} from './sideName';

export const MAX_NOTES_LENGTH = 500;

/** The device on which a match was scored. */
export const MATCH_SOURCES = ['watch', 'phone'] as const;
export type MatchSource = (typeof MATCH_SOURCES)[number];

/** The fields of a stored match that lists need. Times are ISO 8601 in UTC. */
export interface MatchSummary extends SideNames {
  id: string;
  sport: Sport;
  userSide: Side | null;
  startedAt: string;
  endedAt: string | null;
  utcOffsetMinutes: number;
  status: MatchStatus;
  winner: Side | null;
  sets: SetScore[];
}

/** A match as the phone stores it. */
export interface MatchRecord extends MatchSummary, PointLog {
  source: MatchSource;
  seq: number;
  /** Time of the last change on the scoring device. */
  updatedAt: string;
  pointsA: number;
  pointsB: number;
  notes: string;
  /** Time of the last edit of the names or notes, or null if never edited. */
  editedAt: string | null;
  deleted: boolean;
}

export function createMatchRecord(
  snapshot: MatchSnapshot,
  source: MatchSource,
): MatchRecord {
  const {state} = snapshot;
  return {
    id: state.matchId,
    sport: snapshot.sport,
    sideAName: snapshot.sideAName,
    sideBName: snapshot.sideBName,
    userSide: snapshot.userSide,
    startedAt: snapshot.startedAt,
    endedAt: snapshot.endedAt,
    utcOffsetMinutes: snapshot.utcOffsetMinutes,
    status: state.status,
    winner: state.winner,
    sets: state.sets,
    ...pickPointLog(state),
    source,
    seq: state.seq,
    updatedAt: new Date(state.ts).toISOString(),
    pointsA: countPointsWon(state, 'A'),
    pointsB: countPointsWon(state, 'B'),
    notes: '',
    editedAt: null,
    deleted: false,
  };
}

export function getRecordLiveState(record: MatchRecord): LiveState {
  return createLiveState(
    {matchId: record.id, seq: record.seq, ts: Date.parse(record.updatedAt)},
    record,
  );
}

/**
 * Ends a running match at its last known score, without the scoring device, so `seq`
 * is unchanged (see `isNewerRevision`). A match with no point is discarded.
 */
export function endRecordEarly(
  record: MatchRecord,
  ending: EarlyEnding,
): MatchRecord {
  if (record.status !== 'in_progress') {
    return record;
  }
  if (!canEndEarly(record)) {
    return {...record, status: 'discarded'};
  }
  return {
    ...record,
    status: ending.status,
    winner: getEarlyEndingWinner(record, ending),
    endedAt: record.updatedAt,
  };
}
