import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {type ColorName, colors} from '../../theme';
import {Gradient} from '../Gradient';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {styles} from './styles';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

/** Describes a button that another component renders. */
export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'text',
  secondary: 'text',
  destructive: 'accentText',
  text: 'accentText',
};

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}>
      {variant === 'primary' && (
        <Gradient name="primary" direction="horizontal" />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={22} color={color} />}
      <Text
        preset="bodyStrong"
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
