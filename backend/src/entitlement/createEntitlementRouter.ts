import {
  entitlementRequestSchema,
  type EntitlementResponse,
} from '@wristpoint/domain';
import {Router} from 'express';
import type {AuthSessionService} from '../auth/createAuthSessionService';
import {getBearerToken} from '../auth/getBearerToken';
import type {DataStore} from '../DataStore';
import {validateBody} from '../http/requestBody';
import type {RateLimits} from '../rate-limit/createRateLimits';
import {getClientIpKey} from '../rate-limit/getClientIpKey';
import type {EntitlementService} from './createEntitlementService';

interface Dependencies {
  authSessionService: AuthSessionService;
  entitlementService: EntitlementService;
  dataStore: DataStore;
  rateLimits: RateLimits;
}

export function createEntitlementRouter({
  authSessionService,
  entitlementService,
  dataStore,
  rateLimits,
}: Dependencies): Router {
  return Router().post('/entitlement/verify', async (request, response) => {
    // Buying needs no sign-in, so the bearer token is optional.
    const account =
      request.get('Authorization') === undefined
        ? null
        : await authSessionService.authenticateToken(getBearerToken(request));
    const {purchaseToken} = validateBody(request, entitlementRequestSchema);
    await rateLimits.purchaseChecksPerIp.countRequest(getClientIpKey(request));

    const {premium, verifiedAt} =
      await entitlementService.verifyPurchase(purchaseToken);
    if (premium && account !== null) {
      await dataStore.purchases.bindPurchase(purchaseToken, account.id);
    }
    response.json({
      premium,
      verifiedAt: verifiedAt.toISOString(),
    } satisfies EntitlementResponse);
  });
}
