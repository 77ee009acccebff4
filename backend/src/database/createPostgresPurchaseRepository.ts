import {eq} from 'drizzle-orm';
import type {NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {PurchaseRepository} from '../entitlement/PurchaseRepository';
import {purchases} from './schema';

export function createPostgresPurchaseRepository(
  database: NodePgDatabase,
): PurchaseRepository {
  return {
    async findPurchase(purchaseToken) {
      const [purchase] = await database
        .select()
        .from(purchases)
        .where(eq(purchases.purchaseToken, purchaseToken));
      return purchase ?? null;
    },

    async listPurchases(accountId) {
      return database
        .select()
        .from(purchases)
        .where(eq(purchases.accountId, accountId));
    },

    async upsertPurchase(purchaseToken, verifiedAt) {
      await database
        .insert(purchases)
        .values({purchaseToken, verifiedAt})
        .onConflictDoUpdate({
          target: purchases.purchaseToken,
          set: {verifiedAt},
        });
    },

    async bindPurchase(purchaseToken, accountId) {
      await database
        .update(purchases)
        .set({accountId})
        .where(eq(purchases.purchaseToken, purchaseToken));
    },

    async deletePurchase(purchaseToken) {
      await database
        .delete(purchases)
        .where(eq(purchases.purchaseToken, purchaseToken));
    },
  };
}
