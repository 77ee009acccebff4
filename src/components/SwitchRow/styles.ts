import {StyleSheet} from 'react-native';
import {colors, radii} from '../../theme';

export const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.neutral,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: {backgroundColor: colors.text},
});
