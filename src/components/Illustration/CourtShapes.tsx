import {type ReactElement, useId} from 'react';
import {Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';
import {colors} from '../../theme';
import {LogoShapes} from '../Logo';

export function CourtShapes(): ReactElement {
  const gradientId = useId();

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.28} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.9} />
        </LinearGradient>
      </Defs>
      <G stroke={colors.text} strokeOpacity={0.6} strokeWidth={1.4}>
        <Path d="M79 62H229L305 183H3Z" fill={`url(#${gradientId})`} />
        <Path
          d="M98 62L41 183M210 62L267 183M89.5 80H218.5M60 143H248M154 80V143"
          fill="none"
        />
      </G>
      <Path
        d="M45 106H263"
        stroke={colors.text}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <LogoShapes transform="translate(110 2) scale(0.92)" />
    </G>
  );
}
