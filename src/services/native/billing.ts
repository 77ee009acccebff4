import {PREMIUM_PRODUCT_ID} from '@wristpoint/domain';
import type {
  Spec as BillingModule,
  PurchasesResponse,
  StorePurchase,
} from '../../specs/NativeBilling';
import type {Billing, RestoreOutcome} from '../Billing';
import type {CrashReporter} from '../CrashReporter';

// Constants of the Play Billing Library.
const RESPONSE_OK = 0;
const RESPONSE_USER_CANCELED = 1;
const RESPONSE_ITEM_ALREADY_OWNED = 7;
const STATE_PURCHASED = 1;
const STATE_PENDING = 2;

export function createBilling(
  billingModule: BillingModule,
  crashReporter: CrashReporter,
): Billing {
  /** After a failure the purchase stays unacknowledged, so the next `restore` retries. */
  async function acknowledgePurchase(purchaseToken: string): Promise<void> {
    const responseCode = await billingModule.acknowledgePurchase(purchaseToken);
    if (responseCode !== RESPONSE_OK) {
      crashReporter.reportError(
        new Error(`acknowledgePurchase returned responseCode ${responseCode}`),
      );
    }
  }

  async function processResponse({
    responseCode,
    purchases,
  }: PurchasesResponse): Promise<RestoreOutcome> {
    if (responseCode === RESPONSE_USER_CANCELED) {
      return {status: 'cancelled'};
    }
    if (responseCode !== RESPONSE_OK) {
      return {status: 'error'};
    }
    const purchase = findPremiumPurchase(purchases, STATE_PURCHASED);
    if (!purchase) {
      return findPremiumPurchase(purchases, STATE_PENDING)
        ? {status: 'pending'}
        : {status: 'not_owned'};
    }
    if (!purchase.isAcknowledged) {
      await acknowledgePurchase(purchase.purchaseToken);
    }
    return {status: 'purchased', purchaseToken: purchase.purchaseToken};
  }

  return {
    getPrice: () => billingModule.queryPrice(PREMIUM_PRODUCT_ID),

    async buy() {
      let response = await billingModule.launchPurchase(PREMIUM_PRODUCT_ID);
      if (response.responseCode === RESPONSE_ITEM_ALREADY_OWNED) {
        response = await billingModule.queryPurchases();
      }
      const outcome = await processResponse(response);
      return outcome.status === 'not_owned' ? {status: 'error'} : outcome;
    },

    restore: async () => processResponse(await billingModule.queryPurchases()),

    addPurchaseListener(listener) {
      const subscription = billingModule.onPurchasesUpdated(async response => {
        const outcome = await processResponse(response);
        // An update lists only the changed purchases, so it cannot revoke premium.
        if (outcome.status !== 'not_owned') {
          listener(outcome);
        }
      });
      return () => subscription.remove();
    },
  };
}

function findPremiumPurchase(
  purchases: StorePurchase[],
  purchaseState: number,
): StorePurchase | undefined {
  return purchases.find(
    purchase =>
      purchase.productIds.includes(PREMIUM_PRODUCT_ID) &&
      purchase.purchaseState === purchaseState,
  );
}
