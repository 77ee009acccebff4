import {getWinRate, type SportTally} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '../../components/Text';
import {formatPercentage} from '../../features/statistics/formatStatistics';
import {useTranslator} from '../../i18n/TranslatorContext';
import {styles} from './styles';

export function SportWinRate({tally}: {tally: SportTally}): ReactElement {
  const {translate} = useTranslator();
  const sportName = translate(`score.sports.${tally.sport}`);
  const winRate = getWinRate(tally);
  const winRateText = formatPercentage(winRate);

  return (
    <View
      accessible
      role="group"
      aria-label={`${sportName}: ${winRateText}`}
      style={styles.sport}>
      <View style={styles.sportTexts}>
        <Text preset="label" color="textSecondary">
          {sportName}
        </Text>
        <Text preset="labelStrong">{winRateText}</Text>
      </View>
      <View style={styles.sportTrack}>
        <View style={[styles.sportBar, {width: `${winRate ?? 0}%`}]} />
      </View>
    </View>
  );
}
