import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MatchRecord, MatchSource} from '@wristpoint/domain';

/** The match that each device started last, running or finished. It mirrors the database. */
export type LatestMatchesState = Record<MatchSource, MatchRecord | null>;

const initialState: LatestMatchesState = {watch: null, phone: null};

export const latestMatchesSlice = createSlice({
  name: 'latestMatches',
  initialState,
  reducers: {
    latestMatchLoaded(
      state,
      action: PayloadAction<{source: MatchSource; match: MatchRecord | null}>,
    ) {
      state[action.payload.source] = action.payload.match;
    },
  },
  selectors: {
    selectLatestMatch: (state, source: MatchSource) => state[source],
  },
});

export const {latestMatchLoaded} = latestMatchesSlice.actions;
export const {selectLatestMatch} = latestMatchesSlice.selectors;
