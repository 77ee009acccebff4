import type {HistoryStatistics} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from '../../components/Card';
import {useIsNarrowScreen} from '../../components/hooks/useIsNarrowScreen';
import {Text} from '../../components/Text';
import {
  formatShortDuration,
  NO_VALUE_TEXT,
} from '../../features/statistics/formatStatistics';
import {useTranslator} from '../../i18n/TranslatorContext';
import {formatWinCount} from '../../i18n/winCount';
import {styles} from './styles';

export function StatisticTiles({
  statistics,
}: {
  statistics: HistoryStatistics;
}): ReactElement {
  const {translate} = useTranslator();
  const {averageDurationMs, tiebreaks, bestStreak} = statistics;

  return (
    <View style={styles.tiles}>
      <Tile
        label={translate('stats.averageDuration')}
        value={formatShortDuration(averageDurationMs)}
      />
      <Tile
        label={translate('stats.tiebreaksWon')}
        value={
          tiebreaks.played === 0 ? NO_VALUE_TEXT : formatWinCount(tiebreaks)
        }
      />
      <Tile label={translate('stats.bestStreak')} value={String(bestStreak)} />
    </View>
  );
}

function Tile({label, value}: {label: string; value: string}): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.tile}>
      <Card style={styles.tileCard}>
        <Text
          preset={isNarrowScreen ? 'title' : 'headline'}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {value}
        </Text>
        <Text preset="caption" color="textSecondary">
          {label}
        </Text>
      </Card>
    </View>
  );
}
