import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';
import {styles} from './styles';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon name={icon} />
    </Touchable>
  );
}
