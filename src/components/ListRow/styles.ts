import {StyleSheet} from 'react-native';
import {fonts, opacities, spacing} from '../../theme';

export const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  disabled: {opacity: opacities.disabled},
  texts: {flex: 1},
  value: {maxWidth: '42%', fontFamily: fonts.bold},
  chevron: {marginLeft: -spacing.sm, marginRight: -spacing.xs},
});
