import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  warning: {
    backgroundColor: colors.goldSurface,
    borderColor: colors.goldBorder,
  },
  info: {backgroundColor: colors.surfaceRaised, borderColor: colors.border},
  error: {
    backgroundColor: colors.accentSurface,
    borderColor: colors.heroBorder,
  },
  texts: {flex: 1, paddingVertical: spacing.md},
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
});
