import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  divider: {marginHorizontal: spacing.lg},
});
