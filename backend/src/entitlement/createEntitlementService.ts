import {MS_PER_HOUR} from '@wristpoint/domain';
import type {BackendServices} from '../BackendServices';
import {ApiError} from '../http/ApiError';
import type {Purchase} from './PurchaseRepository';

const MAX_VERIFICATION_AGE_MS = 24 * MS_PER_HOUR;

interface Entitlement {
  premium: boolean;
  verifiedAt: Date;
}

export interface EntitlementService {
  /** Queries Google Play. During an outage, the last verification of the purchase applies. */
  verifyPurchase(purchaseToken: string): Promise<Entitlement>;
  hasPremium(accountId: string): Promise<boolean>;
}

export function createEntitlementService({
  dataStore,
  purchaseVerifier,
  logger,
}: BackendServices): EntitlementService {
  const {purchases} = dataStore;

  async function verifyPurchase(purchaseToken: string): Promise<Entitlement> {
    const verdict = await purchaseVerifier.verifyPurchase(purchaseToken);
    const verifiedAt = new Date();
    switch (verdict.status) {
      case 'purchased':
        await purchases.upsertPurchase(purchaseToken, verifiedAt);
        return {premium: true, verifiedAt};
      case 'not_purchased':
        await purchases.deletePurchase(purchaseToken);
        return {premium: false, verifiedAt};
      case 'unavailable':
        return getStoredEntitlement(purchaseToken, verdict.cause);
    }
  }

  async function getStoredEntitlement(
    purchaseToken: string,
    cause: unknown,
  ): Promise<Entitlement> {
    const purchase = await purchases.findPurchase(purchaseToken);
    if (purchase === null) {
      throw new ApiError('service_unavailable', 'Google Play is unreachable', {
        cause,
      });
    }
    logger.warn(
      {err: cause},
      'Google Play is unreachable, using the stored verification',
    );
    return {premium: true, verifiedAt: purchase.verifiedAt};
  }

  async function isPurchaseValid(purchase: Purchase): Promise<boolean> {
    if (Date.now() - purchase.verifiedAt.getTime() <= MAX_VERIFICATION_AGE_MS) {
      return true;
    }
    const {premium} = await verifyPurchase(purchase.purchaseToken);
    return premium;
  }

  async function hasPremium(accountId: string): Promise<boolean> {
    for (const purchase of await purchases.listPurchases(accountId)) {
      if (await isPurchaseValid(purchase)) {
        return true;
      }
    }
    return false;
  }

  return {verifyPurchase, hasPremium};
}
