import type {Language} from '@wristpoint/domain';

export interface Speech {
  /** Interrupts any current utterance. Rejects when no speech engine is available. */
  speakText(text: string, language: Language): Promise<void>;
  stopSpeaking(): Promise<void>;
}
