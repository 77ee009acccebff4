import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {styles} from './styles';

export function Divider({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  return <View style={[styles.divider, style]} />;
}
