import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  primaryRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  primaryButton: {flex: 1},
  menuButton: {
    width: sizes.button,
    height: sizes.button,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceRaised,
  },
});
