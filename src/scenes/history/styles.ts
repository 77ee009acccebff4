import {StyleSheet} from 'react-native';

import {colors, fonts, radii, sizes, spacing, typography} from '../../theme';

export const styles = StyleSheet.create({
  content: {gap: spacing.xs, paddingTop: 0},
  // Aligns the icon, not its touch target, with the edge of the cards.
  searchButton: {marginRight: -spacing.md},
  searchField: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
