import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  qrPlaceholder: {alignItems: 'center', paddingTop: spacing.xxl},
  actions: {gap: spacing.xs, marginBottom: -spacing.sm},
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  /** The padding is the quiet zone that a scanner needs. */
  qrCode: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceInverse,
  },
  linkRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  previewCard: {gap: 0, padding: 0},
  previewScore: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  nameOffer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
