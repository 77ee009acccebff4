import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type {SliceStorage} from '../../data/redux/sliceStorage';
import type {AppContext} from './appContext';
import type {RootState} from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, AppContext, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  AppContext,
  UnknownAction
>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
}

/** What a feature needs to run without React. */
export interface FeatureContext extends AppContext {
  store: AppStore;
  sliceStorage: SliceStorage;
  startListening: TypedStartListening<RootState, AppDispatch>;
}
