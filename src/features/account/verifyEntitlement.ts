import type {ApiResult} from '../../services/api/apiResult';
import {
  entitlementGranted,
  entitlementRevoked,
  selectEntitlement,
} from '../premium/premiumSlice';
import type {AppThunk} from '../store/storeTypes';
import {callApiWithSession} from './callApi';

export type EntitlementResult = ApiResult | {kind: 'not_purchased'};

/**
 * Has the backend verify the cached purchase and bind it to the signed-in account, if any.
 * Only a definite "not purchased" revokes the entitlement. An outage changes nothing.
 */
export function verifyEntitlement(): AppThunk<Promise<EntitlementResult>> {
  return async (dispatch, getState) => {
    const purchaseToken = selectEntitlement(getState())?.purchaseToken;
    if (purchaseToken === undefined) {
      return {kind: 'not_purchased'};
    }
    const result = await dispatch(
      callApiWithSession(api => api.verifyPurchase(purchaseToken)),
    );
    if (result.kind !== 'ok') {
      return result;
    }

    const {premium, verifiedAt} = result.data;
    // The store can replace or revoke the purchase during the request.
    if (selectEntitlement(getState())?.purchaseToken === purchaseToken) {
      dispatch(
        premium
          ? entitlementGranted({purchaseToken, verifiedAt})
          : entitlementRevoked(),
      );
    }
    return premium ? result : {kind: 'not_purchased'};
  };
}
