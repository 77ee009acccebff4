import type {HistoryStatistics} from '@wristpoint/domain';
import dayjs from 'dayjs';
import {useState} from 'react';

import {
  reloadHistory,
  useHasResultsQuery,
} from '../../features/history/historyApi';
import {selectAccessRules} from '../../features/premium/accessRules';
import {useReadStatisticsQuery} from '../../features/statistics/statisticsApi';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useAppNavigation} from '../../navigation/routes';

const DEFAULT_MONTH_COUNT = 6;

type StatsState =
  | {kind: 'loading' | 'failed' | 'locked' | 'empty' | 'emptyPeriod'}
  | {kind: 'ready'; statistics: HistoryStatistics};

interface StatsViewModel {
  state: StatsState;
  /** The length of the period, or null for all time. */
  monthCount: number | null;
  selectPeriod: (monthCount: number | null) => void;
  retryLoading: () => void;
  startMatch: () => void;
  openOpponent: (opponentName: string) => void;
}

export function useStatsViewModel(): StatsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [monthCount, setMonthCount] = useState<number | null>(
    DEFAULT_MONTH_COUNT,
  );

  return {
    state: useStatsState(monthCount),
    monthCount,
    selectPeriod: setMonthCount,
    retryLoading: () => dispatch(reloadHistory()),
    startMatch: () => navigation.navigate('NewMatch'),
    openOpponent: opponentName =>
      navigation.navigate('OpponentMatches', {opponentName}),
  };
}

function useStatsState(monthCount: number | null): StatsState {
  const {canViewStats} = useAppSelector(selectAccessRules);
  const hasResultsQuery = useHasResultsQuery(undefined);
  const statisticsQuery = useReadStatisticsQuery(
    {lastMonth: dayjs().format('YYYY-MM'), monthCount},
    {skip: !canViewStats},
  );
  const statistics = statisticsQuery.data;

  if (hasResultsQuery.isError || statisticsQuery.isError) {
    return {kind: 'failed'};
  }
  if (hasResultsQuery.data === false) {
    return {kind: 'empty'};
  }
  if (hasResultsQuery.data && !canViewStats) {
    return {kind: 'locked'};
  }
  if (statistics === undefined) {
    return {kind: 'loading'};
  }
  if (statistics.matchCount > 0) {
    return {kind: 'ready', statistics};
  }
  // While a new period loads, `statistics` still belongs to the previous one.
  if (statisticsQuery.isFetching) {
    return {kind: 'loading'};
  }
  return {kind: monthCount === null ? 'empty' : 'emptyPeriod'};
}
