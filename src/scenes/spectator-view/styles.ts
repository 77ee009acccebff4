import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  codePill: {
    marginRight: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  code: {letterSpacing: 1.5},
});
