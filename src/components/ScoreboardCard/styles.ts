import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  card: {padding: spacing.md, borderRadius: radii.xl},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  stage: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  stageText: {flexShrink: 1},
  score: {gap: spacing.md},
  sets: {paddingHorizontal: spacing.xs},
  footer: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  duration: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
