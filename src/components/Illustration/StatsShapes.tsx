import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../theme';
import {BallShapes} from './BallShapes';

export function StatsShapes(): ReactElement {
  return (
    <G>
      <Rect
        x={1}
        y={1}
        width={306}
        height={158}
        rx={24}
        fill={colors.surface}
        stroke={colors.neutral}
      />
      <G fill="none" strokeWidth={12} strokeLinecap="round">
        <Circle cx={80} cy={80} r={46} stroke={colors.neutral} />
        <Path d="M80 34a46 46 0 1 1-39.8 69" stroke={colors.win} />
        <Path d="M166 126V98M214 126V70M262 126V34" stroke={colors.sideA} />
        <Path d="M182 126V84M230 126V96M278 126V106" stroke={colors.neutral} />
      </G>
      <BallShapes x={80} y={80} radius={18} isMuted />
    </G>
  );
}
