import {
  formatDuration,
  getDurationMs,
  getMatchOutcome,
  listSetColumns,
  type MatchRecord,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {useIsNarrowScreen} from '../../components/hooks/useIsNarrowScreen';
import {OutcomeBadge} from '../../components/OutcomeBadge';
import {SetTable} from '../../components/SetTable';
import {Text} from '../../components/Text';
import {formatMatchDate} from '../../i18n/dates';
import {joinDetails} from '../../i18n/joinDetails';
import {formatEarlyEnding} from '../../i18n/matchEnding';
import {formatMatchFormat} from '../../i18n/matchFormat';
import {useTranslator} from '../../i18n/TranslatorContext';
import {styles} from './styles';

export function ResultCard({match}: {match: MatchRecord}): ReactElement {
  const translator = useTranslator();
  const headerPreset = useIsNarrowScreen() ? 'caption' : 'label';
  const durationMs = getDurationMs(match);

  return (
    <Card variant="hero">
      <View style={styles.row}>
        <OutcomeBadge outcome={getMatchOutcome(match)} />
        <View style={styles.resultDetails}>
          <Text
            preset={headerPreset}
            color="textSecondary"
            style={styles.wrappingText}>
            {joinDetails([
              translator.translate(`score.sports.${match.sport}`),
              formatMatchDate(match, 'weekdayTime', translator),
            ])}
          </Text>
          {durationMs !== null && (
            <Text preset={headerPreset} color="textSecondary">
              {formatDuration(durationMs)}
            </Text>
          )}
        </View>
      </View>
      <SetTable
        size="detail"
        names={match}
        columns={listSetColumns(match.sets, match.status)}
        winner={match.winner}
      />
      <Divider />
      <Text preset="caption" color="textSecondary">
        {joinDetails([
          formatEarlyEnding(match.status, translator),
          formatMatchFormat(match.format, translator),
        ])}
      </Text>
    </Card>
  );
}
