import {PUBLISH_INTERVAL_MS} from '@wristpoint/domain';
import type {
  IRateLimiterOptions,
  RateLimiterAbstract,
} from 'rate-limiter-flexible';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../durations';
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
        duration: windowMs / SECOND_MS,
      }),
    );
  }

  return {
    codeRequestsPerEmail: defineLimit('code-email', 5, HOUR_MS),
    codeRequestsPerIp: defineLimit('code-ip', 30, 15 * MINUTE_MS),
    signInAttemptsPerIp: defineLimit('sign-in', 150, 15 * MINUTE_MS),
    purchaseChecksPerIp: defineLimit('purchase', 60, MINUTE_MS),
    failedLookupsPerIp: defineLimit('lookup', 30, MINUTE_MS),
    // Network jitter can deliver two states within one publish interval.
    statesPerSession: defineLimit('publish', 2, PUBLISH_INTERVAL_MS),
  };
}
