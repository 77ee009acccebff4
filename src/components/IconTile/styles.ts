import {StyleSheet} from 'react-native';
import {radii} from '../../theme';

export const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  regular: {width: 40, height: 40, borderRadius: radii.md},
  large: {width: 64, height: 64, borderRadius: radii.lg},
});
