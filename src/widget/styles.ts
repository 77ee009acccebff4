import type {FlexWidgetStyle} from 'react-native-android-widget';

import {colors, radii, spacing} from '../theme';
import {HEADER_HEIGHT_DP, VERTICAL_PADDING_DP} from './widgetLayout';

// `flex` is a LinearLayout weight. A length of 0 makes the view take only the remaining space.
export const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    paddingVertical: VERTICAL_PADDING_DP,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  header: {
    height: HEADER_HEIGHT_DP,
    flexDirection: 'row',
    alignItems: 'center',
  },
  logo: {width: 22, height: 22, marginRight: spacing.xs},
  divider: {width: 'match_parent', height: 1, backgroundColor: colors.border},
  row: {
    flex: 1,
    width: 'match_parent',
    height: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  rowTexts: {flex: 1, width: 0, marginHorizontal: spacing.sm},
  emptyMessage: {
    flex: 1,
    width: 'match_parent',
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.md,
  },
} satisfies Record<string, FlexWidgetStyle>;
