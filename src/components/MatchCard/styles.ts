import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  touchable: {borderRadius: radii.lg},
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  details: {flex: 1},
});
