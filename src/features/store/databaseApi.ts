import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

import type {Database} from '../../data/sqlite/database';
import type {AppContext} from './appContext';

type QueryError = 'database_error';
type QueryResult<Data> = {data: Data} | {error: QueryError};

/**
 * Caches the results of database queries for screens. Features add their queries with
 * `injectEndpoints`. A query that provides `History` runs again after `historyChanged`.
 */
export const databaseApi = createApi({
  reducerPath: 'databaseApi',
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: ['History'],
  endpoints: () => ({}),
});

/** Runs `query` for an endpoint's `queryFn`. A failure is reported and becomes the query's error. */
export function queryDatabase<Data>(
  dispatch: ThunkDispatch<unknown, AppContext, UnknownAction>,
  query: (database: Database) => Promise<Data>,
): Promise<QueryResult<Data>> {
  return dispatch<Promise<QueryResult<Data>>>(
    async (_dispatch, _getState, {database, services}) => {
      try {
        return {data: await query(database)};
      } catch (error) {
        services.crashReporter.reportError(error);
        return {error: 'database_error'};
      }
    },
  );
}
