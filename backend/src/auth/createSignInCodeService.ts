import {randomInt, scrypt} from 'node:crypto';
import {promisify} from 'node:util';
import {
  type Language,
  MS_PER_MINUTE,
  SIGN_IN_CODE_LENGTH,
} from '@wristpoint/domain';
import type {BackendServices} from '../BackendServices';
import {ApiError} from '../http/ApiError';
import {renderSignInMail} from '../mail/renderSignInMail';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const CODE_HASH_BYTES = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

export interface SignInCodeService {
  sendCode(email: string, language: Language): Promise<void>;
  /** Returns true once for a valid code, and false for a wrong, used or expired one. */
  redeemCode(email: string, code: string): Promise<boolean>;
}

export function createSignInCodeService({
  dataStore,
  mailer,
}: BackendServices): SignInCodeService {
  const {signInCodes} = dataStore;

  return {
    async sendCode(email, language) {
      const code = generateCode();
      await signInCodes.upsertCode({
        email,
        codeHash: await hashCode(email, code),
        attemptCount: 0,
        expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MS_PER_MINUTE),
      });
      const content = renderSignInMail(code, CODE_LIFETIME_MINUTES, language);
      try {
        await mailer.sendMail({to: email, ...content});
      } catch (cause) {
        throw new ApiError(
          'service_unavailable',
          'Failed to send the sign-in email',
          {cause},
        );
      }
    },

    async redeemCode(email, code) {
      // The attempt is counted before the comparison, so concurrent guesses share the limit.
      const storedCode = await signInCodes.recordAttempt(email);
      if (
        storedCode === null ||
        storedCode.attemptCount > MAX_ATTEMPT_COUNT ||
        storedCode.expiresAt.getTime() <= Date.now()
      ) {
        return false;
      }
      return signInCodes.deleteMatchingCode(email, await hashCode(email, code));
    },
  };
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Uses scrypt, because a fast hash of six digits can be reversed within a second. */
async function hashCode(email: string, code: string): Promise<string> {
  const key = await deriveKey(code, email, CODE_HASH_BYTES);
  return key.toString('hex');
}
