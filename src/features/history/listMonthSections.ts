import {
  getLocalMonth,
  groupBy,
  type MatchSummary,
  type MonthTally,
} from '@wristpoint/domain';

import type {HistoryPage} from '../../data/sqlite/readHistoryPage';

/** A section of a SectionList. */
export interface MonthSection {
  key: string;
  tally: MonthTally;
  data: MatchSummary[];
}

/** A month that spans several pages becomes one section. */
export function listMonthSections(pages: HistoryPage[]): MonthSection[] {
  const results = pages.flatMap(page => page.results);
  const tallies = pages.flatMap(page => page.monthTallies);
  const resultsByMonth = groupBy(results, getLocalMonth);
  const talliesByMonth = new Map(tallies.map(tally => [tally.month, tally]));
  return Array.from(talliesByMonth, ([month, tally]) => ({
    key: month,
    tally,
    data: resultsByMonth.get(month) ?? [],
  }));
}
