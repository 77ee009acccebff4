import {StyleSheet} from 'react-native';

import {colors, radii, shadows, spacing} from '../../theme';

export const PREVIEW_HEIGHT_DP = 196;

export const styles = StyleSheet.create({
  wallpaper: {padding: spacing.lg, overflow: 'hidden', borderRadius: radii.xl},
  widget: {
    minHeight: PREVIEW_HEIGHT_DP,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  header: {paddingVertical: spacing.sm},
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  rowTexts: {flex: 1},
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.neutral,
  },
  winBadge: {backgroundColor: colors.win},
  emptyMessage: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: spacing.xl,
  },
});
