import {StyleSheet} from 'react-native';

import {colors, fonts, radii, spacing} from '../../../theme';

const IMAGE_SIZE = 360;

export const styles = StyleSheet.create({
  offscreen: {
    position: 'absolute',
    bottom: 0,
    left: -10_000,
    pointerEvents: 'none',
  },
  image: {
    width: IMAGE_SIZE,
    minHeight: IMAGE_SIZE,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: colors.accent,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  date: {flex: 1},
  result: {gap: spacing.md},
  headline: {fontFamily: fonts.blackItalic, fontSize: 36, lineHeight: 42},
  scorePanel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.background,
  },
  wordmark: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
