import {type RateLimiterAbstract, RateLimiterRes} from 'rate-limiter-flexible';
import {computeSha256} from '../computeSha256';
import {RateLimitError} from '../http/ApiError';

export interface RateLimit {
  /** Counts one request, and throws `RateLimitError` when it exceeds the limit. */
  countRequest(key: string): Promise<void>;
  /** Throws `RateLimitError` when `key` has no request left. Counts nothing. */
  assertRequestAllowed(key: string): Promise<void>;
  deleteCounter(key: string): Promise<void>;
}

/** Keys are hashed, so that `limiter` stores no readable email or IP address. */
export function createRateLimit(limiter: RateLimiterAbstract): RateLimit {
  return {
    async countRequest(key) {
      try {
        await limiter.consume(computeSha256(key));
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes
          ? new RateLimitError(rejection.msBeforeNext)
          : rejection;
      }
    },

    async assertRequestAllowed(key) {
      const counter = await limiter.get(computeSha256(key));
      if (counter?.remainingPoints === 0) {
        throw new RateLimitError(counter.msBeforeNext);
      }
    },

    async deleteCounter(key) {
      await limiter.delete(computeSha256(key));
    },
  };
}
