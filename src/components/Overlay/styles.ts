import {StyleSheet} from 'react-native';
import {colors} from '../../theme';

export const styles = StyleSheet.create({
  scrim: {flex: 1, alignItems: 'center', backgroundColor: colors.scrim},
  backdrop: {outlineStyle: 'solid', outlineWidth: 0},
  center: {justifyContent: 'center'},
  bottom: {justifyContent: 'flex-end'},
});
