import {Router} from 'express';
import type {AuthSessionService} from '../auth/createAuthSessionService';
import {getBearerToken} from '../auth/getBearerToken';
import type {DataStore} from '../DataStore';
import type {RateLimits} from '../rate-limit/createRateLimits';

interface Dependencies {
  authSessionService: AuthSessionService;
  dataStore: DataStore;
  rateLimits: RateLimits;
}

export function createAccountRouter({
  authSessionService,
  dataStore,
  rateLimits,
}: Dependencies): Router {
  return Router().delete('/account', async (request, response) => {
    const account = await authSessionService.authenticateToken(
      getBearerToken(request),
    );
    await rateLimits.codeRequestsPerEmail.deleteCounter(account.email);
    await dataStore.accounts.deleteAccount(account);
    response.sendStatus(204);
  });
}
