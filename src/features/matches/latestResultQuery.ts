import type {MatchRecord} from '@wristpoint/domain';

import {listLatestResults} from '../../data/sqlite/historyRepository';
import {databaseApi, queryDatabase} from '../store/databaseApi';

export const {useGetLatestResultQuery} = databaseApi.injectEndpoints({
  endpoints: build => ({
    getLatestResult: build.query<MatchRecord | null, undefined>({
      queryFn: (_argument, {dispatch}) =>
        queryDatabase(dispatch, async database => {
          const [latestResult] = await listLatestResults(database, 1);
          return latestResult ?? null;
        }),
      providesTags: ['History'],
    }),
  }),
});
