import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: {backgroundColor: colors.surfaceInverse},
  label: {flexShrink: 1},
});
