import dayjs from 'dayjs';
import type {ReactElement} from 'react';

import {useNow} from '../../src/components/hooks/useNow';

const REFRESH_INTERVAL_MS = 1000;

export function useClockTime(): string {
  return dayjs(useNow(REFRESH_INTERVAL_MS)).format('HH:mm');
}

export function Clock(): ReactElement {
  return <time>{useClockTime()}</time>;
}
