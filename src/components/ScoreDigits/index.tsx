import type {ReactElement} from 'react';
import {Animated} from 'react-native';
import {type ColorName, durationsMs} from '../../theme';
import {useChangeAnimation} from '../hooks/useChangeAnimation';
import {Text} from '../Text';

const LINE_HEIGHT_RATIO = 1.1;
const INITIAL_SCALE = 0.8;

interface ScoreDigitsProps {
  value: string;
  /** In dp. The digits fill their panel, so the system font scale does not enlarge them. */
  fontSize: number;
  color?: ColorName;
}

export function ScoreDigits({
  value,
  fontSize,
  color,
}: ScoreDigitsProps): ReactElement {
  const scale = useChangeAnimation(value, durationsMs.score).interpolate({
    inputRange: [0, 1],
    outputRange: [INITIAL_SCALE, 1],
  });

  return (
    <Animated.View style={{transform: [{scale}]}}>
      <Text
        preset="display"
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={{fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO}}>
        {value}
      </Text>
    </Animated.View>
  );
}
