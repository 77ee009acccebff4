import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {colors} from '../../theme';

const UNSCALED_RADIUS = 29;

interface BallShapesProps {
  x: number;
  y: number;
  radius: number;
  isMuted?: boolean;
}

export function BallShapes({
  x,
  y,
  radius,
  isMuted = false,
}: BallShapesProps): ReactElement {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${radius / UNSCALED_RADIUS}) rotate(32)`}>
      <Circle r={UNSCALED_RADIUS} fill={isMuted ? colors.sideB : colors.win} />
      <Path
        d="M-21-20c15 9 15 31 0 40M21-20c-15 9-15 31 0 40"
        fill="none"
        stroke={isMuted ? colors.surfaceRaised : colors.text}
        strokeWidth={4}
      />
    </G>
  );
}
