import type {ReactElement} from 'react';
import {Ellipse, G, Path} from 'react-native-svg';
import {colors} from '../../theme';
import {BallShapes} from './BallShapes';

/** A ball in the net. */
export function ErrorShapes(): ReactElement {
  return (
    <G>
      <Ellipse cx={154} cy={126} rx={140} ry={12} fill={colors.accentSurface} />
      <Path
        d="M46 48H262M46 66H262M46 84H262M46 102H262M64 30V112M82 30V112M100 30V112M118 30V112M136 30V112M154 30V112M172 30V112M190 30V112M208 30V112M226 30V112M244 30V112"
        stroke={colors.sideB}
        strokeOpacity={0.5}
        strokeWidth={1.5}
      />
      <Path d="M46 28H262" stroke={colors.text} strokeWidth={7} />
      <Path
        d="M44 20V122M264 20V122"
        stroke={colors.accent}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <BallShapes x={176} y={74} radius={24} />
    </G>
  );
}
