import {StyleSheet} from 'react-native';

import {colors, fonts} from '../../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 3},
  tile: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.neutral,
  },
  winTile: {backgroundColor: colors.win},
  initial: {fontFamily: fonts.black, fontSize: 11, lineHeight: 15},
});
