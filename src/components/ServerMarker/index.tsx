import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';
import {styles} from './styles';

const NUMBERED_DIAMETER_RATIO = 1.5;

interface ServerMarkerProps {
  /** The serving player of a pair, or null in singles. */
  playerNumber: 1 | 2 | null;
  /** Diameter in singles. A numbered marker is larger. */
  size?: number;
}

/** Hidden from screen readers: the label of the scoreboard names the server. */
export function ServerMarker({
  playerNumber,
  size = 12,
}: ServerMarkerProps): ReactElement {
  const diameter =
    playerNumber === null ? size : size * NUMBERED_DIAMETER_RATIO;

  return (
    <View
      aria-hidden
      style={[styles.marker, {width: diameter, height: diameter}]}>
      {playerNumber !== null && (
        <Text
          preset="display"
          color="textInverse"
          align="center"
          allowFontScaling={false}
          style={{fontSize: size, lineHeight: diameter}}>
          {playerNumber}
        </Text>
      )}
    </View>
  );
}
