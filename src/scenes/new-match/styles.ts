import {StyleSheet} from 'react-native';

import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  nameFields: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  nameField: {flex: 1},
});
