import type {HapticCue} from '@wristpoint/domain';

/** The caption that stands in for each vibration. */
export const HAPTIC_LABELS: Record<HapticCue, string> = {
  pointA: 'One tick',
  pointB: 'Two ticks',
  game: 'Short pulse',
  set: 'Long pulse',
  undo: 'Three ticks',
};
