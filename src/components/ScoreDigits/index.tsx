import type {ReactElement} from 'react';
import {Animated} from 'react-native';
import {durationsMs} from '../../theme';
import {useChangeAnimation} from '../hooks/useChangeAnimation';
import {Text} from '../Text';

const LINE_HEIGHT_RATIO = 1.1;
const INITIAL_SCALE = 0.8;

interface ScoreDigitsProps {
  value: string;
  /** In dp. The digits fill their panel, so the system font scale does not enlarge them. */
  fontSize: number;
}

export function ScoreDigits({value, fontSize}: ScoreDigitsProps): ReactElement {
  const scale = useChangeAnimation(value, durationsMs.score).interpolate({
    inputRange: [0, 1],
    outputRange: [INITIAL_SCALE, 1],
  });

  return (
    <Animated.View style={{transform: [{scale}]}}>
      <Text
        preset="display"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO}}>
        {value}
      </Text>
    </Animated.View>
  );
}
