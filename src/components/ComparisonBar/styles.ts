import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  texts: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  value: {minWidth: 40},
  label: {flex: 1},
  bar: {
    height: 6,
    flexDirection: 'row',
    gap: spacing.xs,
    borderRadius: radii.pill,
  },
  emptyBar: {backgroundColor: colors.neutral},
  segment: {borderRadius: radii.pill},
});
