import {
  getSpectatorPagePath,
  publishedStateSchema,
  spectatorSessionRequestSchema,
  type SpectatorSessionResponse,
} from '@wristpoint/domain';
import {Router} from 'express';
import type {AuthSessionService} from '../auth/createAuthSessionService';
import {getBearerToken} from '../auth/getBearerToken';
import type {EntitlementService} from '../entitlement/createEntitlementService';
import {ApiError} from '../http/ApiError';
import {validateBody} from '../http/requestBody';
import type {RateLimits} from '../rate-limit/createRateLimits';
import {getClientIpKey} from '../rate-limit/getClientIpKey';
import {CodeNotFoundError} from './CodeNotFoundError';
import type {SharingService} from './createSharingService';

interface Dependencies {
  authSessionService: AuthSessionService;
  entitlementService: EntitlementService;
  sharingService: SharingService;
  rateLimits: RateLimits;
  publicUrl: string;
}

/** The routes that the player's phone calls. */
export function createPublisherRouter({
  authSessionService: {authenticateToken},
  entitlementService,
  sharingService,
  rateLimits,
  publicUrl,
}: Dependencies): Router {
  const router = Router();

  router.post('/spectator', async (request, response) => {
    const account = await authenticateToken(getBearerToken(request));
    const body = validateBody(request, spectatorSessionRequestSchema);
    if (!(await entitlementService.hasPremium(account.id))) {
      throw new ApiError(
        'premium_required',
        'Account has no verified premium purchase',
      );
    }
    const {code, expiresAt} = await sharingService.startSharing(account.id, {
      ...body,
      startedAt: body.startedAt === undefined ? null : new Date(body.startedAt),
    });
    response.status(201).json({
      code,
      link: publicUrl + getSpectatorPagePath(code),
      expiresAt: expiresAt.toISOString(),
    } satisfies SpectatorSessionResponse);
  });

  router.put('/spectator/:code', async (request, response) => {
    const account = await authenticateToken(getBearerToken(request));
    const state = validateBody(request, publishedStateSchema);
    const session = await sharingService.findSession(request.params.code);
    if (session?.accountId !== account.id) {
      throw new CodeNotFoundError();
    }
    if (state.matchId !== session.matchId) {
      throw new ApiError(
        'invalid_request',
        `matchId: expected ${session.matchId}, received ${state.matchId}`,
      );
    }
    await rateLimits.statesPerSession.countRequest(session.code);
    await sharingService.publishState(session, state);
    response.sendStatus(204);
  });

  router.delete('/spectator/:code', async (request, response) => {
    const account = await authenticateToken(getBearerToken(request));
    const session = await sharingService.findSession(request.params.code);
    if (session?.accountId === account.id) {
      await sharingService.stopSharing(session);
      response.sendStatus(204);
      return;
    }
    // The status below reveals whether the code exists, so it counts as a look-up.
    await rateLimits.failedLookupsPerIp.countRequest(getClientIpKey(request));
    if (session !== null) {
      throw new CodeNotFoundError();
    }
    // The phone repeats an unconfirmed stop, so a code that is already gone is a success.
    response.sendStatus(204);
  });

  return router;
}
