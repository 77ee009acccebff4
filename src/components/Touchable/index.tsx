import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors} from '../../theme';
import {styles} from './styles';

/** A foreground ripple is drawn over gradients and clipped to the border radius. */
const RIPPLE = {color: colors.ripple, foreground: true};

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a Pressable with press feedback and a role. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      android_ripple={RIPPLE}
      style={({pressed}) => [
        styles.touchable,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}
