// Conditions over the history: the finished matches that the user has not deleted.
import {
  type BySide,
  createSearchLine,
  DEFAULT_SIDE_NAMES,
  SIDES,
  type Sport,
} from '@wristpoint/domain';
import {and, desc, eq, gte, inArray, type SQL, sql} from 'drizzle-orm';
import {QueryBuilder} from 'drizzle-orm/sqlite-core';

import {matches} from './schema';

interface HistorySearch {
  /** From `listSearchTerms`. A match must contain every term. */
  terms: string[];
  /** The translations that the user sees, and so searches for, instead of "Me" and "Opp". */
  defaultSideNames: BySide<string>;
}

/** An omitted field matches every result. */
export interface HistoryFilter {
  /** How many of the newest results the other fields apply to, or null for all. */
  historyLimit: number | null;
  matchId?: string;
  sport?: Sport;
  opponentKey?: string;
  /** The earliest local month, as "YYYY-MM". */
  firstMonth?: string;
  search?: HistorySearch;
}

/** SQLite uses the partial indexes of the history only for this literal condition. */
export const IS_IN_HISTORY = sql`${matches.endedAt} IS NOT NULL AND ${matches.deleted} = 0`;

export const NEWEST_FIRST = [desc(matches.startedAt), desc(matches.id)];

export function createFilterCondition(filter: HistoryFilter): SQL | undefined {
  const {historyLimit, matchId, sport, opponentKey, firstMonth, search} =
    filter;
  return and(
    IS_IN_HISTORY,
    historyLimit === null ? undefined : createLimitCondition(historyLimit),
    matchId === undefined ? undefined : eq(matches.id, matchId),
    sport === undefined ? undefined : eq(matches.sport, sport),
    opponentKey === undefined
      ? undefined
      : eq(matches.opponentKey, opponentKey),
    firstMonth === undefined ? undefined : gte(matches.localMonth, firstMonth),
    search === undefined ? undefined : createSearchCondition(search),
  );
}

function createLimitCondition(historyLimit: number): SQL {
  const newestIds = new QueryBuilder()
    .select({id: matches.id})
    .from(matches)
    .where(IS_IN_HISTORY)
    .orderBy(...NEWEST_FIRST)
    .limit(historyLimit);
  return inArray(matches.id, newestIds);
}

function createSearchCondition({
  terms,
  defaultSideNames,
}: HistorySearch): SQL | undefined {
  let searchText = sql`${matches.searchText}`;
  for (const side of SIDES) {
    const storedLine = createSearchLine(DEFAULT_SIDE_NAMES[side]);
    const translatedLine = createSearchLine(defaultSideNames[side]);
    searchText = sql`replace(${searchText}, ${storedLine}, ${translatedLine})`;
  }
  // Unlike LIKE, instr has no wildcards, so "%" and "_" stay text.
  return and(...terms.map(term => sql`instr(${searchText}, ${term}) > 0`));
}
