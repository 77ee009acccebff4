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
  buttonRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  // Sized by its label, because the countdown does not fit half of a small screen.
  button: {flexGrow: 1},
  landscapeContent: {flexDirection: 'row'},
  landscapeColumn: {flex: 1, justifyContent: 'space-between', gap: spacing.sm},
});
