import {StyleSheet} from 'react-native';

import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  cardTitle: {flexGrow: 1},
  note: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
});
