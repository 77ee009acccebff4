import {and, eq, gt, sql} from 'drizzle-orm';
import type {NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {AuthSessionRepository} from '../auth/AuthSessionRepository';
import {accounts, authSessions} from './schema';

export function createPostgresAuthSessionRepository(
  database: NodePgDatabase,
): AuthSessionRepository {
  const accountQuery = database
    .select({id: accounts.id, email: accounts.email})
    .from(authSessions)
    .innerJoin(accounts, eq(accounts.id, authSessions.accountId))
    .where(
      and(
        eq(authSessions.tokenHash, sql.placeholder('tokenHash')),
        gt(authSessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_account_by_token_hash');

  return {
    async insertSession(session) {
      await database.insert(authSessions).values(session);
    },

    async findAccount(tokenHash, now) {
      const [account] = await accountQuery.execute({tokenHash, now});
      return account ?? null;
    },

    async deleteSession(tokenHash) {
      await database
        .delete(authSessions)
        .where(eq(authSessions.tokenHash, tokenHash));
    },
  };
}
