import type {MatchOutcome} from '../match';
import type {WinCount} from './matchStatistics';

/** Draws and unfinished matches count as neither. */
export interface OutcomeTally {
  won: number;
  lost: number;
}

export function tallyOutcomes(
  results: {outcome: MatchOutcome}[],
): OutcomeTally {
  return {
    won: results.filter(result => result.outcome === 'win').length,
    lost: results.filter(result => result.outcome === 'loss').length,
  };
}

/** Returns a rounded percentage, or null when nothing was played. */
export function getWinPercentage({won, played}: WinCount): number | null {
  return played === 0 ? null : Math.round((100 * won) / played);
}

/** Returns the wins as a percentage of the matches that have a winner, or null without one. */
export function getWinRate({won, lost}: OutcomeTally): number | null {
  return getWinPercentage({won, played: won + lost});
}
