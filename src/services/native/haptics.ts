import type {HapticCue} from '@wristpoint/domain';
import {Vibration} from 'react-native';
import type {Haptics} from '../Haptics';

/** Alternating off and on durations, starting with off. */
const VIBRATION_PATTERNS_MS: Record<HapticCue, number[]> = {
  pointA: [0, 30],
  pointB: [0, 30, 80, 30],
  game: [0, 150],
  set: [0, 500],
  undo: [0, 20, 50, 20, 50, 20],
};

export const haptics: Haptics = {
  playCue: cue => Vibration.vibrate(VIBRATION_PATTERNS_MS[cue]),
};
