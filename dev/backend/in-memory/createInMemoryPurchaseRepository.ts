import type {PurchaseRepository} from '../../../backend/src/entitlement/PurchaseRepository';
import type {Tables} from './tables';

export function createInMemoryPurchaseRepository({
  purchases,
}: Tables): PurchaseRepository {
  return {
    async find(purchaseToken) {
      return purchases.get(purchaseToken) ?? null;
    },

    async listByAccount(accountId) {
      return [...purchases.values()].filter(row => row.accountId === accountId);
    },

    async upsert(purchaseToken, verifiedAt) {
      const accountId = purchases.get(purchaseToken)?.accountId ?? null;
      purchases.set(purchaseToken, {purchaseToken, accountId, verifiedAt});
    },

    async bindToAccount(purchaseToken, accountId) {
      const purchase = purchases.get(purchaseToken);
      if (purchase !== undefined) {
        purchases.set(purchaseToken, {...purchase, accountId});
      }
    },

    async delete(purchaseToken) {
      purchases.delete(purchaseToken);
    },
  };
}
