import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MATCH_STATUSES} from '@wristpoint/domain';
import {z} from 'zod';

import {
  type AccountState,
  selectIsSignedIn,
  signedOut,
} from '../account/accountSlice';

const shareSchema = z.object({
  code: z.string(),
  link: z.string(),
  matchId: z.string(),
  expiresAtMs: z.number(),
  /** The names that were last sent to the backend. */
  names: z.object({sideAName: z.string(), sideBName: z.string()}),
  /** The last revision that the backend has confirmed, or null before the first. */
  publishedRevision: z
    .object({
      seq: z.number(),
      status: z.enum(MATCH_STATUSES),
      publishedAtMs: z.number(),
    })
    .nullable(),
  /** The final score is delivered and can no longer be undone. It stays readable until expiry. */
  isFinished: z.boolean(),
  /** The user stopped sharing, and the backend has not confirmed it yet. */
  isStopRequested: z.boolean(),
  /** The last request failed and will be retried. */
  isRetrying: z.boolean(),
});

/** A spectator session that this phone publishes to. */
export type Share = z.infer<typeof shareSchema>;

export const storedSharingSchema = z.object({
  /** At most one for each match. */
  shares: z.array(shareSchema),
});

export type SharingState = z.infer<typeof storedSharingSchema>;

const initialState: SharingState = {shares: []};

export const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    shareStarted(state, {payload}: PayloadAction<Share>) {
      state.shares = state.shares.filter(
        share => share.matchId !== payload.matchId,
      );
      state.shares.push(payload);
    },
    shareUpdated(
      state,
      {payload}: PayloadAction<{code: string; changes: Partial<Share>}>,
    ) {
      state.shares = state.shares.map(share =>
        share.code === payload.code ? {...share, ...payload.changes} : share,
      );
    },
    shareStopRequested(state, {payload}: PayloadAction<{code: string}>) {
      const share = state.shares.find(({code}) => code === payload.code);
      if (share) {
        share.isStopRequested = true;
      }
    },
    shareRemoved(state, {payload}: PayloadAction<{code: string}>) {
      state.shares = state.shares.filter(({code}) => code !== payload.code);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectShares: state => state.shares,
    selectMatchShare: (state, matchId: string) =>
      state.shares.find(share => share.matchId === matchId),
  },
});

export const {shareStarted, shareUpdated, shareStopRequested, shareRemoved} =
  sharingSlice.actions;
export const {selectShares, selectMatchShare} = sharingSlice.selectors;

interface SharingRootState {
  account: AccountState;
  sharing: SharingState;
}

function needsPublishing(share: Share): boolean {
  return !share.isFinished && !share.isStopRequested;
}

function selectActiveShares(state: SharingRootState): Share[] {
  return selectIsSignedIn(state)
    ? selectShares(state).filter(needsPublishing)
    : [];
}

export function selectIsMatchShared(
  state: SharingRootState,
  matchId: string,
): boolean {
  return selectActiveShares(state).some(share => share.matchId === matchId);
}

/** Returns when the last active share expires, or null when there is none. */
export function selectSharingExpiryMs(state: SharingRootState): number | null {
  const expiryTimesMs = selectActiveShares(state).map(
    share => share.expiresAtMs,
  );
  return expiryTimesMs.length === 0 ? null : Math.max(...expiryTimesMs);
}

/** True while a share cannot continue until the user signs in again. */
export function selectIsSharingPaused(state: SharingRootState): boolean {
  return !selectIsSignedIn(state) && selectShares(state).some(needsPublishing);
}
