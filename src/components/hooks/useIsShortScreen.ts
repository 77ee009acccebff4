import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT_DP = 740;

/** True when decorations would push a screen's content out of view. */
export function useIsShortScreen(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT_DP;
}
