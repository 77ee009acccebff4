import {type Sport, SPORTS} from '../scoring';
import {groupBy} from './groupBy';
import {type HeadToHead, listHeadToHeads} from './headToHead';
import type {WinCount} from './matchStatistics';
import {listMonths} from './months';
import {type OutcomeTally, tallyOutcomes} from './outcomeTally';
import type {ResultMetrics} from './resultMetrics';

export interface SportTally extends OutcomeTally {
  sport: Sport;
}

export interface MonthTally extends OutcomeTally {
  month: string;
}

export interface MonthRange {
  /** Defaults to the month of the oldest result. */
  firstMonth?: string;
  lastMonth: string;
}

export interface HistoryStatistics {
  matchCount: number;
  overallTally: OutcomeTally;
  sportTallies: SportTally[];
  /** Every month of the range, oldest first, including months without a match. */
  monthTallies: MonthTally[];
  averageDurationMs: number | null;
  tiebreaks: WinCount;
  /** The most consecutive wins. A loss or draw ends a streak; an unfinished match does not. */
  bestStreak: number;
  headToHeads: HeadToHead[];
}

/** `results` are the matches that the user played within `range`, newest first. */
export function calculateHistoryStatistics(
  results: ResultMetrics[],
  range: MonthRange,
): HistoryStatistics {
  return {
    matchCount: results.length,
    overallTally: tallyOutcomes(results),
    sportTallies: SPORTS.map(sport => ({
      sport,
      ...tallyOutcomes(results.filter(result => result.sport === sport)),
    })),
    monthTallies: listMonthTallies(results, range),
    averageDurationMs: getAverageDurationMs(results),
    tiebreaks: {
      won: sumValues(results.map(result => result.tiebreaksWon)),
      played: sumValues(results.map(result => result.tiebreaksPlayed)),
    },
    bestStreak: getBestStreak(results),
    headToHeads: listHeadToHeads(results),
  };
}

function listMonthTallies(
  results: ResultMetrics[],
  {firstMonth, lastMonth}: MonthRange,
): MonthTally[] {
  const resultsByMonth = groupBy(results, result => result.localMonth);
  const [oldestMonth = lastMonth] = [...resultsByMonth.keys()].sort();
  return listMonths(firstMonth ?? oldestMonth, lastMonth).map(month => ({
    month,
    ...tallyOutcomes(resultsByMonth.get(month) ?? []),
  }));
}

function getAverageDurationMs(results: ResultMetrics[]): number | null {
  const durationsMs = results
    .map(result => result.playingTimeMs)
    .filter(durationMs => durationMs !== null);
  return durationsMs.length === 0
    ? null
    : sumValues(durationsMs) / durationsMs.length;
}

function getBestStreak(results: ResultMetrics[]): number {
  let bestStreak = 0;
  let streak = 0;
  for (const {outcome} of results) {
    if (outcome !== 'unfinished') {
      streak = outcome === 'win' ? streak + 1 : 0;
      bestStreak = Math.max(bestStreak, streak);
    }
  }
  return bestStreak;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
