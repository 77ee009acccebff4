import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {colors} from '../../theme';
import {BallShapes} from './BallShapes';

export function OfflineShapes(): ReactElement {
  return (
    <G>
      <G fill="none" strokeLinecap="round">
        <Path
          d="M80 44a106 106 0 0 1 148 0M100 65a77 77 0 0 1 108 0M120 86a48 48 0 0 1 68 0"
          stroke={colors.neutral}
          strokeWidth={13}
        />
        <Path d="M112 8L202 98" stroke={colors.accent} strokeWidth={9} />
      </G>
      <BallShapes x={154} y={116} radius={20} />
    </G>
  );
}
