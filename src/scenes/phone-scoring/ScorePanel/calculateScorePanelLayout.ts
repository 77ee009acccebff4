import {spacing, typography} from '../../../theme';

const MAX_POINTS_FONT_SIZE = 160;
/** The widest score, "Ad", with a margin. */
const POINTS_WIDTH_EM = 1.7;
const POINTS_HEIGHT_EM = 1.1;
const MIN_REGULAR_PANEL = {width: 320, height: 220};
const SET_BOX_SIZES = {regular: 42, compact: 32};
/** Fits the server marker and half of a 24-character name, which then takes two lines. */
const MIN_NAME_WIDTH = 150;

export const SET_BOX_GAP = 6;

export interface PanelSize {
  width: number;
  height: number;
}

/** Sizes are in dp. */
interface ScorePanelLayout {
  isCompact: boolean;
  padding: number;
  setBoxSize: number;
  /** False when the sets leave too little width for the name, and go below the points. */
  areSetsBesideName: boolean;
  nameLineCount: number;
  pointsFontSize: number;
}

export function calculateScorePanelLayout(
  {width, height}: PanelSize,
  setCount: number,
  fontScale: number,
): ScorePanelLayout {
  const isCompact =
    width / fontScale < MIN_REGULAR_PANEL.width ||
    height < MIN_REGULAR_PANEL.height;
  const padding = isCompact ? spacing.md : spacing.lg;
  const setBoxSize = isCompact ? SET_BOX_SIZES.compact : SET_BOX_SIZES.regular;
  const nameWidth = width - 2 * padding - setCount * (setBoxSize + SET_BOX_GAP);
  const areSetsBesideName = nameWidth >= MIN_NAME_WIDTH * fontScale;
  const nameLineCount = areSetsBesideName ? 2 : 1;
  const nameHeight =
    nameLineCount * typography.bodyStrong.lineHeight * fontScale;
  const nameAndSetsHeight = areSetsBesideName
    ? Math.max(nameHeight, setBoxSize)
    : nameHeight + setBoxSize;
  // Android clips a text that is higher than its container.
  const pointsHeight = height - 2 * padding - nameAndSetsHeight;
  const pointsFontSize = Math.min(
    MAX_POINTS_FONT_SIZE,
    width / POINTS_WIDTH_EM,
    pointsHeight / POINTS_HEIGHT_EM,
  );

  return {
    isCompact,
    padding,
    setBoxSize,
    areSetsBesideName,
    nameLineCount,
    pointsFontSize: Math.max(setBoxSize, pointsFontSize),
  };
}
