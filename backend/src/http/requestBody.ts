import {describeValidationError} from '@wristpoint/domain';
import express, {type Request} from 'express';
import type {z} from 'zod';
import {ApiError} from './ApiError';

export const MAX_BODY_BYTES = 32 * 1024;

export const parseJsonBody = express.json({limit: MAX_BODY_BYTES});

/** Returns the normalized body, or throws `invalid_request`. */
export function validateBody<Body>(
  request: Request,
  schema: z.ZodType<Body>,
): Body {
  if (request.body === undefined) {
    throw new ApiError(
      'invalid_request',
      'Request needs a body with Content-Type application/json',
    );
  }
  const result = schema.safeParse(request.body);
  if (!result.success) {
    throw new ApiError(
      'invalid_request',
      describeValidationError(result.error),
    );
  }
  return result.data;
}
