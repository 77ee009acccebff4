import {StyleSheet} from 'react-native';

import {fonts, spacing} from '../../../theme';

export const RING_SIZE = 124;

export const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  winRate: {lineHeight: 32},
  details: {flex: 1, gap: spacing.sm, paddingLeft: spacing.xs},
  tally: {fontFamily: fonts.black, fontSize: 18, lineHeight: 24},
});
