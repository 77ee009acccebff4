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
  /** The width that a row's title and score share. */
  textWidth: number;
}

interface ScoreLayout {
  /** False when the score is drawn below the title, instead of the details. */
  isInline: boolean;
  fontSize: number;
}

export const HEADER_HEIGHT_DP = 36;
export const VERTICAL_PADDING_DP = 4;

const MIN_REGULAR_ROW_HEIGHT_DP = 42;
const MIN_TITLE_WIDTH_DP = 92;
/** The mean width of a score's characters in Nunito. */
const SCORE_CHARACTER_WIDTH_EM = 0.5;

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

/** Fits all rows into the widget: a short one omits the header first, then uses smaller text. */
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

  return {...metrics, hasHeader, rowHeight, textWidth};
}

/** Estimates the width of `score`, because a widget cannot measure its text. */
export function getScoreLayout(
  score: string,
  {textWidth, scoreFontSize, detailsFontSize}: WidgetLayout,
): ScoreLayout {
  const widthEm = score.length * SCORE_CHARACTER_WIDTH_EM;
  if (widthEm * scoreFontSize + MIN_TITLE_WIDTH_DP <= textWidth) {
    return {isInline: true, fontSize: scoreFontSize};
  }
  const maxFontSize = Math.floor(textWidth / widthEm);
  return {isInline: false, fontSize: Math.min(detailsFontSize, maxFontSize)};
}
