import type {ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {colors} from '../../theme';
import {LogoShapes} from '../Logo';

const CHECK_MARK_PATH = 'M145 48l7 7 12-14';
const BLUETOOTH_OFF_PATH = 'M145 39l19 19M154 43v-6l6 6-3 3M147 55l7-7v11l6-5';

export function PairingShapes({
  isConnected,
}: {
  isConnected: boolean;
}): ReactElement {
  return (
    <G>
      <Rect
        x={38}
        y={13}
        width={45}
        height={70}
        rx={7}
        fill={colors.textSecondary}
      />
      <Rect x={44} y={25} width={33} height={46} fill={colors.background} />
      <G
        fill="none"
        stroke={isConnected ? colors.win : colors.gold}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d="M116 48h.5M127 48h.5M181 48h.5M192 48h.5" strokeWidth={3} />
        <Path
          d={isConnected ? CHECK_MARK_PATH : BLUETOOTH_OFF_PATH}
          strokeWidth={2.5}
        />
      </G>
      <LogoShapes transform="translate(211 10) scale(0.79)" />
    </G>
  );
}
