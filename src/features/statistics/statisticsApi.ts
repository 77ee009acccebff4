import type {HeadToHead, HistoryStatistics} from '@wristpoint/domain';

import {databaseApi, queryDatabase} from '../store/databaseApi';
import {type Period, readHeadToHead, readStatistics} from './readStatistics';

const statisticsApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    readStatistics: build.query<HistoryStatistics, Period>({
      queryFn: (period, {dispatch}) =>
        queryDatabase(dispatch, database => readStatistics(database, period)),
      providesTags: ['History'],
    }),
    readHeadToHead: build.query<HeadToHead | null, string>({
      queryFn: (opponentKey, {dispatch}) =>
        queryDatabase(dispatch, database =>
          readHeadToHead(database, opponentKey),
        ),
      providesTags: ['History'],
    }),
  }),
});

export const {useReadStatisticsQuery, useReadHeadToHeadQuery} = statisticsApi;
