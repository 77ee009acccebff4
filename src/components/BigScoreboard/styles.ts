import {StyleSheet} from 'react-native';

import {colors, opacities, radii, sizes, spacing} from '../../theme';

export const PANEL_GAP = spacing.sm;
export const TOP_BAR_HEIGHT = sizes.touchTarget;

export const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  topBar: {
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.lg,
  },
  stage: {flex: 1},
  panels: {
    flex: 1,
    gap: PANEL_GAP,
    paddingHorizontal: PANEL_GAP,
    paddingBottom: PANEL_GAP,
  },
  dimmed: {opacity: opacities.dimmed},
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  nameRow: {flexDirection: 'row', alignItems: 'center'},
  name: {flex: 1},

  portraitBody: {
    flex: 1,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  portraitPoints: {flex: 1, justifyContent: 'center'},
  portraitSets: {flexDirection: 'row', justifyContent: 'center'},

  landscapePanel: {flexDirection: 'row', alignItems: 'center'},
  landscapeName: {flex: 1, paddingLeft: spacing.lg},
  landscapePoints: {alignSelf: 'stretch', flexDirection: 'row'},
  // The overlap hides the antialiased seam at the edge of the gradient.
  slantedEdge: {width: '17%', marginLeft: -1},
  landscapeDigits: {flex: 1, justifyContent: 'center', marginRight: '5%'},
});
