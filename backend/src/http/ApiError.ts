import {type ApiErrorCode, MS_PER_SECOND} from '@wristpoint/domain';

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterMs: number) {
    const retryAfterSeconds = Math.max(
      1,
      Math.ceil(retryAfterMs / MS_PER_SECOND),
    );
    super(
      'rate_limited',
      `Rate limit exceeded, retry after ${retryAfterSeconds} s`,
    );
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
