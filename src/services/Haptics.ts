import type {HapticCue} from '@wristpoint/domain';

export interface Haptics {
  playCue(cue: HapticCue): void;
}
