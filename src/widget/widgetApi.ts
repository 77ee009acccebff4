import type {MatchSummary} from '@wristpoint/domain';

import {listLatestResults} from '../data/sqlite/historyRepository';
import {databaseApi, queryDatabase} from '../features/store/databaseApi';
import {WIDGET_ROW_COUNT} from './widgetRows';

export const {useListWidgetResultsQuery} = databaseApi.injectEndpoints({
  endpoints: build => ({
    listWidgetResults: build.query<MatchSummary[], undefined>({
      queryFn: (_argument, {dispatch}) =>
        queryDatabase(dispatch, database =>
          listLatestResults(database, WIDGET_ROW_COUNT),
        ),
      providesTags: ['History'],
    }),
  }),
});
