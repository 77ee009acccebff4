import type {MatchOutcome} from '../match';
import {groupBy} from './groupBy';
import {type OutcomeTally, tallyOutcomes} from './outcomeTally';
import type {ResultMetrics} from './resultMetrics';

const RECENT_OUTCOME_COUNT = 5;

export interface HeadToHead extends OutcomeTally {
  /** As spelled in the latest match. */
  opponentName: string;
  /** The latest wins, losses and draws, oldest first. */
  recentOutcomes: MatchOutcome[];
}

/**
 * `results` are ordered newest first. Returns the opponents by descending match count, then by
 * their latest match. Unfinished matches are excluded.
 */
export function listHeadToHeads(results: ResultMetrics[]): HeadToHead[] {
  const resultsByOpponent = groupBy(
    results.filter(result => result.outcome !== 'unfinished'),
    result => result.opponentKey,
  );
  return [...resultsByOpponent.values()]
    .sort((left, right) => right.length - left.length)
    .map(createHeadToHead)
    .filter(headToHead => headToHead !== null);
}

/** Returns null for the results without a named opponent. */
function createHeadToHead(results: ResultMetrics[]): HeadToHead | null {
  const opponentName = results[0]?.opponentName ?? null;
  if (opponentName === null) {
    return null;
  }
  return {
    opponentName,
    ...tallyOutcomes(results),
    recentOutcomes: results
      .slice(0, RECENT_OUTCOME_COUNT)
      .map(result => result.outcome)
      .reverse(),
  };
}
