import {
  createMatchRecord,
  createSnapshot,
  type MatchRecord,
} from '@wristpoint/domain';
import dayjs from 'dayjs';

import {playSampleMatch} from './sampleMatch';
import {getPastMatchId, type PastMatch} from './season';

const END_HOUR = 20;

/** Keeps today's match earlier than a scenario's running match. */
const MIN_AGE_HOURS = 3;

export function createPastRecord(
  sample: PastMatch,
  index: number,
): MatchRecord {
  const day = dayjs().subtract(sample.daysAgo, 'day').startOf('day');
  const lastPointAtMs = Math.min(
    day.hour(END_HOUR).valueOf(),
    dayjs().subtract(MIN_AGE_HOURS, 'hour').valueOf(),
  );
  const match = playSampleMatch(sample, {
    matchId: getPastMatchId(index),
    lastPointAtMs,
    seed: index + 1,
  });
  return {
    ...createMatchRecord(createSnapshot(match), 'watch'),
    notes: sample.notes ?? '',
  };
}
