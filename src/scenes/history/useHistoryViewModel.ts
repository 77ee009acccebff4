import {listSearchTerms, type Sport} from '@wristpoint/domain';
import {useState} from 'react';

import {useHiddenMatchCount} from '../../features/history/useHiddenMatchCount';
import {selectAccessRules} from '../../features/premium/accessRules';
import {useAppSelector} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';
import {
  type MatchListModel,
  useMatchList,
} from '../common/MatchList/useMatchList';
import {type SearchModel, useSearch} from './useSearch';

export interface HistoryViewModel {
  list: MatchListModel;
  search: SearchModel;
  /** Undefined for all sports. */
  sport: Sport | undefined;
  hiddenMatchCount: number;
  selectSport: (sport: Sport | undefined) => void;
  clearFilters: () => void;
  openPremium: () => void;
}

export function useHistoryViewModel(): HistoryViewModel {
  const navigation = useAppNavigation();
  const {translate} = useTranslator();
  const {historyLimit} = useAppSelector(selectAccessRules);
  const [sport, setSport] = useState<Sport>();
  const search = useSearch();
  const list = useMatchList({
    historyLimit,
    sport,
    search: {
      terms: listSearchTerms(search.text),
      defaultSideNames: {
        A: translate('score.defaultSideNames.A'),
        B: translate('score.defaultSideNames.B'),
      },
    },
  });
  const hiddenMatchCount = useHiddenMatchCount();

  return {
    list,
    search,
    sport,
    hiddenMatchCount,
    selectSport: setSport,
    clearFilters() {
      setSport(undefined);
      search.closeSearch();
    },
    openPremium: () => navigation.navigate('Premium'),
  };
}
