import {createFakeBilling, type FakeBilling} from '../../services/fakeBilling';
import type {ConditionStore} from '../conditions';

/** Returns the fake store with its state held in `conditions`, so a purchase survives a reload. */
export function createBrowserBilling(conditions: ConditionStore): FakeBilling {
  const billing = createFakeBilling();

  function loadStoreState(): void {
    const {isStoreAvailable, buyStatus, ownership} = conditions.getValue();
    billing.storeState.isAvailable = isStoreAvailable;
    billing.storeState.buyStatus = buyStatus;
    billing.storeState.ownership = ownership;
  }

  function saveOwnership(): void {
    conditions.updateValue({ownership: billing.storeState.ownership});
  }

  loadStoreState();
  conditions.addListener(loadStoreState);

  return {
    ...billing,
    async buy() {
      const outcome = await billing.buy();
      saveOwnership();
      return outcome;
    },
    completePendingPurchase() {
      billing.completePendingPurchase();
      saveOwnership();
    },
  };
}
