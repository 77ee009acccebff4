import type {PurchaseVerifier} from '../../backend/src/entitlement/PurchaseVerifier';
import {DEV_PURCHASE_TOKEN} from './devPurchaseToken';

/** A suffix makes a separate purchase, so that two accounts can have Premium at once. */
export function createFakePurchaseVerifier(): PurchaseVerifier {
  return {
    async verifyPurchase(purchaseToken) {
      return purchaseToken.startsWith(DEV_PURCHASE_TOKEN)
        ? {status: 'purchased'}
        : {status: 'not_purchased'};
    },
  };
}
