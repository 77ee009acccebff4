import type {WinCount} from '@wristpoint/domain';

/** Returns "3/7" for 3 won of 7 played. */
export function formatWinCount({won, played}: WinCount): string {
  return `${won}/${played}`;
}
