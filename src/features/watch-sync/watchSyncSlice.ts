import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RejectionReason} from '@wristpoint/domain';

import type {WatchConnectionState} from '../../services/WearableClient';

export type {WatchConnectionState};

export interface WatchSyncState {
  /** Null until the Data Layer has answered. */
  connectionState: WatchConnectionState | null;
  /** Each reason for which a payload was rejected since the app started. */
  rejectionReasons: RejectionReason[];
}

const initialState: WatchSyncState = {
  connectionState: null,
  rejectionReasons: [],
};

export const watchSyncSlice = createSlice({
  name: 'watchSync',
  initialState,
  reducers: {
    connectionStateLoaded(state, action: PayloadAction<WatchConnectionState>) {
      state.connectionState = action.payload;
    },
    payloadRejected(state, action: PayloadAction<RejectionReason>) {
      state.rejectionReasons.push(action.payload);
    },
  },
  selectors: {
    selectConnectionState: state => state.connectionState,
    selectIsWatchUnreachable: state =>
      state.connectionState !== null && state.connectionState !== 'connected',
    /** Every other Data Layer call rejects on a phone without the Wear API. */
    selectIsDataLayerAvailable: state =>
      state.connectionState !== null &&
      state.connectionState !== 'api_unavailable',
    selectHasRejection: (state, reason: RejectionReason) =>
      state.rejectionReasons.includes(reason),
  },
});

export const {connectionStateLoaded, payloadRejected} = watchSyncSlice.actions;

export const {
  selectConnectionState,
  selectIsWatchUnreachable,
  selectIsDataLayerAvailable,
  selectHasRejection,
} = watchSyncSlice.selectors;
