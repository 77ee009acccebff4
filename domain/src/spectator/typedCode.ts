import {
  normalizeSpectatorCode,
  SPECTATOR_CODE_ALPHABET,
  SPECTATOR_CODE_LENGTH,
} from '../protocol';

/** Reduces typed or pasted text to the characters that the code boxes show. */
export function sanitizeTypedCode(text: string): string {
  return Array.from(normalizeSpectatorCode(text))
    .filter(character => SPECTATOR_CODE_ALPHABET.includes(character))
    .slice(0, SPECTATOR_CODE_LENGTH)
    .join('');
}
