import {StyleSheet} from 'react-native';

import {colors} from '../../theme';

export const LOGO_SIZE = 96;

export const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
