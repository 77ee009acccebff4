import {getLocalStartTime, type MatchSummary} from '@wristpoint/domain';
import dayjs from 'dayjs';
import 'dayjs/locale/es';
import type {Translator} from './translator';

/** "8 Jan", "Fri 8 Jan", "Fri 8 Jan, 18:18" and "8 January 2027". */
type DateStyle = 'short' | 'weekday' | 'weekdayTime' | 'long';

/** Formats the start of a match in the time zone where it was played. */
export function formatMatchDate(
  match: Pick<MatchSummary, 'startedAt' | 'utcOffsetMinutes'>,
  style: DateStyle,
  translator: Translator,
): string {
  return formatLocalTime(getLocalStartTime(match), style, translator);
}

/** Formats "2027-01" as "January 2027". */
export function formatMonthTitle(
  month: string,
  translator: Translator,
): string {
  return formatLocalTime(month, 'monthTitle', translator);
}

/** Formats "2027-01" as "Jan". */
export function formatShortMonth(
  month: string,
  translator: Translator,
): string {
  return formatLocalTime(month, 'shortMonth', translator);
}

function formatLocalTime(
  localTime: string,
  pattern: DateStyle | 'monthTitle' | 'shortMonth',
  {language, translate}: Translator,
): string {
  return dayjs(localTime)
    .locale(language)
    .format(translate(`common.datePatterns.${pattern}`));
}
