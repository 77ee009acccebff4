import type {
  Billing,
  PurchaseOutcome,
  RestoreOutcome,
} from '../../src/services/Billing';
import {DEV_PURCHASE_TOKEN} from '../backend/devPurchaseToken';
import {createEmitter} from './emitter';

export interface FakeStoreState {
  isAvailable: boolean;
  /** How the next `buy` call ends. */
  buyStatus: PurchaseOutcome['status'];
  /** The store's record of the product. */
  ownership: 'not_owned' | 'pending' | 'purchased';
}

export interface FakeBilling extends Billing {
  storeState: FakeStoreState;
  completePendingPurchase(): void;
}

const PURCHASED: PurchaseOutcome = {
  status: 'purchased',
  purchaseToken: DEV_PURCHASE_TOKEN,
};

export function createFakeBilling(): FakeBilling {
  const purchaseEvents = createEmitter<[PurchaseOutcome]>();
  const storeState: FakeStoreState = {
    isAvailable: true,
    buyStatus: 'purchased',
    ownership: 'not_owned',
  };

  return {
    getPrice: async () => (storeState.isAvailable ? '€6.99' : null),
    async buy() {
      const status = storeState.isAvailable ? storeState.buyStatus : 'error';
      if (status === 'purchased' || status === 'pending') {
        storeState.ownership = status;
      }
      return status === 'purchased' ? PURCHASED : {status};
    },
    async restore(): Promise<RestoreOutcome> {
      const status = storeState.isAvailable ? storeState.ownership : 'error';
      return status === 'purchased' ? PURCHASED : {status};
    },
    addPurchaseListener: purchaseEvents.addListener,

    storeState,
    completePendingPurchase() {
      storeState.ownership = 'purchased';
      purchaseEvents.emitEvent(PURCHASED);
    },
  };
}
