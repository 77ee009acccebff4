import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from '../../theme';

export const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '84%',
    borderWidth: 1,
    borderRadius: radii.xl,
    borderColor: colors.neutral,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  scrollView: {flexGrow: 0},
  content: {gap: spacing.sm, padding: spacing.xl},
  message: {marginBottom: spacing.md},
});
