import {
  getLocalMonth,
  type MatchSummary,
  type MonthTally,
  tallyOutcomes,
} from '@wristpoint/domain';
import {and, inArray, type SQL, sql} from 'drizzle-orm';

import type {Database} from './database';
import {
  createFilterCondition,
  type HistoryFilter,
  NEWEST_FIRST,
} from './historyFilter';
import {SUMMARY_COLUMNS} from './matchColumns';
import {matches} from './schema';
import type {SqlClient} from './sqlClient';

const PAGE_SIZE = 30;

/** The sort key of the first result of a page. */
export type HistoryCursor = Pick<MatchSummary, 'startedAt' | 'id'>;

export interface HistoryPage {
  /** Newest first. */
  results: MatchSummary[];
  /** One for each month of `results`. It counts the filtered results of all pages. */
  monthTallies: MonthTally[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

/** A null `cursor` reads the first page. */
export function readHistoryPage(
  database: Database,
  filter: HistoryFilter,
  cursor: HistoryCursor | null,
): Promise<HistoryPage> {
  const filterCondition = createFilterCondition(filter);
  const cursorCondition = cursor
    ? sql`(${matches.startedAt}, ${matches.id}) <= (${cursor.startedAt}, ${cursor.id})`
    : undefined;

  return database.runQuery(async client => {
    const rows = await client
      .select(SUMMARY_COLUMNS)
      .from(matches)
      .where(and(filterCondition, cursorCondition))
      .orderBy(...NEWEST_FIRST)
      .limit(PAGE_SIZE + 1);
    const results = rows.slice(0, PAGE_SIZE);
    const nextRow = rows[PAGE_SIZE];
    const months = [...new Set(results.map(getLocalMonth))];
    return {
      results,
      monthTallies: await selectMonthTallies(client, filterCondition, months),
      nextCursor: nextRow
        ? {startedAt: nextRow.startedAt, id: nextRow.id}
        : null,
    };
  });
}

async function selectMonthTallies(
  client: SqlClient,
  filterCondition: SQL | undefined,
  months: string[],
): Promise<MonthTally[]> {
  const rows = await client
    .select({month: matches.localMonth, outcome: matches.outcome})
    .from(matches)
    .where(and(filterCondition, inArray(matches.localMonth, months)));
  return months.map(month => ({
    month,
    ...tallyOutcomes(rows.filter(row => row.month === month)),
  }));
}
