import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  landscapeContent: {paddingBottom: 0},
  landscapePanels: {flexDirection: 'row', gap: spacing.md},
  landscapeDuration: {marginRight: spacing.md},
  statusLine: {
    // Fits two lines of text, so the panels keep their size from point to point.
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
