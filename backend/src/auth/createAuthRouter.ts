import {signInCodeRequestSchema, signInRequestSchema} from '@wristpoint/domain';
import {Router} from 'express';
import {z} from 'zod';
import {ApiError} from '../http/ApiError';
import {getRequestLanguage} from '../http/getRequestLanguage';
import {validateBody} from '../http/requestBody';
import type {RateLimits} from '../rate-limit/createRateLimits';
import {getClientIpKey} from '../rate-limit/getClientIpKey';
import type {AuthSessionService} from './createAuthSessionService';
import type {SignInCodeService} from './createSignInCodeService';
import {getBearerToken} from './getBearerToken';

/** Accepts any text as `code`, because a malformed code gets 401 like any other wrong one. */
const signInAttemptSchema = signInRequestSchema.extend({code: z.string()});

interface Dependencies {
  signInCodeService: SignInCodeService;
  authSessionService: AuthSessionService;
  rateLimits: RateLimits;
}

export function createAuthRouter({
  signInCodeService,
  authSessionService,
  rateLimits,
}: Dependencies): Router {
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const {email} = validateBody(request, signInCodeRequestSchema);
    await rateLimits.codeRequestsPerIp.countRequest(getClientIpKey(request));
    await rateLimits.codeRequestsPerEmail.countRequest(email);
    await signInCodeService.sendCode(email, getRequestLanguage(request));
    response.sendStatus(204);
  });

  router.post('/auth/verify', async (request, response) => {
    const {email, code} = validateBody(request, signInAttemptSchema);
    await rateLimits.signInAttemptsPerIp.countRequest(getClientIpKey(request));
    const parsedCode = signInRequestSchema.shape.code.safeParse(code);
    const isRedeemed =
      parsedCode.success &&
      (await signInCodeService.redeemCode(email, parsedCode.data));
    if (!isRedeemed) {
      throw new ApiError('unauthorized', 'code is wrong or expired');
    }
    response.json({token: await authSessionService.issueToken(email)});
  });

  router.delete('/auth/session', async (request, response) => {
    await authSessionService.revokeToken(getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}
