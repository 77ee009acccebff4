import {formatMainScore, type Scoreboard, type Side} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';

import {colors} from '../../theme';
import {Gradient} from '../Gradient';
import {ScoreDigits} from '../ScoreDigits';
import {SetScoreCell} from '../SetScoreCell';
import {type PanelLayout, POINTS_PANEL_WIDTH_EM} from './calculatePanelLayout';
import {SideName} from './SideName';
import {styles} from './styles';

interface SidePanelProps {
  side: Side;
  name: string;
  scoreboard: Scoreboard;
  layout: PanelLayout;
}

export function SidePanel({
  side,
  name,
  scoreboard,
  layout,
}: SidePanelProps): ReactElement {
  const sideName = (
    <SideName
      side={side}
      name={name}
      scoreboard={scoreboard}
      fontSize={layout.nameFontSize}
    />
  );
  const points = (
    <ScoreDigits
      value={formatMainScore(scoreboard, side)}
      fontSize={layout.pointsFontSize}
    />
  );
  const sets = scoreboard.setColumns.map((column, setIndex) => (
    <SetScoreCell
      key={setIndex}
      column={column}
      side={side}
      fontSize={layout.setFontSize}
      allowFontScaling={false}
    />
  ));

  if (!layout.isLandscape) {
    return (
      <View style={styles.panel}>
        <View style={styles.portraitBody}>
          <Gradient name={`side${side}`} />
          {sideName}
          <View style={styles.portraitPoints}>{points}</View>
        </View>
        <View style={styles.portraitSets}>{sets}</View>
      </View>
    );
  }
  return (
    <View style={[styles.panel, styles.landscapePanel]}>
      <View style={styles.landscapeName}>{sideName}</View>
      {sets}
      <View
        style={[
          styles.landscapePoints,
          {width: layout.pointsFontSize * POINTS_PANEL_WIDTH_EM},
        ]}>
        <Gradient name={`side${side}`} />
        <SlantedEdge />
        <View style={styles.landscapeDigits}>{points}</View>
      </View>
    </View>
  );
}

function SlantedEdge(): ReactElement {
  return (
    <View style={styles.slantedEdge}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Polygon points="0,0 100,0 0,100" fill={colors.surface} />
      </Svg>
    </View>
  );
}
