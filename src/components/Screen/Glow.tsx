import {memo, type ReactElement, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../../theme';
import {styles} from './styles';

export const Glow = memo(function Glow(): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.glow}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 70"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={88}
            cy={0}
            r={70}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={70} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
