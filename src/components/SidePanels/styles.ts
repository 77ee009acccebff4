import {StyleSheet} from 'react-native';
import {opacities, radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  panels: {flexDirection: 'row', gap: spacing.sm},
  dimmed: {opacity: opacities.dimmed},
  panel: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.lg,
  },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  name: {flexShrink: 1},
});
