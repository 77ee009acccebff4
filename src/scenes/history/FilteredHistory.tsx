import {SPORTS} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FilterChips} from '../../components/FilterChips';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useTranslator} from '../../i18n/TranslatorContext';
import {MatchList} from '../common/MatchList';
import {HistoryFooter} from './HistoryFooter';
import {SearchField} from './SearchField';
import {styles} from './styles';
import {useHistoryViewModel} from './useHistoryViewModel';

export function FilteredHistory(): ReactElement {
  const {translate} = useTranslator();
  const viewModel = useHistoryViewModel();
  const {search} = viewModel;
  const title = translate('common.tabs.history');

  const searchButton = (
    <View style={styles.searchButton}>
      <IconButton
        icon="magnify"
        label={translate('history.search.open')}
        onPress={search.openSearch}
      />
    </View>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={search.isOpen ? <SearchField search={search} /> : title}
      actions={!search.isOpen && searchButton}
      contentStyle={styles.content}>
      <FilterChips
        label={translate('history.sportFilter')}
        options={[
          {value: undefined, label: translate('history.allSports')},
          ...SPORTS.map(sport => ({
            value: sport,
            label: translate(`score.sports.${sport}`),
          })),
        ]}
        value={viewModel.sport}
        onChange={viewModel.selectSport}
      />
      <MatchList
        list={viewModel.list}
        footer={<HistoryFooter viewModel={viewModel} />}
      />
    </Screen>
  );
}
