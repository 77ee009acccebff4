import {useCallback, useMemo} from 'react';

import {
  type HistoryFilter,
  reloadHistory,
  useReadHistoryInfiniteQuery,
} from '../../../features/history/historyApi';
import {
  listMonthSections,
  type MonthSection,
} from '../../../features/history/listMonthSections';
import {useAppDispatch} from '../../../features/store/hooks';
import {useAppNavigation} from '../../../navigation/routes';

export interface MatchListModel {
  /** The loaded pages. They belong to the previous filter until the new one has loaded. */
  sections: MonthSection[];
  /** The state of the pages after `sections`. */
  status: 'loading' | 'failed' | 'complete';
  /** Changes with the filter. */
  filterKey: string;
  loadNextPage: () => void;
  retryLoading: () => void;
  openMatch: (matchId: string) => void;
}

export function useMatchList(filter: HistoryFilter): MatchListModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const query = useReadHistoryInfiniteQuery(filter);
  const hasStalePages = query.isError && !query.isFetchNextPageError;
  const pages = hasStalePages ? undefined : query.data?.pages;

  function getStatus(): MatchListModel['status'] {
    if (query.isError) {
      return 'failed';
    }
    return pages?.at(-1)?.nextCursor === null ? 'complete' : 'loading';
  }

  return {
    sections: useMemo(() => listMonthSections(pages ?? []), [pages]),
    status: getStatus(),
    filterKey: JSON.stringify(filter),
    loadNextPage() {
      if (query.hasNextPage && !query.isError) {
        query.fetchNextPage();
      }
    },
    retryLoading: () =>
      hasStalePages ? dispatch(reloadHistory()) : query.fetchNextPage(),
    openMatch: useCallback(
      (matchId: string) => navigation.navigate('MatchDetail', {matchId}),
      [navigation],
    ),
  };
}
