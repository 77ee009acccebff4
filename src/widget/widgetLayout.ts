import type {WidgetSize} from '../services/WidgetHost';
import {spacing} from '../theme';
import {WIDGET_ROW_COUNT} from './widgetRows';

/** Lengths and font sizes are in dp. */
export interface WidgetLayout {
  hasHeader: boolean;
  padding: number;
  badgeSize: number;
  titleFontSize: number;
  detailsFontSize: number;
  scoreFontSize: number;
  rowHeight: number;
  /** A score with more characters is drawn below the title, instead of the details. */
  maxInlineScoreLength: number;
}

export const HEADER_HEIGHT_DP = 36;
export const VERTICAL_PADDING_DP = 4;

const MIN_REGULAR_ROW_HEIGHT_DP = 42;
const MIN_TITLE_WIDTH_DP = 92;
/** The mean width of a score's characters in Nunito, as a fraction of the font size. */
const SCORE_CHARACTER_WIDTH_RATIO = 0.5;

const REGULAR_METRICS = {
  padding: spacing.lg,
  badgeSize: 28,
  titleFontSize: 14,
  detailsFontSize: 12,
  scoreFontSize: 15,
};

const COMPACT_METRICS = {
  padding: spacing.md,
  badgeSize: 22,
  titleFontSize: 12,
  detailsFontSize: 10,
  scoreFontSize: 13,
};

/** Fits all rows into the widget: a low one loses the header first, then uses smaller text. */
export function getWidgetLayout({widthDp, heightDp}: WidgetSize): WidgetLayout {
  const contentHeight = heightDp - 2 * VERTICAL_PADDING_DP;
  const hasHeader =
    contentHeight >=
    HEADER_HEIGHT_DP + WIDGET_ROW_COUNT * MIN_REGULAR_ROW_HEIGHT_DP;
  const rowsHeight = contentHeight - (hasHeader ? HEADER_HEIGHT_DP : 0);
  const rowHeight = Math.floor(rowsHeight / WIDGET_ROW_COUNT);
  const metrics =
    rowHeight >= MIN_REGULAR_ROW_HEIGHT_DP ? REGULAR_METRICS : COMPACT_METRICS;

  const textWidth =
    widthDp - 2 * metrics.padding - metrics.badgeSize - 2 * spacing.sm;
  const scoreCharacterWidth =
    metrics.scoreFontSize * SCORE_CHARACTER_WIDTH_RATIO;
  const maxInlineScoreLength = Math.floor(
    (textWidth - MIN_TITLE_WIDTH_DP) / scoreCharacterWidth,
  );

  return {...metrics, hasHeader, rowHeight, maxInlineScoreLength};
}
