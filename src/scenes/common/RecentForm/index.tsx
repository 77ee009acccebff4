import type {MatchOutcome} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '../../../components/Text';
import {formatRecentForm} from '../../../features/statistics/formatStatistics';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {styles} from './styles';

/** One lettered tile for each outcome. */
export function RecentForm({
  outcomes,
}: {
  outcomes: MatchOutcome[];
}): ReactElement {
  const translator = useTranslator();

  return (
    <View
      accessible
      role="img"
      aria-label={formatRecentForm(outcomes, translator)}
      style={styles.row}>
      {outcomes.map((outcome, index) => (
        <View
          key={index}
          style={[styles.tile, outcome === 'win' && styles.winTile]}>
          <Text
            color={outcome === 'win' ? 'textInverse' : 'text'}
            style={styles.initial}>
            {translator.translate(`score.outcomeInitials.${outcome}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
