import {randomBytes} from 'node:crypto';
import {MS_PER_DAY} from '@wristpoint/domain';
import type {Account} from '../account/AccountRepository';
import type {BackendServices} from '../BackendServices';
import {computeSha256} from '../computeSha256';
import {ApiError} from '../http/ApiError';

const TOKEN_BYTES = 32;
const TOKEN_LIFETIME_MS = 180 * MS_PER_DAY;

export interface AuthSessionService {
  /** Returns a new bearer token. The first sign-in creates the account. */
  issueToken(email: string): Promise<string>;
  /** Returns the account of `token`, or throws `unauthorized`. */
  authenticateToken(token: string): Promise<Account>;
  revokeToken(token: string): Promise<void>;
}

export function createAuthSessionService({
  dataStore,
}: Pick<BackendServices, 'dataStore'>): AuthSessionService {
  const {accounts, authSessions} = dataStore;

  return {
    async issueToken(email) {
      const account = await accounts.findOrCreateAccount(email);
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      await authSessions.insertSession({
        tokenHash: computeSha256(token),
        accountId: account.id,
        expiresAt: new Date(Date.now() + TOKEN_LIFETIME_MS),
      });
      return token;
    },

    async authenticateToken(token) {
      const account = await authSessions.findAccount(
        computeSha256(token),
        new Date(),
      );
      if (account === null) {
        throw new ApiError(
          'unauthorized',
          'Bearer token is invalid or expired',
        );
      }
      return account;
    },

    revokeToken(token) {
      return authSessions.deleteSession(computeSha256(token));
    },
  };
}
