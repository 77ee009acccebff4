import type {FeatureContext} from '../store/storeTypes';
import {applyPurchaseOutcome, restorePurchase} from './purchases';

/** Detects what happens outside the app: a completed payment, a refund, another device's purchase. */
export function startPurchaseSync({
  store,
  services,
  backgroundTasks,
}: FeatureContext): void {
  function queryStore(): void {
    backgroundTasks.trackTask(store.dispatch(restorePurchase()));
  }

  services.billing.addPurchaseListener(outcome =>
    store.dispatch(applyPurchaseOutcome(outcome)),
  );
  services.appLifecycle.addResumeListener(queryStore);
  queryStore();
}
