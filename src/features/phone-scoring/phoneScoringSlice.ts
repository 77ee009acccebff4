import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  DEFAULT_SIDE_NAMES,
  getSideName,
  type MatchSetup,
  type MatchState,
  sportSchema,
} from '@wristpoint/domain';
import {z} from 'zod';

import {matchesChanged} from '../matches/matchChanges';

export const storedPhoneScoringSchema = z.object({
  lastSport: sportSchema,
  /** The user's side in the last match of each sport, such as "Me & Lucía" in padel. */
  ownSideNames: z.record(sportSchema, z.string()),
  isSwapEndsReminderEnabled: z.boolean(),
});

export interface PhoneScoringState extends z.infer<
  typeof storedPhoneScoringSchema
> {
  /** The latest revision of the phone's last match. Null once it is discarded or deleted. */
  match: MatchState | null;
  /** The latest revision of each match that is ahead of the database, oldest match first. */
  unsavedMatches: MatchState[];
  hasSaveFailed: boolean;
}

const initialState: PhoneScoringState = {
  lastSport: 'tennis',
  ownSideNames: {tennis: DEFAULT_SIDE_NAMES.A, padel: DEFAULT_SIDE_NAMES.A},
  isSwapEndsReminderEnabled: true,
  match: null,
  unsavedMatches: [],
  hasSaveFailed: false,
};

export const phoneScoringSlice = createSlice({
  name: 'phoneScoring',
  initialState,
  reducers: {
    setupChosen(state, {payload: setup}: PayloadAction<MatchSetup>) {
      state.lastSport = setup.sport;
      if (setup.userSide !== null) {
        state.ownSideNames[setup.sport] = getSideName(setup, setup.userSide);
      }
    },
    swapEndsReminderToggled(state, action: PayloadAction<boolean>) {
      state.isSwapEndsReminderEnabled = action.payload;
    },
    phoneMatchLoaded(state, action: PayloadAction<MatchState | null>) {
      state.match = action.payload;
    },
    phoneMatchRevised(state, {payload: match}: PayloadAction<MatchState>) {
      state.match = match.status === 'discarded' ? null : match;
      state.unsavedMatches = [
        ...state.unsavedMatches.filter(
          ({matchId}) => matchId !== match.matchId,
        ),
        match,
      ];
    },
    saveSucceeded(state, {payload: savedMatches}: PayloadAction<MatchState[]>) {
      state.unsavedMatches = state.unsavedMatches.filter(
        match => !savedMatches.some(saved => isSameRevision(saved, match)),
      );
      state.hasSaveFailed = false;
    },
    saveFailed(state) {
      state.hasSaveFailed = true;
    },
  },
  extraReducers: builder =>
    // The user can rename or delete a result while undo can still reopen it.
    builder.addCase(matchesChanged, (state, {payload: changes}) => {
      for (const {current} of changes) {
        if (state.match?.matchId === current.id) {
          state.match.sideAName = current.sideAName;
          state.match.sideBName = current.sideBName;
          state.match = current.deleted ? null : state.match;
        }
      }
    }),
  selectors: {
    selectLastSport: state => state.lastSport,
    selectOwnSideNames: state => state.ownSideNames,
    selectIsSwapEndsReminderEnabled: state => state.isSwapEndsReminderEnabled,
    selectPhoneMatch: state => state.match,
    selectUnsavedMatches: state => state.unsavedMatches,
    selectIsPhoneMatchSaved: state => state.unsavedMatches.length === 0,
    selectHasSaveFailed: state => state.hasSaveFailed,
  },
});

function isSameRevision(first: MatchState, second: MatchState): boolean {
  return first.matchId === second.matchId && first.seq === second.seq;
}

export const {
  setupChosen,
  swapEndsReminderToggled,
  phoneMatchLoaded,
  phoneMatchRevised,
  saveSucceeded,
  saveFailed,
} = phoneScoringSlice.actions;

export const {
  selectLastSport,
  selectOwnSideNames,
  selectIsSwapEndsReminderEnabled,
  selectPhoneMatch,
  selectUnsavedMatches,
  selectIsPhoneMatchSaved,
  selectHasSaveFailed,
} = phoneScoringSlice.selectors;
