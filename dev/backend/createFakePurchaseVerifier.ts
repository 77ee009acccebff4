import type {PurchaseVerifier} from '../../backend/src/entitlement/PurchaseVerifier';
import {DEV_PURCHASE_TOKEN} from './devPurchaseToken';

export function createFakePurchaseVerifier(): PurchaseVerifier {
  return {
    async verifyPurchase(purchaseToken) {
      return purchaseToken === DEV_PURCHASE_TOKEN
        ? {status: 'purchased'}
        : {status: 'not_purchased'};
    },
  };
}
