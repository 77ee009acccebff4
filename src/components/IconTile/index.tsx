import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type ColorName, colors} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {styles} from './styles';

type IconTileTone = 'accent' | 'gold';

interface IconTileProps {
  /** An icon, or the number of a step. */
  icon: IconName | number;
  tone?: IconTileTone;
  size?: 'regular' | 'large';
}

const TONE_COLORS: Record<IconTileTone, {fill: ColorName; content: ColorName}> =
  {
    accent: {fill: 'accentSurface', content: 'accentText'},
    gold: {fill: 'goldSurfaceRaised', content: 'gold'},
  };

const ICON_SIZES = {regular: 22, large: 32};

export function IconTile({
  icon,
  tone = 'accent',
  size = 'regular',
}: IconTileProps): ReactElement {
  const {fill, content} = TONE_COLORS[tone];

  return (
    <View style={[styles.tile, styles[size], {backgroundColor: colors[fill]}]}>
      {typeof icon === 'number' ? (
        <Text preset="bodyStrong" color={content}>
          {icon}
        </Text>
      ) : (
        <Icon name={icon} size={ICON_SIZES[size]} color={content} />
      )}
    </View>
  );
}
