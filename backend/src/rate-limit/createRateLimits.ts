import {
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  PUBLISH_INTERVAL_MS,
} from '@wristpoint/domain';
import type {
  IRateLimiterOptions,
  RateLimiterAbstract,
} from 'rate-limiter-flexible';
import {createRateLimit, type RateLimit} from './createRateLimit';

export type RateLimiterFactory = (
  options: IRateLimiterOptions,
) => RateLimiterAbstract;

export interface RateLimits {
  codeRequestsPerEmail: RateLimit;
  codeRequestsPerIp: RateLimit;
  signInAttemptsPerIp: RateLimit;
  purchaseChecksPerIp: RateLimit;
  failedLookupsPerIp: RateLimit;
  statesPerSession: RateLimit;
}

export function createRateLimits(
  createRateLimiter: RateLimiterFactory,
): RateLimits {
  function defineLimit(
    keyPrefix: string,
    requestCount: number,
    windowMs: number,
  ): RateLimit {
    return createRateLimit(
      createRateLimiter({
        keyPrefix,
        points: requestCount,
        duration: windowMs / MS_PER_SECOND,
      }),
    );
  }

  return {
    codeRequestsPerEmail: defineLimit('code-email', 5, MS_PER_HOUR),
    codeRequestsPerIp: defineLimit('code-ip', 30, 15 * MS_PER_MINUTE),
    signInAttemptsPerIp: defineLimit('sign-in', 150, 15 * MS_PER_MINUTE),
    purchaseChecksPerIp: defineLimit('purchase', 60, MS_PER_MINUTE),
    failedLookupsPerIp: defineLimit('lookup', 30, MS_PER_MINUTE),
    // Network jitter can deliver two states within one publish interval.
    statesPerSession: defineLimit('publish', 2, PUBLISH_INTERVAL_MS),
  };
}
