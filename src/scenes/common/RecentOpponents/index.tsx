import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {Chip} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {styles} from './styles';

interface RecentOpponentsProps {
  names: string[];
  onSelect: (name: string) => void;
}

export function RecentOpponents({
  names,
  onSelect,
}: RecentOpponentsProps): ReactElement | null {
  const {translate} = useTranslator();

  if (names.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      <Text preset="caption" color="textSecondary">
        {translate('newMatch.recent')}
      </Text>
      {names.map(name => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={translate('newMatch.recentOpponentLabel', {name})}
          onPress={() => onSelect(name)}
        />
      ))}
    </ScrollView>
  );
}
