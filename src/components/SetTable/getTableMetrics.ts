import type {TextPreset} from '../../theme';

export type SetTableSize = 'card' | 'live' | 'detail';

interface TableMetrics {
  namePreset: TextPreset;
  digitFontSize: number;
}

const METRICS: Record<SetTableSize, TableMetrics> = {
  card: {namePreset: 'bodyStrong', digitFontSize: 18},
  live: {namePreset: 'bodyStrong', digitFontSize: 20},
  detail: {namePreset: 'title', digitFontSize: 25},
};

const MAX_FULL_SIZE_COLUMN_COUNT = 3;

/** Reduces the font sizes of `size` where the columns would leave no room for the names. */
export function getTableMetrics(
  size: SetTableSize,
  columnCount: number,
  isNarrowScreen: boolean,
): TableMetrics {
  if (columnCount > MAX_FULL_SIZE_COLUMN_COUNT) {
    return isNarrowScreen
      ? {namePreset: 'captionStrong', digitFontSize: 15}
      : {namePreset: 'labelStrong', digitFontSize: 18};
  }
  return METRICS[isNarrowScreen ? 'card' : size];
}
