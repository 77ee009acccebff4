import {StyleSheet} from 'react-native';
import {colors, fonts, spacing} from '../../theme';

export const styles = StyleSheet.create({
  table: {gap: 2},
  row: {flexDirection: 'row', alignItems: 'center'},
  name: {flex: 1, marginRight: spacing.xs, paddingVertical: 1},
  loserName: {color: colors.textSecondary, fontFamily: fonts.semiBold},
  points: {minWidth: 36},
});
