import {
  getSideName,
  type Scoreboard,
  type Side,
  type SideNames,
  SIDES,
} from '@wristpoint/domain';
import {type ReactElement, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Gradient} from '../../../components/Gradient';
import {ScoreDigits} from '../../../components/ScoreDigits';
import {ServerMarker} from '../../../components/ServerMarker';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatSideName} from '../../../i18n/sideNames';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {
  calculateScorePanelLayout,
  type PanelSize,
} from './calculateScorePanelLayout';
import {SetBoxes} from './SetBoxes';
import {styles} from './styles';

/** The size on a 390 by 844 dp screen, used until the panel is measured. */
const INITIAL_SIZE: PanelSize = {width: 358, height: 300};
/** With a longer name, both panels use a smaller font so that it fits two lines. */
const MAX_LARGE_NAME_LENGTH = 16;

interface ScorePanelProps {
  side: Side;
  names: SideNames;
  scoreboard: Scoreboard;
  onPress: () => void;
}

/** One side's name, sets and points. The whole panel is the button that scores its point. */
export function ScorePanel({
  side,
  names,
  scoreboard,
  onPress,
}: ScorePanelProps): ReactElement {
  const translator = useTranslator();
  const {fontScale} = useWindowDimensions();
  const [size, setSize] = useState(INITIAL_SIZE);
  const layout = calculateScorePanelLayout(
    size,
    scoreboard.setColumns.length,
    fontScale,
  );
  const name = formatSideName(names, side, translator);
  const hasLongName = SIDES.some(
    anySide => getSideName(names, anySide).length > MAX_LARGE_NAME_LENGTH,
  );
  const setBoxes = (
    <SetBoxes
      side={side}
      columns={scoreboard.setColumns}
      boxSize={layout.setBoxSize}
    />
  );

  return (
    <Touchable
      aria-label={translator.translate('phoneScoring.scorePoint', {name})}
      onPress={onPress}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.panel, {padding: layout.padding}]}>
      <Gradient name={`side${side}`} />
      <View style={styles.header}>
        {scoreboard.server === side && (
          <ServerMarker
            playerNumber={scoreboard.doublesServerNumber}
            size={14}
          />
        )}
        <Text
          preset={layout.isCompact || hasLongName ? 'bodyStrong' : 'title'}
          numberOfLines={layout.nameLineCount}
          adjustsFontSizeToFit
          style={styles.name}>
          {name}
        </Text>
        {layout.areSetsBesideName && setBoxes}
      </View>
      <View style={styles.points}>
        <ScoreDigits
          value={scoreboard.points[side]}
          fontSize={layout.pointsFontSize}
        />
      </View>
      {!layout.areSetsBesideName && setBoxes}
    </Touchable>
  );
}
