import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from '../../theme';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  plain: {borderColor: colors.border},
  hero: {
    borderRadius: radii.xl,
    borderColor: colors.heroBorder,
    boxShadow: shadows.hero,
  },
  gold: {borderColor: colors.goldBorder},
});
