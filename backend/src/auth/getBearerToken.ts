import type {Request} from 'express';
import {ApiError} from '../http/ApiError';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export function getBearerToken(request: Request): string {
  const token = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
  if (token === undefined) {
    throw new ApiError(
      'unauthorized',
      'Authorization header must be "Bearer <token>"',
    );
  }
  return token;
}
