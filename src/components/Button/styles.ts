import {StyleSheet} from 'react-native';
import {colors, opacities, radii, shadows, sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  primary: {boxShadow: shadows.primaryButton},
  secondary: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.border,
  },
  destructive: {
    backgroundColor: colors.accentSurface,
    borderWidth: 1,
    borderColor: colors.heroBorder,
  },
  text: {minHeight: sizes.touchTarget},
  disabled: {opacity: opacities.disabled},
  label: {flexShrink: 1},
});
