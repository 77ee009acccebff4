import {StyleSheet} from 'react-native';
import {colors, radii} from '../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignSelf: 'stretch', gap: 6},
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  highlightedBox: {
    borderColor: colors.accentText,
    boxShadow: `0 0 0 1px ${colors.accentText}`,
  },
});
