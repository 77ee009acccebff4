import {listRecentOpponents} from './listRecentOpponents';
import {databaseApi, queryDatabase} from '../store/databaseApi';

export const {useListRecentOpponentsQuery} = databaseApi.injectEndpoints({
  endpoints: build => ({
    listRecentOpponents: build.query<string[], undefined>({
      queryFn: (_argument, {dispatch}) =>
        queryDatabase(dispatch, listRecentOpponents),
      providesTags: ['History'],
    }),
  }),
});
