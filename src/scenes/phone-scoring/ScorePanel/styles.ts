import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../../theme';
import {SET_BOX_GAP} from './calculateScorePanelLayout';

export const styles = StyleSheet.create({
  panel: {flex: 1, borderRadius: radii.xl},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  name: {flex: 1},
  points: {flex: 1, justifyContent: 'center'},
  setBoxes: {flexDirection: 'row', justifyContent: 'center', gap: SET_BOX_GAP},
  setBox: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md - 2,
    backgroundColor: colors.panelInset,
  },
  currentSetBox: {backgroundColor: colors.surfaceInverse},
  tiebreakPoints: {marginBottom: spacing.md},
});
