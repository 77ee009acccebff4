// None of these thunks rejects: a failed billing call is reported and treated as an outage.
import {shallowEqual} from 'react-redux';

import type {RestoreOutcome} from '../../services/Billing';
import {verifyEntitlement} from '../account/verifyEntitlement';
import type {AppThunk} from '../store/storeTypes';
import {
  entitlementGranted,
  entitlementRevoked,
  purchasePendingChanged,
  selectEntitlement,
} from './premiumSlice';

export type PurchaseStatus = RestoreOutcome['status'];

/** Resolves with the formatted price, or null when the store is unavailable. */
export function fetchPrice(): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, {services}) =>
    services.billing.getPrice().catch(error => {
      services.crashReporter.reportError(error);
      return null;
    });
}

export function buyPremium(): AppThunk<Promise<PurchaseStatus>> {
  return async dispatch => {
    const outcome = await dispatch(callBilling('buy'));
    dispatch(applyPurchaseOutcome(outcome));
    return outcome.status;
  };
}

/** Queries the store's records and updates the cached entitlement to match them. */
export function restorePurchase(): AppThunk<Promise<PurchaseStatus>> {
  return async (dispatch, getState) => {
    const stateBeforeQuery = getState().premium;
    const outcome = await dispatch(callBilling('restore'));
    // Closing the payment sheet resumes the app, so a query can start before a purchase
    // completes and resolve after it. Such a response must not revoke that purchase.
    const isStale = !shallowEqual(getState().premium, stateBeforeQuery);
    if (!isStale || outcome.status === 'purchased') {
      dispatch(applyPurchaseOutcome(outcome));
    }
    return outcome.status;
  };
}

export function applyPurchaseOutcome(outcome: RestoreOutcome): AppThunk<void> {
  return dispatch => {
    if (outcome.status === 'cancelled' || outcome.status === 'error') {
      return;
    }
    if (outcome.status === 'purchased') {
      dispatch(grantEntitlement(outcome.purchaseToken));
    } else if (outcome.status === 'not_owned') {
      dispatch(entitlementRevoked());
    }
    dispatch(purchasePendingChanged(outcome.status === 'pending'));
  };
}

/** Unlocks Premium at once. The backend verifies a new `purchaseToken` in the background. */
function grantEntitlement(purchaseToken: string): AppThunk<void> {
  return (dispatch, getState, {backgroundTasks}) => {
    const cachedToken = selectEntitlement(getState())?.purchaseToken;
    const verifiedAt = new Date().toISOString();
    dispatch(entitlementGranted({purchaseToken, verifiedAt}));
    if (purchaseToken !== cachedToken) {
      backgroundTasks.trackTask(dispatch(verifyEntitlement()));
    }
  };
}

function callBilling(
  method: 'buy' | 'restore',
): AppThunk<Promise<RestoreOutcome>> {
  return async (_dispatch, _getState, {services}) => {
    try {
      return await services.billing[method]();
    } catch (error) {
      services.crashReporter.reportError(error);
      return {status: 'error'};
    }
  };
}
