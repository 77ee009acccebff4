import type {MonthTally} from '@wristpoint/domain';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {formatTally} from '../../features/statistics/formatStatistics';
import {formatMonthTitle} from '../../i18n/dates';
import {useTranslator} from '../../i18n/TranslatorContext';
import {LegendItem} from '../common/LegendItem';
import {MonthBars} from './MonthBars';
import {styles} from './styles';

/** BarChart mounts every bar at once, so a longer period shows only its latest months. */
const MAX_MONTH_COUNT = 60;

export function MonthChart({tallies}: {tallies: MonthTally[]}): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;
  const [width, setWidth] = useState(0);
  const latestTallies = tallies.slice(-MAX_MONTH_COUNT);
  const accessibilityLabel = latestTallies
    .map(
      tally =>
        `${formatMonthTitle(tally.month, translator)}: ${formatTally(tally, translator)}`,
    )
    .join('. ');

  return (
    <Card style={styles.chartCard}>
      <SectionHeader
        title={translate('stats.byMonth.title')}
        trailing={
          <View style={styles.legend}>
            <LegendItem color="win" label={translate('stats.byMonth.won')} />
            <LegendItem color="sideB" label={translate('stats.byMonth.lost')} />
          </View>
        }
      />
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}>
        {/* TalkBack would focus each label inside the chart's ScrollView. */}
        <View aria-hidden>
          {width > 0 && <MonthBars tallies={latestTallies} width={width} />}
        </View>
      </View>
    </Card>
  );
}
