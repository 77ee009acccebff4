import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {colors} from '../../theme';
import {BallShapes} from './BallShapes';

export function SearchShapes(): ReactElement {
  return (
    <G>
      <G strokeLinecap="round">
        <Path
          d="M50 34H258M34 62H274M66 90H242"
          stroke={colors.surfaceRaised}
          strokeWidth={12}
        />
        <Path d="M184 98L214 128" stroke={colors.accent} strokeWidth={16} />
      </G>
      <Circle
        cx={148}
        cy={62}
        r={48}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={7}
      />
      <BallShapes x={148} y={62} radius={24} />
    </G>
  );
}
