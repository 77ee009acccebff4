import {
  type Scoreboard,
  type SideNames,
  SIDES,
  type Sport,
} from '@wristpoint/domain';
import {type ReactElement, useContext} from 'react';
import {StatusBar, View} from 'react-native';
import {
  SafeAreaView,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {joinDetails} from '../../i18n/joinDetails';
import {formatMatchStage} from '../../i18n/matchStage';
import {formatScoreboardLabel} from '../../i18n/scoreLabels';
import {formatSideName} from '../../i18n/sideNames';
import {useTranslator} from '../../i18n/TranslatorContext';
import {IconButton} from '../IconButton';
import {KeyPointTag} from '../KeyPointTag';
import {ScoreStatusTag} from '../ScoreStatusTag';
import {ScreenFocusContext} from '../Screen';
import {Text} from '../Text';
import {calculatePanelLayout, type PanelLayout} from './calculatePanelLayout';
import {SidePanel} from './SidePanel';
import {PANEL_GAP, styles, TOP_BAR_HEIGHT} from './styles';

interface BigScoreboardProps {
  names: SideNames;
  sport: Sport;
  scoreboard: Scoreboard;
  /** Follows the sport and the set in the top bar. */
  statusText?: string;
  /** Dims a running match and labels it as the last known score. */
  isStale: boolean;
  onClose: () => void;
}

/** A scoreboard that fills the screen in either orientation. */
export function BigScoreboard({
  names,
  sport,
  scoreboard,
  statusText,
  isStale,
  onClose,
}: BigScoreboardProps): ReactElement {
  const translator = useTranslator();
  const isFocused = useContext(ScreenFocusContext);
  const layout = usePanelLayout(scoreboard.setColumns.length);
  const isRunning = scoreboard.status === 'in_progress';
  const stage = formatMatchStage(sport, scoreboard, translator);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar hidden={isFocused} />
      <View style={styles.topBar}>
        <IconButton
          icon="close"
          label={translator.translate('common.close')}
          onPress={onClose}
        />
        <Text
          preset="labelStrong"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.stage}>
          {joinDetails([stage, statusText ?? null])}
        </Text>
        {isRunning && !isStale ? (
          scoreboard.keyPoint && (
            <KeyPointTag names={names} scoreboard={scoreboard} />
          )
        ) : (
          <ScoreStatusTag status={scoreboard.status} isStale={isStale} />
        )}
      </View>
      <View
        accessible
        role="group"
        aria-live="polite"
        aria-label={formatScoreboardLabel(names, scoreboard, translator)}
        // Otherwise Android dims each child separately, and the gradient shows through SlantedEdge.
        needsOffscreenAlphaCompositing
        style={[styles.panels, isRunning && isStale && styles.dimmed]}>
        {SIDES.map(side => (
          <SidePanel
            key={side}
            side={side}
            name={formatSideName(names, side, translator)}
            scoreboard={scoreboard}
            layout={layout}
          />
        ))}
      </View>
    </SafeAreaView>
  );
}

function usePanelLayout(setCount: number): PanelLayout {
  const frame = useSafeAreaFrame();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const panelWidth = frame.width - left - right - 2 * PANEL_GAP;
  const panelHeight =
    (frame.height - top - bottom - TOP_BAR_HEIGHT) / SIDES.length - PANEL_GAP;
  return calculatePanelLayout(panelWidth, panelHeight, setCount);
}
