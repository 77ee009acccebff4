import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrappingText: {flexShrink: 1},
  sideA: {backgroundColor: colors.sideA},
  sideB: {backgroundColor: colors.sideB},

  resultDetails: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },

  momentumCard: {gap: spacing.sm, paddingBottom: spacing.md},
  setLabels: {flexDirection: 'row', marginTop: spacing.xs},
  setLabel: {flexBasis: 0, minWidth: 40},

  legend: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },

  winnerBar: {width: 3, alignSelf: 'stretch', borderRadius: radii.pill},
  gameScore: {minWidth: 40},
  gameDetails: {flex: 1, gap: spacing.xs, paddingBottom: spacing.xs},
  gameHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  pointMarkers: {flexDirection: 'row', flexWrap: 'wrap', gap: 3},
  pointMarker: {width: 7, height: 7, borderRadius: radii.pill},
});
