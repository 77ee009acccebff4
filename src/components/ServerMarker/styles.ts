import {StyleSheet} from 'react-native';
import {colors, radii, shadows} from '../../theme';

export const styles = StyleSheet.create({
  marker: {
    borderRadius: radii.pill,
    backgroundColor: colors.win,
    boxShadow: shadows.server,
  },
});
