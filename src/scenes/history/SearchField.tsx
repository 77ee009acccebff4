import type {ReactElement} from 'react';
import {TextInput, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {useTranslator} from '../../i18n/TranslatorContext';
import {colors} from '../../theme';
import {styles} from './styles';
import type {SearchModel} from './useSearch';

const MAX_SEARCH_LENGTH = 60;

export function SearchField({search}: {search: SearchModel}): ReactElement {
  const {translate} = useTranslator();
  const label = translate('history.search.field');

  return (
    <View style={styles.searchField}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <TextInput
        autoFocus
        aria-label={label}
        placeholder={label}
        value={search.text}
        onChangeText={search.changeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        cursorColor={colors.accentText}
        style={styles.searchInput}
      />
      <IconButton
        icon="close"
        label={translate('history.search.close')}
        onPress={search.closeSearch}
      />
    </View>
  );
}
