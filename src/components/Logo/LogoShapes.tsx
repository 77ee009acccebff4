import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../theme';

/** The shapes of `assets/logo.svg`, in a 96 × 96 coordinate system. */
export function LogoShapes({transform}: {transform?: string}): ReactElement {
  return (
    <G transform={transform}>
      <Path
        d="M35 3h26a4 4 0 0 1 4 3l4 20H27l4-20a4 4 0 0 1 4-3zM35 93h26a4 4 0 0 0 4-3l4-20H27l4 20a4 4 0 0 0 4 3z"
        fill={colors.accent}
      />
      <Circle cx={48} cy={48} r={34} fill={colors.background} />
      <Rect x={81} y={41} width={6} height={14} rx={3} fill={colors.text} />
      <Circle cx={48} cy={48} r={29} fill={colors.win} />
      <Path
        d="M27 28c15 9 15 31 0 40M69 28c-15 9-15 31 0 40"
        fill="none"
        stroke={colors.text}
        strokeWidth={4}
        transform="rotate(32 48 48)"
      />
      <Circle
        cx={48}
        cy={48}
        r={31.5}
        fill="none"
        stroke={colors.background}
        strokeWidth={5}
      />
    </G>
  );
}
