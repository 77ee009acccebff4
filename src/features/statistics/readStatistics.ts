import {
  addMonths,
  calculateHistoryStatistics,
  type HeadToHead,
  type HistoryStatistics,
  listHeadToHeads,
} from '@wristpoint/domain';

import type {Database} from '../../data/sqlite/database';
import {listResultMetrics} from '../../data/sqlite/historyRepository';

export interface Period {
  /** "YYYY-MM". */
  lastMonth: string;
  /** The length in calendar months, or null for all time. */
  monthCount: number | null;
}

export async function readStatistics(
  database: Database,
  {lastMonth, monthCount}: Period,
): Promise<HistoryStatistics> {
  const firstMonth =
    monthCount === null ? undefined : addMonths(lastMonth, 1 - monthCount);
  const results = await listResultMetrics(database, {
    historyLimit: null,
    firstMonth,
  });
  return calculateHistoryStatistics(results, {firstMonth, lastMonth});
}

/** Returns the all-time record against one opponent, or null without a win, loss or draw. */
export async function readHeadToHead(
  database: Database,
  opponentKey: string,
): Promise<HeadToHead | null> {
  const results = await listResultMetrics(database, {
    historyLimit: null,
    opponentKey,
  });
  return listHeadToHeads(results)[0] ?? null;
}
