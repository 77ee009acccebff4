import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';

import {createSliceStorage} from '../../data/redux/sliceStorage';
import type {AppServices} from '../../services/AppServices';
import {createAppContext} from './appContext';
import {databaseApi} from './databaseApi';
import {createRootReducer, type RootState} from './rootReducer';
import type {AppDispatch, FeatureContext} from './storeTypes';

/** Creates the store and everything that its thunks and listeners use. */
export function createFeatureContext(services: AppServices): FeatureContext {
  const {keyValueStorage, crashReporter} = services;
  const sliceStorage = createSliceStorage(keyValueStorage);
  const appContext = createAppContext(services);
  const {middleware, startListening} = createListenerMiddleware<
    RootState,
    AppDispatch
  >({onError: error => crashReporter.reportError(error)});

  const store = configureStore({
    reducer: createRootReducer({sliceStorage, crashReporter}),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: appContext},
        // Both development checks traverse every cached History page on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(databaseApi.middleware),
    // Batching waits for an animation frame, which a locked phone does not produce.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({autoBatch: false}),
  });

  return {...appContext, store, sliceStorage, startListening};
}
