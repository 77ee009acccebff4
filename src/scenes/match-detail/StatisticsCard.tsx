import {
  calculateMatchStatistics,
  getWinPercentage,
  type MatchRecord,
  SIDES,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from '../../components/Card';
import {ComparisonBar} from '../../components/ComparisonBar';
import {SectionHeader} from '../../components/SectionHeader';
import {formatPercentage} from '../../features/statistics/formatStatistics';
import {formatSideName} from '../../i18n/sideNames';
import {useTranslator} from '../../i18n/TranslatorContext';
import {formatWinCount} from '../../i18n/winCount';
import {LegendItem} from '../common/LegendItem';
import {styles} from './styles';

export function StatisticsCard({match}: {match: MatchRecord}): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;
  const {deuceMode} = match.format;
  const {A: sideA, B: sideB} = calculateMatchStatistics(match);
  const servePercentageA = getWinPercentage(sideA.servePoints);
  const servePercentageB = getWinPercentage(sideB.servePoints);

  return (
    <Card>
      <SectionHeader title={translate('score.matchStats')} />
      <View style={styles.legend}>
        {SIDES.map(side => (
          <LegendItem
            key={side}
            color={`side${side}`}
            label={formatSideName(match, side, translator)}
          />
        ))}
      </View>
      <ComparisonBar
        label={translate('score.pointsWon')}
        values={{A: sideA.pointsWon, B: sideB.pointsWon}}
      />
      <ComparisonBar
        label={translate('matchDetail.statistics.servePoints')}
        values={{A: servePercentageA ?? 0, B: servePercentageB ?? 0}}
        valueTexts={{
          A: formatPercentage(servePercentageA),
          B: formatPercentage(servePercentageB),
        }}
      />
      <ComparisonBar
        label={translate('score.breakPointsWon')}
        values={{A: sideA.breakPoints.won, B: sideB.breakPoints.won}}
        valueTexts={{
          A: formatWinCount(sideA.breakPoints),
          B: formatWinCount(sideB.breakPoints),
        }}
      />
      {deuceMode !== 'advantage' && sideA.decidingPoints.played > 0 && (
        <ComparisonBar
          label={translate(
            `matchDetail.statistics.decidingPoints.${deuceMode}`,
          )}
          values={{A: sideA.decidingPoints.won, B: sideB.decidingPoints.won}}
        />
      )}
      <ComparisonBar
        label={translate('matchDetail.statistics.longestRun')}
        values={{A: sideA.longestRun, B: sideB.longestRun}}
      />
    </Card>
  );
}
