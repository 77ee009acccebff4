import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  container: {gap: spacing.xl, paddingVertical: spacing.sm},
  centered: {flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xxl},
  texts: {alignItems: 'center', gap: spacing.sm},
  message: {maxWidth: 320},
  action: {minWidth: 240, alignSelf: 'center'},
});
