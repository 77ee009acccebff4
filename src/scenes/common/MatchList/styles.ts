import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  // The list extends over the padding of Screen, so that it scrolls from edge to edge.
  list: {flex: 1, marginHorizontal: -spacing.lg, marginBottom: -spacing.md},
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  header: {paddingTop: spacing.sm, paddingBottom: spacing.lg},
  monthHeader: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  row: {paddingBottom: spacing.md},
  footer: {flexGrow: 1},
});
