import {StyleSheet} from 'react-native';
import {fonts, spacing} from '../../theme';

export const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center'},
  // Android clips italic glyphs that extend past the text bounds.
  appName: {fontFamily: fonts.blackItalic, paddingHorizontal: spacing.xs},
});
