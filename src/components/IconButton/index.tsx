import type {ReactElement} from 'react';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';
import {styles} from './styles';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} />
    </Touchable>
  );
}
