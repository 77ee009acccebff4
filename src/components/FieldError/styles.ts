import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  error: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs},
  texts: {flex: 1},
});
