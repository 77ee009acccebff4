import type {Side} from '../scoring';
import type {Scoreboard} from './scoreboard';

/**
 * Returns the large digits of `side`: its points while the match runs, then the sets
 * that it won, or its games if only one set was played.
 */
export function formatMainScore(
  {status, points, setColumns}: Scoreboard,
  side: Side,
): string {
  if (status === 'in_progress') {
    return points[side];
  }
  const [firstColumn] = setColumns;
  if (firstColumn !== undefined && setColumns.length === 1) {
    return String(firstColumn.values[side]);
  }
  return String(setColumns.filter(column => column.winner === side).length);
}
