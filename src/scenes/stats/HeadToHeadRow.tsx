import type {HeadToHead} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useIsNarrowScreen} from '../../components/hooks/useIsNarrowScreen';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {
  formatRecentForm,
  formatTally,
} from '../../features/statistics/formatStatistics';
import {useTranslator} from '../../i18n/TranslatorContext';
import {RecentForm} from '../common/RecentForm';
import {styles} from './styles';

interface HeadToHeadRowProps {
  headToHead: HeadToHead;
  onPress: () => void;
}

export function HeadToHeadRow({
  headToHead,
  onPress,
}: HeadToHeadRowProps): ReactElement {
  const translator = useTranslator();
  const isNarrowScreen = useIsNarrowScreen();
  const {opponentName, recentOutcomes, won, lost} = headToHead;
  const accessibilityLabel = [
    opponentName,
    formatTally(headToHead, translator),
    formatRecentForm(recentOutcomes, translator),
  ].join('. ');

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.opponentRow}>
      <View style={[styles.opponent, !isNarrowScreen && styles.wideOpponent]}>
        <Text preset="bodyMedium" style={styles.opponentName}>
          {opponentName}
        </Text>
        <RecentForm outcomes={recentOutcomes} />
      </View>
      <Text preset="bodyStrong" align="right" style={styles.opponentTally}>
        {`${won}–${lost}`}
      </Text>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}
