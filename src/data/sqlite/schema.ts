// The tables as the queries see them. `migrations.ts` creates them.
import type {
  MatchFormat,
  MatchOutcome,
  MatchSource,
  MatchState,
  MatchStatus,
  SetScore,
  Side,
  Sport,
} from '@wristpoint/domain';
import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const matches = sqliteTable('matches', {
  id: text('id').primaryKey(),
  source: text('source').$type<MatchSource>().notNull(),
  seq: integer('seq').notNull(),
  sport: text('sport').$type<Sport>().notNull(),
  sideAName: text('side_a_name').notNull(),
  sideBName: text('side_b_name').notNull(),
  userSide: text('user_side').$type<Side>(),
  startedAt: text('started_at').notNull(),
  endedAt: text('ended_at'),
  updatedAt: text('updated_at').notNull(),
  utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  status: text('status').$type<MatchStatus>().notNull(),
  winner: text('winner').$type<Side>(),
  sets: text('sets', {mode: 'json'}).$type<SetScore[]>().notNull(),
  pointsA: integer('points_a').notNull(),
  pointsB: integer('points_b').notNull(),
  format: text('format', {mode: 'json'}).$type<MatchFormat>().notNull(),
  isDoubles: integer('is_doubles', {mode: 'boolean'}).notNull(),
  firstServer: text('first_server').$type<Side>().notNull(),
  pointWinners: text('point_winners').notNull(),
  serverChangeGameIndexes: text('server_change_game_indexes', {mode: 'json'})
    .$type<number[]>()
    .notNull(),
  notes: text('notes').notNull(),
  editedAt: text('edited_at'),
  deleted: integer('deleted', {mode: 'boolean'}).notNull(),

  // `writeMatches` derives these from the columns above, for History and Stats.
  localMonth: text('local_month').notNull(),
  outcome: text('outcome').$type<MatchOutcome>().notNull(),
  opponentName: text('opponent_name'),
  opponentKey: text('opponent_key'),
  playingTimeMs: integer('playing_time_ms'),
  tiebreaksWon: integer('tiebreaks_won').notNull(),
  tiebreaksPlayed: integer('tiebreaks_played').notNull(),
  searchText: text('search_text').notNull(),
});

/** Tombstones, so that a late snapshot cannot restore a discarded match. */
export const discardedMatches = sqliteTable('discarded_matches', {
  id: text('id').primaryKey(),
  seq: integer('seq').notNull(),
});

/** At most one row: the latest match that was scored on this phone. */
export const phoneAutosave = sqliteTable('phone_autosave', {
  match: text('match', {mode: 'json'}).$type<MatchState>().notNull(),
});
