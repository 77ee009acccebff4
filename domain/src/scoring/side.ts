export const SIDES = ['A', 'B'] as const;
export type Side = (typeof SIDES)[number];

/** One value for each side. */
export type BySide<Value> = Record<Side, Value>;

export function getOtherSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

/** Returns the side with the higher count, or null when the counts are equal. */
export function getLeadingSide(countA: number, countB: number): Side | null {
  if (countA === countB) {
    return null;
  }
  return countA > countB ? 'A' : 'B';
}
