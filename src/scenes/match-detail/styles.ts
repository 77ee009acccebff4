import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  sideA: {backgroundColor: colors.sideA},
  sideB: {backgroundColor: colors.sideB},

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
  pointMarkers: {flexDirection: 'row', flexWrap: 'wrap', gap: 3},
  pointMarker: {width: 7, height: 7, borderRadius: radii.pill},
});
