import type {UnknownAction} from '@reduxjs/toolkit';

import type {HistoryFilter} from '../../data/sqlite/historyFilter';
import {countResults, hasResults} from '../../data/sqlite/historyRepository';
import {
  type HistoryCursor,
  type HistoryPage,
  readHistoryPage,
} from '../../data/sqlite/readHistoryPage';
import {databaseApi, queryDatabase} from '../store/databaseApi';
import {lookUpMatch, type MatchLookup, type MatchRequest} from './lookUpMatch';

export type {HistoryFilter};

const historyApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    hasResults: build.query<boolean, undefined>({
      queryFn: (_argument, {dispatch}) => queryDatabase(dispatch, hasResults),
      providesTags: ['History'],
    }),
    /** Includes the results that the free limit hides. */
    countResults: build.query<number, undefined>({
      queryFn: (_argument, {dispatch}) =>
        queryDatabase(dispatch, database =>
          countResults(database, {historyLimit: null}),
        ),
      providesTags: ['History'],
    }),
    readHistory: build.infiniteQuery<
      HistoryPage,
      HistoryFilter,
      HistoryCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      queryFn: ({queryArg: filter, pageParam: cursor}, {dispatch}) =>
        queryDatabase(dispatch, database =>
          readHistoryPage(database, filter, cursor),
        ),
      providesTags: ['History'],
    }),
    lookUpMatch: build.query<MatchLookup, MatchRequest>({
      queryFn: (request, {dispatch}) =>
        queryDatabase(dispatch, database => lookUpMatch(database, request)),
      providesTags: ['History'],
    }),
  }),
});

export const {
  useHasResultsQuery,
  useCountResultsQuery,
  useReadHistoryInfiniteQuery,
  useLookUpMatchQuery,
} = historyApi;

/** Runs every History query again, including the failed ones. */
export function reloadHistory(): UnknownAction {
  return databaseApi.util.invalidateTags(['History']);
}
