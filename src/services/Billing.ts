import type {Unsubscribe} from './Unsubscribe';

export type PurchaseOutcome =
  | {status: 'purchased'; purchaseToken: string}
  | {status: 'pending'}
  | {status: 'cancelled'}
  | {status: 'error'};

/** `not_owned` is a successful store response that lacks the product. */
export type RestoreOutcome = PurchaseOutcome | {status: 'not_owned'};

/** The premium product in Google Play. The implementation acknowledges each purchase. */
export interface Billing {
  /** Resolves with the formatted price, or null when the store is unavailable. */
  getPrice(): Promise<string | null>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Reports changes outside `buy`, such as a pending purchase that completes. */
  addPurchaseListener(
    listener: (outcome: PurchaseOutcome) => void,
  ): Unsubscribe;
}
