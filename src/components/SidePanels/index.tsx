import {
  formatMainScore,
  type Scoreboard,
  type SideNames,
  SIDES,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {formatSideName} from '../../i18n/sideNames';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {TextPreset} from '../../theme';
import {Gradient} from '../Gradient';
import {useIsNarrowScreen} from '../hooks/useIsNarrowScreen';
import {Icon} from '../Icon';
import {ScoreDigits} from '../ScoreDigits';
import {ServerMarker} from '../ServerMarker';
import {Text} from '../Text';
import {styles} from './styles';

const MAX_FONT_SIZE_DP = 96;
/** At this ratio the widest score, "Ad", fits a panel. */
const FONT_SIZE_PER_WINDOW_WIDTH = 0.25;

/** Longer names wrap, and use a smaller font so that no word is split. */
const MAX_SINGLE_LINE_NAME_LENGTH = 13;

interface SidePanelsProps {
  names: SideNames;
  scoreboard: Scoreboard;
  isDimmed: boolean;
}

export function SidePanels({
  names,
  scoreboard,
  isDimmed,
}: SidePanelsProps): ReactElement {
  const translator = useTranslator();
  const namePreset = getNamePreset(names, useIsNarrowScreen());
  const {width} = useWindowDimensions();
  const fontSize = Math.min(
    MAX_FONT_SIZE_DP,
    width * FONT_SIZE_PER_WINDOW_WIDTH,
  );

  return (
    <View style={[styles.panels, isDimmed && styles.dimmed]}>
      {SIDES.map(side => (
        <View key={side} style={styles.panel}>
          <Gradient name={`side${side}`} />
          <View style={styles.nameRow}>
            {scoreboard.server === side && (
              <ServerMarker playerNumber={scoreboard.doublesServerNumber} />
            )}
            {scoreboard.winner === side && (
              <Icon name="trophy" size={18} color="gold" />
            )}
            <Text preset={namePreset} align="center" style={styles.name}>
              {formatSideName(names, side, translator)}
            </Text>
          </View>
          <ScoreDigits
            value={formatMainScore(scoreboard, side)}
            fontSize={fontSize}
          />
        </View>
      ))}
    </View>
  );
}

function getNamePreset(names: SideNames, isNarrowScreen: boolean): TextPreset {
  const maxNameLength = Math.max(
    names.sideAName.length,
    names.sideBName.length,
  );
  if (maxNameLength > MAX_SINGLE_LINE_NAME_LENGTH) {
    return isNarrowScreen ? 'captionStrong' : 'labelStrong';
  }
  return isNarrowScreen ? 'labelStrong' : 'bodyStrong';
}
