import {getWinRate, type OutcomeTally} from '@wristpoint/domain';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {useIsNarrowScreen} from '../../../components/hooks/useIsNarrowScreen';
import {Text} from '../../../components/Text';
import {formatTally} from '../../../features/statistics/formatStatistics';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {styles} from './styles';
import {WinRateRing} from './WinRateRing';

/** The most characters that fit beside the ring on a regular screen. */
const MAX_LINE_LENGTH = 18;

interface WinRateCardProps {
  tally: OutcomeTally;
  /** Rendered below the tally. */
  children: ReactNode;
}

export function WinRateCard({tally, children}: WinRateCardProps): ReactElement {
  const translator = useTranslator();
  const isNarrowScreen = useIsNarrowScreen();
  const tallyText = formatTally(tally, translator);
  const hasTwoLines = isNarrowScreen || tallyText.length > MAX_LINE_LENGTH;

  return (
    <Card variant="hero" style={styles.card}>
      <WinRateRing winRate={getWinRate(tally)} />
      <View style={styles.details}>
        <Text numberOfLines={2} adjustsFontSizeToFit style={styles.tally}>
          {hasTwoLines ? tallyText.replace(' · ', '\n') : tallyText}
        </Text>
        {children}
      </View>
    </Card>
  );
}
