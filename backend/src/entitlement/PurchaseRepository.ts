/** A purchase that Google Play confirmed at `verifiedAt`. */
export interface Purchase {
  purchaseToken: string;
  accountId: string | null;
  verifiedAt: Date;
}

export interface PurchaseRepository {
  findPurchase(purchaseToken: string): Promise<Purchase | null>;
  listPurchases(accountId: string): Promise<Purchase[]>;
  /** Keeps the `accountId` of an existing purchase. */
  upsertPurchase(purchaseToken: string, verifiedAt: Date): Promise<void>;
  bindPurchase(purchaseToken: string, accountId: string): Promise<void>;
  deletePurchase(purchaseToken: string): Promise<void>;
}
