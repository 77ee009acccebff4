import {StyleSheet} from 'react-native';

import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  content: {paddingTop: 0},
  tabContent: {paddingTop: spacing.xl},
  hero: {alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs},
  buttons: {gap: spacing.xs},
});
