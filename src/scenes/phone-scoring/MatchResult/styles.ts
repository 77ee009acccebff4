import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  outcomeCard: {flexGrow: 1, borderRadius: radii.xl},
  headline: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  iconCircle: {
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  goldCircle: {
    borderColor: colors.goldBorder,
    backgroundColor: colors.goldSurface,
  },
  landscapeContent: {flexDirection: 'row'},
  landscapeColumn: {flex: 1, justifyContent: 'space-between', gap: spacing.sm},
});
