import {databaseApi, queryDatabase} from '../store/databaseApi';
import {listRecentOpponents} from './listRecentOpponents';

export const {useListRecentOpponentsQuery} = databaseApi.injectEndpoints({
  endpoints: build => ({
    listRecentOpponents: build.query<string[], undefined>({
      queryFn: (_argument, {dispatch}) =>
        queryDatabase(dispatch, listRecentOpponents),
      providesTags: ['History'],
    }),
  }),
});
