import {MS_PER_MINUTE} from '../durations';
import type {MatchSummary} from './matchRecord';

const MINUTES_PER_HOUR = 60;

/** Returns null for a running match. */
export function getDurationMs(
  match: Pick<MatchSummary, 'startedAt' | 'endedAt'>,
): number | null {
  if (match.endedAt === null) {
    return null;
  }
  return Math.max(0, Date.parse(match.endedAt) - Date.parse(match.startedAt));
}

export function roundToMinutes(durationMs: number): number {
  return Math.max(0, Math.round(durationMs / MS_PER_MINUTE));
}

/** Returns "58 min" or "1 h 25 min". The unit symbols are the same in English and Spanish. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = roundToMinutes(durationMs);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return hours === 0 ? `${minutes} min` : `${hours} h ${minutes} min`;
}

/** Returns the start as "YYYY-MM-DDTHH:mm" in the time zone where the match was played. */
export function getLocalStartTime(
  match: Pick<MatchSummary, 'startedAt' | 'utcOffsetMinutes'>,
): string {
  const localMs =
    Date.parse(match.startedAt) + match.utcOffsetMinutes * MS_PER_MINUTE;
  return new Date(localMs).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/** Returns "YYYY-MM" in the time zone where the match was played. */
export function getLocalMonth(
  match: Pick<MatchSummary, 'startedAt' | 'utcOffsetMinutes'>,
): string {
  return getLocalStartTime(match).slice(0, 'YYYY-MM'.length);
}
