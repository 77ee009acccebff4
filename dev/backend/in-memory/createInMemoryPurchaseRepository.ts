import type {PurchaseRepository} from '../../../backend/src/entitlement/PurchaseRepository';
import type {Tables} from './tables';

export function createInMemoryPurchaseRepository({
  purchases,
}: Tables): PurchaseRepository {
  return {
    async findPurchase(purchaseToken) {
      return purchases.get(purchaseToken) ?? null;
    },

    async listPurchases(accountId) {
      return [...purchases.values()].filter(row => row.accountId === accountId);
    },

    async upsertPurchase(purchaseToken, verifiedAt) {
      const accountId = purchases.get(purchaseToken)?.accountId ?? null;
      purchases.set(purchaseToken, {purchaseToken, accountId, verifiedAt});
    },

    async bindPurchase(purchaseToken, accountId) {
      const purchase = purchases.get(purchaseToken);
      if (purchase !== undefined) {
        purchases.set(purchaseToken, {...purchase, accountId});
      }
    },

    async deletePurchase(purchaseToken) {
      purchases.delete(purchaseToken);
    },
  };
}
