import {StyleSheet} from 'react-native';

import {radii} from '../../../theme';

export const styles = StyleSheet.create({
  item: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  marker: {width: 8, height: 8, borderRadius: radii.pill},
  label: {flexShrink: 1},
});
