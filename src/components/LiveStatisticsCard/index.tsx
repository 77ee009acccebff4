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
import {Divider} from '../Divider';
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

  return (
    <Card>
      {!isFinished && <CurrentGame pointLog={pointLog} />}
      <SectionHeader title={translate('score.matchStats')} />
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

function CurrentGame({pointLog}: {pointLog: PointLog}): ReactElement {
  const {translate} = useTranslator();
  const pointWinners = listCurrentGamePointWinners(pointLog).slice(
    -MAX_POINT_MARKER_COUNT,
  );

  return (
    <>
      <SectionHeader
        title={translate('score.thisGame')}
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
      <Divider />
    </>
  );
}
