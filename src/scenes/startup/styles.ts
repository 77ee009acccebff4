import {StyleSheet} from 'react-native';

import {colors} from '../../theme';

export const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
