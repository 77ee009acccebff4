const CREATE_TABLES = [
  `CREATE TABLE matches (
    id TEXT PRIMARY KEY NOT NULL,
    source TEXT NOT NULL,
    seq INTEGER NOT NULL,
    sport TEXT NOT NULL,
    side_a_name TEXT NOT NULL,
    side_b_name TEXT NOT NULL,
    user_side TEXT,
    started_at TEXT NOT NULL,
    ended_at TEXT,
    updated_at TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    status TEXT NOT NULL,
    winner TEXT,
    sets TEXT NOT NULL,
    points_a INTEGER NOT NULL,
    points_b INTEGER NOT NULL,
    format TEXT NOT NULL,
    is_doubles INTEGER NOT NULL,
    first_server TEXT NOT NULL,
    point_winners TEXT NOT NULL,
    server_change_game_indexes TEXT NOT NULL,
    notes TEXT NOT NULL,
    edited_at TEXT,
    deleted INTEGER NOT NULL,
    local_month TEXT NOT NULL,
    outcome TEXT NOT NULL,
    opponent_name TEXT,
    opponent_key TEXT,
    playing_time_ms INTEGER,
    tiebreaks_won INTEGER NOT NULL,
    tiebreaks_played INTEGER NOT NULL,
    search_text TEXT NOT NULL
  )`,
  // With `search_text` in the index, a search reads only the rows that it finds.
  `CREATE INDEX matches_in_history ON matches (started_at, id, search_text)
    WHERE ended_at IS NOT NULL AND deleted = 0`,
  `CREATE INDEX matches_by_month ON matches (local_month)
    WHERE ended_at IS NOT NULL AND deleted = 0`,
  `CREATE INDEX matches_running ON matches (source, ended_at)
    WHERE ended_at IS NULL`,
  `CREATE INDEX matches_by_source ON matches (source, started_at)`,
  `CREATE TABLE discarded_matches (
    id TEXT PRIMARY KEY NOT NULL,
    seq INTEGER NOT NULL
  )`,
  `CREATE TABLE phone_autosave ("match" TEXT NOT NULL)`,
];

/**
 * The statements at index N upgrade `PRAGMA user_version` from N to N + 1.
 * Append new migrations; never edit a released one.
 */
export const MIGRATIONS: string[][] = [CREATE_TABLES];
