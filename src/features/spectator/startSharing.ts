import type {MatchRecord} from '@wristpoint/domain';

import {
  type EntitlementResult,
  verifyEntitlement,
} from '../account/verifyEntitlement';
import type {AppThunk} from '../store/storeTypes';
import {selectSharedNames} from './selectSharedNames';
import {createShare, deleteShare} from './shareRequests';
import {selectShares} from './sharingSlice';

/** Binds the purchase to the account, then creates the share. The publisher sends its score. */
export function startSharing(
  match: MatchRecord,
): AppThunk<Promise<EntitlementResult>> {
  return async (dispatch, getState) => {
    const stoppedShare = selectShares(getState()).find(
      share => share.matchId === match.id && share.isStopRequested,
    );
    // Until the stop is confirmed, the backend would return the stopped code again.
    if (stoppedShare) {
      const deletion = await dispatch(deleteShare(stoppedShare.code));
      if (deletion.kind !== 'ok') {
        return deletion;
      }
    }

    const verification = await dispatch(verifyEntitlement());
    if (verification.kind !== 'ok') {
      return verification;
    }
    return dispatch(createShare(match, selectSharedNames(getState(), match)));
  };
}
