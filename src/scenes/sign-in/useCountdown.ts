import {MS_PER_SECOND} from '@wristpoint/domain';
import {useState} from 'react';

import {useNow} from '../../components/hooks/useNow';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts down by the clock, because timers pause while the user reads the email in another app. */
export function useCountdown(durationSeconds: number): Countdown {
  const nowMs = useNow(MS_PER_SECOND);
  const [startedAtMs, setStartedAtMs] = useState(nowMs);
  const elapsedSeconds = Math.max(
    0,
    Math.floor((nowMs - startedAtMs) / MS_PER_SECOND),
  );

  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restartCountdown: () => setStartedAtMs(Date.now()),
  };
}
