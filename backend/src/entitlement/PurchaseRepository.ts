/** A purchase that Google Play confirmed at `verifiedAt`. */
export interface Purchase {
  purchaseToken: string;
  accountId: string | null;
  verifiedAt: Date;
}

export interface PurchaseRepository {
  find(purchaseToken: string): Promise<Purchase | null>;
  listByAccount(accountId: string): Promise<Purchase[]>;
  /** Keeps the `accountId` of an existing purchase. */
  upsert(purchaseToken: string, verifiedAt: Date): Promise<void>;
  bindToAccount(purchaseToken: string, accountId: string): Promise<void>;
  delete(purchaseToken: string): Promise<void>;
}
