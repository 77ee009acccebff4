import type {HapticCue} from '@wristpoint/domain';
import {Vibration} from 'react-native';
import type {Haptics} from '../Haptics';

/** Alternating off and on durations, starting with off. The watch uses the same patterns. */
const VIBRATION_PATTERNS_MS: Record<HapticCue, number[]> = {
  pointA: [0, 40],
  pointB: [0, 40, 90, 40],
  game: [0, 220],
  set: [0, 700],
  undo: [0, 25, 50, 25, 50, 25],
};

export const haptics: Haptics = {
  playCue: cue => Vibration.vibrate(VIBRATION_PATTERNS_MS[cue]),
};
