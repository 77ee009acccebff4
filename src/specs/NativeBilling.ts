import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type StorePurchase = {
  productIds: string[];
  purchaseToken: string;
  /** A `Purchase.PurchaseState` constant of the Play Billing Library. */
  purchaseState: number;
  isAcknowledged: boolean;
};

export type PurchasesResponse = {
  /** A `BillingClient.BillingResponseCode` constant of the Play Billing Library. */
  responseCode: number;
  purchases: StorePurchase[];
};

export interface Spec extends TurboModule {
  /** Resolves with null when Google Play is unavailable or does not offer the product. */
  queryPrice(productId: string): Promise<string | null>;
  /** Resolves when the purchase sheet closes. */
  launchPurchase(productId: string): Promise<PurchasesResponse>;
  queryPurchases(): Promise<PurchasesResponse>;
  /** Resolves with the response code. */
  acknowledgePurchase(purchaseToken: string): Promise<number>;
  /** Emitted for updates that do not result from `launchPurchase`. */
  readonly onPurchasesUpdated: CodegenTypes.EventEmitter<PurchasesResponse>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WristpointBilling');
