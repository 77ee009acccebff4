import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistState} from 'redux-persist';
import type {z} from 'zod';

import type {AppServices} from '../../services/AppServices';

/** The format version of every persisted slice. */
const PERSISTED_STATE_VERSION = 1;

export type Persisted<State> = State & {_persist: PersistState};

/**
 * Stores the fields of `slice` that `storedFieldsSchema` lists, under the key
 * `persist:<slice name>`. A field that is absent from storage keeps its initial value.
 */
export function persistSlice<State>(
  slice: {name: string; reducer: Reducer<State>},
  storedFieldsSchema: z.ZodObject,
  services: Pick<AppServices, 'keyValueStorage' | 'crashReporter'>,
): Reducer<Persisted<State>> {
  return persistReducer(
    {
      key: slice.name,
      version: PERSISTED_STATE_VERSION,
      storage: services.keyValueStorage,
      whitelist: Object.keys(storedFieldsSchema.shape),
      // With the default timeout, a slow read would be overwritten with the initial state.
      timeout: 0,
      migrate: async storedState =>
        storedState && {
          ...storedFieldsSchema.partial().parse(storedState),
          _persist: storedState._persist,
        },
      writeFailHandler: error => services.crashReporter.reportError(error),
    },
    slice.reducer,
  );
}
