import {memo, type ReactElement, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {type GradientName, gradients} from '../../theme';
import {styles} from './styles';

interface GradientProps {
  name: GradientName;
  direction?: 'diagonal' | 'horizontal';
}

/** Fills its parent. A parent with a border radius needs `overflow: 'hidden'`. */
export const Gradient = memo(function Gradient({
  name,
  direction = 'diagonal',
}: GradientProps): ReactElement {
  const gradientId = useId();
  const stopColors = gradients[name];

  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2="1"
            y2={direction === 'diagonal' ? '1' : '0'}>
            {stopColors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (stopColors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
