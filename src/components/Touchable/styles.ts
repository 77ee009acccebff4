import {StyleSheet} from 'react-native';
import {opacities} from '../../theme';

export const styles = StyleSheet.create({
  touchable: {overflow: 'hidden'},
  pressed: {opacity: opacities.pressed},
});
