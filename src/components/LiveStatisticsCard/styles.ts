import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../theme';

const MARKER_SIZE_DP = 20;

export const styles = StyleSheet.create({
  markers: {height: MARKER_SIZE_DP, flexDirection: 'row', gap: spacing.xs},
  marker: {width: MARKER_SIZE_DP, borderRadius: radii.pill},
  // A disc and a ring, so that color is not the only difference.
  sideA: {backgroundColor: colors.sideA},
  sideB: {borderWidth: 5, borderColor: colors.sideB},
});
