import {StyleSheet} from 'react-native';

import {radii, sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  intro: {gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm},
  note: {paddingHorizontal: spacing.xs},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
  },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
});
