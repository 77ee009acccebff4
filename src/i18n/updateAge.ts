import {MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE} from '@wristpoint/domain';
import type {Translator} from './translator';

/** Returns "Updated 4 min ago". A negative `ageMs`, caused by clock skew, counts as zero. */
export function formatUpdateAge(
  ageMs: number,
  {translate}: Translator,
): string {
  if (ageMs < MS_PER_MINUTE) {
    return translate('common.updated.justNow');
  }
  if (ageMs < MS_PER_HOUR) {
    return translate('common.updated.minutesAgo', {
      minutes: Math.floor(ageMs / MS_PER_MINUTE),
    });
  }
  if (ageMs < MS_PER_DAY) {
    return translate('common.updated.hoursAgo', {
      hours: Math.floor(ageMs / MS_PER_HOUR),
    });
  }
  return translate('common.updated.daysAgo', {
    count: Math.floor(ageMs / MS_PER_DAY),
  });
}
