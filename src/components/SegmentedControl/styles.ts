import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';

const TRACK_RADIUS = radii.md + spacing.xs;

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: TRACK_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: TRACK_RADIUS,
  },
  equalSegment: {flexBasis: 0, paddingHorizontal: spacing.md},
  selection: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInverse,
  },
});
