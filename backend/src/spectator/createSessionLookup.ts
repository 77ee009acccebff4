import type {Request} from 'express';
import type {RateLimit} from '../rate-limit/createRateLimit';
import {getClientIpKey} from '../rate-limit/getClientIpKey';
import {CodeNotFoundError} from './CodeNotFoundError';
import type {SharingService} from './createSharingService';
import type {SpectatorSession} from './SpectatorSessionRepository';

/** Returns the session that an anonymous request names, or throws `not_found` or `rate_limited`. */
export type SessionLookup = (
  request: Request<{code: string}>,
) => Promise<SpectatorSession>;

/** Only failures count toward `failureLimit`, because a whole club shares one IP address. */
export function createSessionLookup(
  sharingService: SharingService,
  failureLimit: RateLimit,
): SessionLookup {
  return async request => {
    const clientIpKey = getClientIpKey(request);
    // Valid codes are refused too. Otherwise a correct guess would still succeed.
    await failureLimit.assertRequestAllowed(clientIpKey);
    const session = await sharingService.findSession(request.params.code);
    if (session === null) {
      await failureLimit.countRequest(clientIpKey);
      throw new CodeNotFoundError();
    }
    return session;
  };
}
