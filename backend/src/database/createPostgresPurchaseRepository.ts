import {eq} from 'drizzle-orm';
import type {NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {PurchaseRepository} from '../entitlement/PurchaseRepository';
import {purchases} from './schema';

export function createPostgresPurchaseRepository(
  database: NodePgDatabase,
): PurchaseRepository {
  return {
    async find(purchaseToken) {
      const [purchase] = await database
        .select()
        .from(purchases)
        .where(eq(purchases.purchaseToken, purchaseToken));
      return purchase ?? null;
    },

    async listByAccount(accountId) {
      return database
        .select()
        .from(purchases)
        .where(eq(purchases.accountId, accountId));
    },

    async upsert(purchaseToken, verifiedAt) {
      await database
        .insert(purchases)
        .values({purchaseToken, verifiedAt})
        .onConflictDoUpdate({
          target: purchases.purchaseToken,
          set: {verifiedAt},
        });
    },

    async bindToAccount(purchaseToken, accountId) {
      await database
        .update(purchases)
        .set({accountId})
        .where(eq(purchases.purchaseToken, purchaseToken));
    },

    async delete(purchaseToken) {
      await database
        .delete(purchases)
        .where(eq(purchases.purchaseToken, purchaseToken));
    },
  };
}
