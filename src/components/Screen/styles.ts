import {StyleSheet} from 'react-native';
import {colors, shadows, sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 150,
    pointerEvents: 'none',
  },
  column: {
    flex: 1,
    width: '100%',
    alignSelf: 'center',
  },
  limitedWidth: {maxWidth: sizes.maxContentWidth},
  fill: {flex: 1},
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  tabHeader: {paddingRight: spacing.lg},
  leadingTitle: {paddingLeft: spacing.md},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: {
    backgroundColor: colors.background,
    boxShadow: shadows.footer,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
