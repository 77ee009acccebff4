import type {Scoreboard, Side} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from '../Icon';
import {ServerMarker} from '../ServerMarker';
import {Text} from '../Text';
import {styles} from './styles';

const MARKER_SLOT_WIDTH_EM = 1.25;
const MARKER_SIZE_EM = 0.6;
/** Below this, Android clips the accent of "Á" on the first line. */
const LINE_HEIGHT_EM = 1.26;

interface SideNameProps {
  side: Side;
  name: string;
  scoreboard: Scoreboard;
  fontSize: number;
}

/** The marker's slot is always reserved, so the name does not move when the serve changes. */
export function SideName({
  side,
  name,
  scoreboard,
  fontSize,
}: SideNameProps): ReactElement {
  return (
    <View style={styles.nameRow}>
      <View style={{width: fontSize * MARKER_SLOT_WIDTH_EM}}>
        {scoreboard.server === side && (
          <ServerMarker
            playerNumber={scoreboard.doublesServerNumber}
            size={fontSize * MARKER_SIZE_EM}
          />
        )}
        {scoreboard.winner === side && (
          <Icon name="trophy" size={fontSize} color="gold" />
        )}
      </View>
      <Text
        preset="display"
        allowFontScaling={false}
        numberOfLines={3}
        style={[
          styles.name,
          {fontSize, lineHeight: fontSize * LINE_HEIGHT_EM},
        ]}>
        {name}
      </Text>
    </View>
  );
}
