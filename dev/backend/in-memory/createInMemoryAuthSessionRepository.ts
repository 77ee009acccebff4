import type {AuthSessionRepository} from '../../../backend/src/auth/AuthSessionRepository';
import type {Tables} from './tables';

export function createInMemoryAuthSessionRepository({
  accounts,
  authSessions,
}: Tables): AuthSessionRepository {
  return {
    async insertSession(session) {
      authSessions.set(session.tokenHash, session);
    },

    async findAccount(tokenHash, now) {
      const session = authSessions.get(tokenHash);
      if (session === undefined || session.expiresAt <= now) {
        return null;
      }
      return accounts.get(session.accountId) ?? null;
    },

    async deleteSession(tokenHash) {
      authSessions.delete(tokenHash);
    },
  };
}
