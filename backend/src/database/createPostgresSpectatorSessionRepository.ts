import {getRevisionRank} from '@wristpoint/domain';
import {and, eq, gt, lt, lte, sql} from 'drizzle-orm';
import type {NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {SpectatorSessionRepository} from '../spectator/SpectatorSessionRepository';
import {spectatorSessions as sessions} from './schema';

const nextVersion = sql`${sessions.version} + 1`;

export function createPostgresSpectatorSessionRepository(
  database: NodePgDatabase,
): SpectatorSessionRepository {
  const activeSessionQuery = database
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.code, sql.placeholder('code')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_active_spectator_session');

  return {
    async insert(session) {
      const [insertedSession] = await database
        .insert(sessions)
        .values(session)
        .onConflictDoNothing()
        .returning();
      return insertedSession ?? null;
    },

    async findActive(code, now) {
      const [session] = await activeSessionQuery.execute({code, now});
      return session ?? null;
    },

    async updateDetails(accountId, {matchId, ...details}) {
      const [session] = await database
        .update(sessions)
        .set({...details, version: nextVersion})
        .where(
          and(eq(sessions.accountId, accountId), eq(sessions.matchId, matchId)),
        )
        .returning();
      return session ?? null;
    },

    async updateStateIfNewer(code, state, now) {
      const revisionRank = getRevisionRank(state);
      await database
        .update(sessions)
        .set({state, revisionRank, stateUpdatedAt: now, version: nextVersion})
        .where(
          and(eq(sessions.code, code), lt(sessions.revisionRank, revisionRank)),
        );
    },

    async delete(code) {
      await database.delete(sessions).where(eq(sessions.code, code));
    },

    async deleteExpired(now) {
      await database.delete(sessions).where(lte(sessions.expiresAt, now));
    },
  };
}
