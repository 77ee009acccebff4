import {StyleSheet} from 'react-native';
import {fonts} from '../../theme';

export const TAG_HEIGHT = 22;
export const EDGE_WIDTH = 12;

/** The center overlaps each edge by 1 dp, so that pixel rounding leaves no gap. */
const CENTER_INSET = EDGE_WIDTH - 1;

export const styles = StyleSheet.create({
  tag: {
    minHeight: TAG_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 2,
  },
  edge: {position: 'absolute', top: 0, bottom: 0, width: EDGE_WIDTH},
  leftEdge: {left: 0},
  rightEdge: {right: 0},
  center: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: CENTER_INSET,
    right: CENTER_INSET,
  },
  label: {fontFamily: fonts.black},
});
