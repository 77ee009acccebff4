import {SET_CELL_WIDTH_EM} from '../SetScoreCell/styles';

/** Fits the widest score, "Ad", and the slanted edge. */
export const POINTS_PANEL_WIDTH_EM = 1.9;
/** Fits half of a 24-character name, which then takes two lines, and the server marker. */
const NAME_WIDTH_EM = 9;
/** In landscape, the most that the sets take of the width beside the points. */
const MAX_SETS_WIDTH_FRACTION = 0.55;

/** Font sizes are in dp. */
export interface PanelLayout {
  isLandscape: boolean;
  nameFontSize: number;
  setFontSize: number;
  pointsFontSize: number;
}

/** Returns the largest font sizes at which one side fits a panel of `width` by `height` dp. */
export function calculatePanelLayout(
  width: number,
  height: number,
  setCount: number,
): PanelLayout {
  const setsWidthEm = SET_CELL_WIDTH_EM * setCount;
  const isLandscape = width > 2 * height;
  if (!isLandscape) {
    return {
      isLandscape,
      nameFontSize: Math.min(height * 0.08, width / NAME_WIDTH_EM),
      setFontSize: Math.min(height * 0.14, (width * 0.9) / setsWidthEm),
      pointsFontSize: Math.min(height * 0.52, width / POINTS_PANEL_WIDTH_EM),
    };
  }

  const pointsFontSize = Math.min(height * 0.9, width * 0.18);
  const remainingWidth = width - pointsFontSize * POINTS_PANEL_WIDTH_EM;
  const setFontSize = Math.min(
    pointsFontSize * 0.55,
    (remainingWidth * MAX_SETS_WIDTH_FRACTION) / setsWidthEm,
  );
  const nameFontSize = Math.min(
    pointsFontSize * 0.3,
    (remainingWidth - setFontSize * setsWidthEm) / NAME_WIDTH_EM,
  );
  return {isLandscape, nameFontSize, setFontSize, pointsFontSize};
}
