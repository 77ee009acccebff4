import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../theme';

export const MAX_BAR_HEIGHT = 88;

export const styles = StyleSheet.create({
  sport: {gap: spacing.xs},
  sportTexts: {flexDirection: 'row', justifyContent: 'space-between'},
  sportTrack: {borderRadius: radii.pill, backgroundColor: colors.neutral},
  sportBar: {height: 6, borderRadius: radii.pill, backgroundColor: colors.win},

  chartCard: {gap: spacing.xs, paddingBottom: spacing.md},
  legend: {flexDirection: 'row', gap: spacing.md},
  chart: {minHeight: MAX_BAR_HEIGHT + 44},
  // BarChart's label containers are smaller than the text, and Android clips an unsized text to them.
  barCount: {width: 30, height: 18},
  monthLabel: {width: 40, alignSelf: 'center'},

  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {flex: 1},
  tileCard: {flexGrow: 1, gap: 2, padding: spacing.md},

  opponentHint: {padding: spacing.lg},
  opponentRow: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  opponent: {flex: 1, gap: spacing.xs},
  wideOpponent: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  opponentName: {flexShrink: 1},
  opponentTally: {minWidth: 40},
});
