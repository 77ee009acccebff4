import {StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.neutral,
    boxShadow: shadows.overlay,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
});
