import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistState} from 'redux-persist';
import type {z} from 'zod';

import type {CrashReporter} from '../../services/CrashReporter';
import type {SliceStorage} from './sliceStorage';

/** The format version of every persisted slice. */
const PERSISTED_STATE_VERSION = 1;

export type Persisted<State> = State & {_persist: PersistState};

export interface PersistenceContext {
  sliceStorage: SliceStorage;
  crashReporter: CrashReporter;
}

/**
 * Stores the fields of `slice` that `storedFieldsSchema` lists, under the key
 * `persist:<slice name>`. A stored field that is absent or invalid keeps its initial value.
 */
export function persistSlice<State>(
  slice: {name: string; reducer: Reducer<State>},
  storedFieldsSchema: z.ZodObject<Record<string, z.ZodType>>,
  {sliceStorage, crashReporter}: PersistenceContext,
): Reducer<Persisted<State>> {
  function pickValidFields(storedState: object): Record<string, unknown> {
    const validFields: Record<string, unknown> = {};
    for (const [fieldName, value] of Object.entries(storedState)) {
      const field = storedFieldsSchema.shape[fieldName]?.safeParse(value);
      if (field?.success) {
        validFields[fieldName] = field.data;
      } else if (field?.error) {
        crashReporter.reportError(
          new Error(`stored field ${slice.name}.${fieldName} is invalid`),
        );
      }
    }
    return validFields;
  }

  return persistReducer(
    {
      key: slice.name,
      version: PERSISTED_STATE_VERSION,
      storage: sliceStorage,
      whitelist: Object.keys(storedFieldsSchema.shape),
      // A timeout would rehydrate the slice with its initial state.
      timeout: 0,
      migrate: async storedState =>
        storedState && {
          ...pickValidFields(storedState),
          _persist: storedState._persist,
        },
      writeFailHandler: error => crashReporter.reportError(error),
    },
    slice.reducer,
  );
}
