import {StyleSheet} from 'react-native';

import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  nameFields: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  nameField: {flex: 1},
  // The chips scroll to the edges of the screen, and their touch targets overlap the gaps.
  recentOpponents: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  recentOpponentsContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
  },
});
