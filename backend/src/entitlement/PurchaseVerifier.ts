export type PurchaseVerdict =
  | {status: 'purchased'}
  /** A definite answer: pending, refunded, unknown or another product. */
  | {status: 'not_purchased'}
  | {status: 'unavailable'; cause: unknown};

export interface PurchaseVerifier {
  verifyPurchase(purchaseToken: string): Promise<PurchaseVerdict>;
}
