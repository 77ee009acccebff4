import type {HistoryStatistics} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Card} from '../../components/Card';
import {useIsNarrowScreen} from '../../components/hooks/useIsNarrowScreen';
import {Text} from '../../components/Text';
import {
  formatShortDuration,
  NO_VALUE_TEXT,
} from '../../features/statistics/formatStatistics';
import {useTranslator} from '../../i18n/TranslatorContext';
import {formatWinCount} from '../../i18n/winCount';
import type {TextPreset} from '../../theme';
import {styles} from './styles';

/** Fits the longest word of a label. With a large font scale, the last tile wraps instead. */
const MIN_TILE_WIDTH = 84;

export function StatisticTiles({
  statistics,
}: {
  statistics: HistoryStatistics;
}): ReactElement {
  const {translate} = useTranslator();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const {averageDurationMs, tiebreaks, bestStreak} = statistics;
  const valuePreset = getValuePreset(tiebreaks.played, useIsNarrowScreen());
  const tiles = [
    {
      label: translate('stats.averageDuration'),
      value: formatShortDuration(averageDurationMs),
    },
    {
      label: translate('stats.tiebreaksWon'),
      value: tiebreaks.played === 0 ? NO_VALUE_TEXT : formatWinCount(tiebreaks),
    },
    {label: translate('stats.bestStreak'), value: String(bestStreak)},
  ];

  return (
    <View style={styles.tiles}>
      {tiles.map(({label, value}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, {minWidth}]}>
          <Card style={styles.tileCard}>
            <Text preset={valuePreset} numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            <Text preset="caption" color="textSecondary">
              {label}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}

/** A three-digit `tiebreakCount` makes the widest value, such as "104/186". */
function getValuePreset(
  tiebreakCount: number,
  isNarrowScreen: boolean,
): TextPreset {
  if (tiebreakCount >= 100) {
    return isNarrowScreen ? 'bodyStrong' : 'title';
  }
  return isNarrowScreen ? 'title' : 'headline';
}
