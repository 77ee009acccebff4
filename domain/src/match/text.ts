export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Composes accents, collapses whitespace and control characters to one space, and trims. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

/** Normalizes a typed name and truncates it to `maxLength` code points. */
export function normalizeName(text: string, maxLength: number): string {
  return truncateCodePoints(normalizeLine(text), maxLength).trim();
}

/** Returns a form of `text` for comparison, without case, accents or extra spaces. */
export function foldText(text: string): string {
  return normalizeLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
