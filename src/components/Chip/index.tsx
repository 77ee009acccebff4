import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {styles} from './styles';

interface ChipProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** When defined, the chip has the role `radio` instead of `button`. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  iconColor,
  trailingIcon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const color = isSelected ? 'textInverse' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={18} color={iconColor ?? color} />}
        <Text
          preset="labelStrong"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}
