import {MS_PER_SECOND} from '@wristpoint/domain';
import {type AxiosResponse, HttpStatusCode} from 'axios';
import {z} from 'zod';

import type {ApiResult} from './apiResult';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

const retryAfterSecondsSchema = z.coerce
  .number()
  .positive()
  .catch(DEFAULT_RETRY_AFTER_SECONDS);

export function parseResponse<Data>(
  {status, headers, data}: AxiosResponse<unknown>,
  bodySchema: z.ZodType<Data>,
): ApiResult<Data> {
  switch (status) {
    case HttpStatusCode.Ok:
    case HttpStatusCode.Created:
    case HttpStatusCode.NoContent: {
      const body = bodySchema.safeParse(data);
      return body.success
        ? {kind: 'ok', data: body.data}
        : {kind: 'unexpected'};
    }
    case HttpStatusCode.Unauthorized:
      return {kind: 'unauthorized'};
    case HttpStatusCode.Forbidden:
      return {kind: 'premium_required'};
    case HttpStatusCode.NotFound:
      return {kind: 'not_found'};
    case HttpStatusCode.TooManyRequests: {
      const seconds = retryAfterSecondsSchema.parse(headers['retry-after']);
      return {kind: 'rate_limited', retryAfterMs: seconds * MS_PER_SECOND};
    }
    default:
      return status >= HttpStatusCode.InternalServerError
        ? {kind: 'unavailable'}
        : {kind: 'unexpected'};
  }
}
