import {
  calculateMatchStatistics,
  listCurrentGamePointWinners,
  type PointLog,
} from '@wristpoint/domain';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslator} from '../../i18n/TranslatorContext';
import {formatWinCount} from '../../i18n/winCount';
import {Card} from '../Card';
import {ComparisonBar} from '../ComparisonBar';
import {SectionHeader} from '../SectionHeader';
import {styles} from './styles';

/** The number of point markers that fit beside the title at 320 dp. */
const MAX_POINT_MARKER_COUNT = 7;

interface LiveStatisticsCardProps {
  pointLog: PointLog;
  /** Shows only the totals. */
  isFinished?: boolean;
}

/** Shows the latest points of the game in play, and the totals of the match. */
export const LiveStatisticsCard = memo(function LiveStatisticsCard({
  pointLog,
  isFinished = false,
}: LiveStatisticsCardProps): ReactElement {
  const {translate} = useTranslator();
  const {A: statisticsA, B: statisticsB} = calculateMatchStatistics(pointLog);
  const pointWinners = isFinished
    ? []
    : listCurrentGamePointWinners(pointLog).slice(-MAX_POINT_MARKER_COUNT);

  return (
    <Card>
      <SectionHeader
        title={translate(isFinished ? 'score.matchStats' : 'score.thisGame')}
        trailing={
          <View aria-hidden style={styles.markers}>
            {pointWinners.map((side, index) => (
              <View
                key={index}
                style={[styles.marker, styles[`side${side}`]]}
              />
            ))}
          </View>
        }
      />
      <ComparisonBar
        label={translate('score.pointsWon')}
        values={{A: statisticsA.pointsWon, B: statisticsB.pointsWon}}
      />
      <ComparisonBar
        label={translate('score.breakPointsWon')}
        values={{
          A: statisticsA.breakPoints.won,
          B: statisticsB.breakPoints.won,
        }}
        valueTexts={{
          A: formatWinCount(statisticsA.breakPoints),
          B: formatWinCount(statisticsB.breakPoints),
        }}
      />
    </Card>
  );
});
