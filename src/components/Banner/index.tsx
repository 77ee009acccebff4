import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {styles} from './styles';

type BannerTone = 'warning' | 'info' | 'error';

interface BannerProps {
  tone: BannerTone;
  title: string;
  message?: string;
  /** Defaults to the icon of the tone. */
  icon?: IconName;
  action?: {label: string; onPress: () => void};
}

const TONES: Record<BannerTone, {color: ColorName; defaultIcon: IconName}> = {
  warning: {color: 'gold', defaultIcon: 'alert-outline'},
  info: {color: 'text', defaultIcon: 'information-outline'},
  error: {color: 'accentText', defaultIcon: 'alert-circle-outline'},
};

export function Banner({
  tone,
  title,
  message,
  icon,
  action,
}: BannerProps): ReactElement {
  const {color, defaultIcon} = TONES[tone];

  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <View
        accessible
        role={tone === 'info' ? 'status' : 'alert'}
        aria-live="polite"
        style={styles.texts}>
        <Text preset="bodyStrong">{title}</Text>
        {message !== undefined && (
          <Text preset="label" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}>
          <Text preset="labelStrong" color={color} align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
