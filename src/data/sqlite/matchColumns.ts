// Selections from the matches table. A bare `select()` would also return the derived columns.
import {matches} from './schema';

/** Selects a MatchSummary. */
export const SUMMARY_COLUMNS = {
  id: matches.id,
  sport: matches.sport,
  sideAName: matches.sideAName,
  sideBName: matches.sideBName,
  userSide: matches.userSide,
  startedAt: matches.startedAt,
  endedAt: matches.endedAt,
  utcOffsetMinutes: matches.utcOffsetMinutes,
  status: matches.status,
  winner: matches.winner,
  sets: matches.sets,
};

/** Selects a MatchRecord. */
export const RECORD_COLUMNS = {
  ...SUMMARY_COLUMNS,
  source: matches.source,
  seq: matches.seq,
  updatedAt: matches.updatedAt,
  pointsA: matches.pointsA,
  pointsB: matches.pointsB,
  format: matches.format,
  isDoubles: matches.isDoubles,
  firstServer: matches.firstServer,
  pointWinners: matches.pointWinners,
  serverChangeGameIndexes: matches.serverChangeGameIndexes,
  notes: matches.notes,
  editedAt: matches.editedAt,
  deleted: matches.deleted,
};

/** Selects a ResultMetrics. */
export const METRICS_COLUMNS = {
  sport: matches.sport,
  localMonth: matches.localMonth,
  outcome: matches.outcome,
  opponentName: matches.opponentName,
  opponentKey: matches.opponentKey,
  playingTimeMs: matches.playingTimeMs,
  tiebreaksWon: matches.tiebreaksWon,
  tiebreaksPlayed: matches.tiebreaksPlayed,
};
