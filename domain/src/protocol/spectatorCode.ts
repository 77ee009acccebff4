export const SPECTATOR_CODE_LENGTH = 6;
export const SPECTATOR_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';

const CODE_PATTERN = /^[A-Z2-9]{6}$/;
const LINK_PATTERN = /\/s\/([a-z0-9-]+)/i;

/** Spaces, punctuation, and the invisible format characters that pasted text can contain. */
const SEPARATOR_PATTERN = /[\s\p{P}\p{Cf}]/gu;

/** Converts a typed code or a pasted link to code form. The result may still be invalid. */
export function normalizeSpectatorCode(input: string): string {
  const typedCode = LINK_PATTERN.exec(input)?.[1] ?? input;
  return typedCode
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replaceAll('0', 'O')
    .replaceAll('1', 'I');
}

export function isSpectatorCode(text: string): boolean {
  return CODE_PATTERN.test(text);
}

export function getSpectatorPagePath(code: string): string {
  return `/s/${code}`;
}
