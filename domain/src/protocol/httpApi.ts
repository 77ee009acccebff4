// Request and response bodies of the HTTP API, shared by the backend and the phone.
import {z} from 'zod';
import {
  matchIdSchema,
  sideNameSchema,
  sportSchema,
  timestampSchema,
} from './fieldSchemas';
import {publishedStateSchema} from './liveStateSchemas';
import type {SpectatorView} from './spectatorView';

export const SIGN_IN_CODE_LENGTH = 6;

/** Minimum interval between two `PUT /spectator/:code` requests. */
export const PUBLISH_INTERVAL_MS = 1000;

const MAX_EMAIL_LENGTH = 254;
/** Fits a PostgreSQL index entry. */
const MAX_PURCHASE_TOKEN_LENGTH = 2048;

export const API_ERROR_CODES = [
  'invalid_request',
  'unauthorized',
  'premium_required',
  'not_found',
  'payload_too_large',
  'rate_limited',
  'service_unavailable',
  'internal_error',
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

const signInCodeSchema = z
  .string()
  .transform(code => code.replace(/[\s-]/g, ''))
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/));

export const signInCodeRequestSchema = z.object({email: emailSchema});

export const signInRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});

export const signInResponseSchema = z.object({token: z.string().min(1)});

export const entitlementRequestSchema = z.object({
  purchaseToken: z
    .string()
    .max(MAX_PURCHASE_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, {error: 'must be printable ASCII without spaces'}),
});

export const entitlementResponseSchema = z.object({
  premium: z.boolean(),
  verifiedAt: timestampSchema,
});
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>;

export const spectatorSessionRequestSchema = z.object({
  matchId: matchIdSchema,
  sport: sportSchema,
  sideAName: sideNameSchema,
  sideBName: sideNameSchema,
  startedAt: timestampSchema.optional(),
});
export type SpectatorSessionRequest = z.infer<
  typeof spectatorSessionRequestSchema
>;

export const spectatorSessionResponseSchema = z.object({
  code: z.string(),
  link: z.string(),
  expiresAt: timestampSchema,
});
export type SpectatorSessionResponse = z.infer<
  typeof spectatorSessionResponseSchema
>;

export const spectatorViewSchema: z.ZodType<SpectatorView> = z.object({
  code: z.string(),
  sport: sportSchema,
  sideAName: sideNameSchema,
  sideBName: sideNameSchema,
  startedAt: timestampSchema.nullable(),
  expiresAt: timestampSchema,
  state: publishedStateSchema.nullable(),
  stateAgeMs: z.number().min(0),
});
