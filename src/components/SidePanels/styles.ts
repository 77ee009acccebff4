import {StyleSheet} from 'react-native';
import {opacities, radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  panels: {flexDirection: 'row', gap: spacing.sm},
  dimmed: {opacity: opacities.dimmed},
  panel: {
    flex: 1,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.lg,
  },
  nameRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  name: {flexShrink: 1},
});
