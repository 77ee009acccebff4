import {
  type MatchOutcome,
  type OutcomeTally,
  roundToMinutes,
} from '@wristpoint/domain';

import {joinDetails} from '../../i18n/joinDetails';
import type {Translator} from '../../i18n/translator';

const MINUTES_PER_HOUR = 60;

/** Replaces a figure that has no data. */
export const NO_VALUE_TEXT = '–';

export function formatPercentage(percentage: number | null): string {
  return percentage === null ? NO_VALUE_TEXT : `${percentage}%`;
}

/** Returns "2 won · 1 lost". */
export function formatTally(
  {won, lost}: OutcomeTally,
  {translate}: Translator,
): string {
  return joinDetails([
    translate('history.won', {count: won}),
    translate('history.lost', {count: lost}),
  ]);
}

/** Returns "Recent form: Win, Loss, Win". */
export function formatRecentForm(
  outcomes: MatchOutcome[],
  {translate}: Translator,
): string {
  const outcomeNames = outcomes.map(outcome =>
    translate(`score.outcomes.${outcome}`),
  );
  return `${translate('stats.headToHead.recentForm')}: ${outcomeNames.join(', ')}`;
}

/** Returns "58 min" or "1 h 05". */
export function formatShortDuration(durationMs: number | null): string {
  if (durationMs === null) {
    return NO_VALUE_TEXT;
  }
  const totalMinutes = roundToMinutes(durationMs);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const paddedMinutes = String(totalMinutes % MINUTES_PER_HOUR).padStart(
    2,
    '0',
  );
  return hours === 0 ? `${totalMinutes} min` : `${hours} h ${paddedMinutes}`;
}
