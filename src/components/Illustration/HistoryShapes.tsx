import type {ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {colors} from '../../theme';
import {BallShapes} from './BallShapes';

export function HistoryShapes(): ReactElement {
  return (
    <G>
      <RowShapes />
      <Path
        d="M268 20h16v10a8 8 0 0 1-6 7.7V41h4v3h-12v-3h4v-3.3a8 8 0 0 1-6-7.7z"
        fill={colors.gold}
      />
      <Path
        d="M268 23h-4v4a5 5 0 0 0 5 5M284 23h4v4a5 5 0 0 1-5 5"
        fill="none"
        stroke={colors.gold}
        strokeWidth={2}
      />
      <G transform="translate(11 73) scale(0.93)" opacity={0.55}>
        <RowShapes />
        <BallShapes x={276} y={32} radius={12} isMuted />
      </G>
      <G transform="translate(22 143) scale(0.86)" opacity={0.25}>
        <RowShapes />
        <BallShapes x={276} y={32} radius={12} isMuted />
      </G>
    </G>
  );
}

function RowShapes(): ReactElement {
  return (
    <G>
      <Rect
        x={1}
        y={1}
        width={306}
        height={62}
        rx={18}
        fill={colors.surfaceRaised}
        stroke={colors.neutral}
      />
      <Rect x={18} y={17} width={120} height={10} rx={5} fill={colors.sideA} />
      <Rect
        x={18}
        y={37}
        width={84}
        height={10}
        rx={5}
        fill={colors.sideB}
        opacity={0.6}
      />
    </G>
  );
}
