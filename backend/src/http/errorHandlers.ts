import type {ApiErrorCode} from '@wristpoint/domain';
import type {NextFunction, Request, Response} from 'express';
import {z} from 'zod';
import {isDeletedAccountError} from '../database/isDeletedAccountError';
import {ApiError, RateLimitError} from './ApiError';
import {MAX_BODY_BYTES} from './requestBody';

const STATUS_BY_ERROR_CODE: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  premium_required: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** What Express throws for a URL or a body that it cannot parse. */
const parseErrorSchema = z.object({status: z.int().min(400).max(499)});

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No ${request.method} route at this path`);
}

export function sendErrorResponse(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const {code, message} = prepareErrorResponse(response, error);
  response.json({error: {code, message}});
}

/** Sets the status and headers for `error`, and returns what the client may know of it. */
export function prepareErrorResponse(
  response: Response,
  error: unknown,
): ApiError {
  const apiError = convertToApiError(error);
  response.status(STATUS_BY_ERROR_CODE[apiError.code]);
  if (apiError instanceof RateLimitError) {
    response.set('Retry-After', String(apiError.retryAfterSeconds));
  }
  if (response.statusCode >= 500) {
    // pino-http adds `err` to the log entry of the request.
    response.err = apiError;
  }
  return apiError;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDeletedAccountError(error)) {
    return new ApiError('unauthorized', 'Account was deleted');
  }
  const parseError = parseErrorSchema.safeParse(error);
  if (!parseError.success) {
    return new ApiError('internal_error', 'Internal server error', {
      cause: error,
    });
  }
  return parseError.data.status === 413
    ? new ApiError(
        'payload_too_large',
        `Request body exceeds ${MAX_BODY_BYTES} bytes`,
      )
    : new ApiError('invalid_request', 'Request URL or JSON body is malformed');
}
