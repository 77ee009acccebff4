import type {Side} from '@wristpoint/domain';

// The values of RotaryFilter.kt.
export const ROTARY_THRESHOLD_DP = 96;
const IDLE_TIMEOUT_MS = 500;
const LOCKOUT_MS = 1500;

/** Returns the side that a rotation scores for, or null. `distanceDp` is negative upwards. */
type RotaryFilter = (distanceDp: number, timeMs: number) => Side | null;

/** Scores one point for one deliberate turn of the crown: up for side A, down for side B. */
export function createRotaryFilter(): RotaryFilter {
  let totalDistanceDp = 0;
  let rotationEndsAtMs = 0;
  let lockoutEndsAtMs = 0;

  return (distanceDp, timeMs) => {
    if (timeMs < lockoutEndsAtMs) {
      lockoutEndsAtMs = Math.max(lockoutEndsAtMs, timeMs + IDLE_TIMEOUT_MS);
      return null;
    }
    totalDistanceDp =
      timeMs < rotationEndsAtMs ? totalDistanceDp + distanceDp : distanceDp;
    rotationEndsAtMs = timeMs + IDLE_TIMEOUT_MS;
    if (Math.abs(totalDistanceDp) < ROTARY_THRESHOLD_DP) {
      return null;
    }
    lockoutEndsAtMs = timeMs + LOCKOUT_MS;
    return totalDistanceDp < 0 ? 'A' : 'B';
  };
}
