import {
  getMatchOutcome,
  listSetColumns,
  type MatchSummary,
} from '@wristpoint/domain';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {formatMatchDate} from '../../i18n/dates';
import {joinDetails} from '../../i18n/joinDetails';
import {formatMatchEnding} from '../../i18n/matchEnding';
import {formatResultLabel} from '../../i18n/scoreLabels';
import {useTranslator} from '../../i18n/TranslatorContext';
import {Card} from '../Card';
import {OutcomeBadge} from '../OutcomeBadge';
import {SetTable} from '../SetTable';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {styles} from './styles';

const NO_BREAK_SPACE = '\u00a0';

interface MatchCardProps {
  match: MatchSummary;
  onPress: (matchId: string) => void;
}

export const MatchCard = memo(function MatchCard({
  match,
  onPress,
}: MatchCardProps): ReactElement {
  const translator = useTranslator();
  const outcome = getMatchOutcome(match);
  const setColumns = listSetColumns(match.sets, match.status);
  const details = joinDetails([
    formatMatchDate(match, 'weekday', translator),
    translator.translate(`score.sports.${match.sport}`),
    formatMatchEnding(match, translator)?.replaceAll(' ', NO_BREAK_SPACE) ??
      null,
  ]);
  const accessibilityLabel = [
    translator.translate(`score.outcomes.${outcome}`),
    formatResultLabel(match, {setColumns, winner: match.winner}, translator),
    details,
  ].join('. ');

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress(match.id)}
      style={styles.touchable}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text preset="caption" color="textSecondary" style={styles.details}>
            {details}
          </Text>
          <OutcomeBadge outcome={outcome} />
        </View>
        <SetTable
          size="card"
          names={match}
          columns={setColumns}
          winner={match.winner}
          hasAccessibilityLabel={false}
        />
      </Card>
    </Touchable>
  );
});
