import {getRevisionRank} from '@wristpoint/domain';
import {and, eq, gt, lt, lte, sql} from 'drizzle-orm';
import type {NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {SpectatorSessionRepository} from '../spectator/SpectatorSessionRepository';
import {spectatorSessions as sessions} from './schema';

const nextVersion = sql`${sessions.version} + 1`;

export function createPostgresSpectatorSessionRepository(
  database: NodePgDatabase,
): SpectatorSessionRepository {
  // These two run for every published state, so they are prepared once.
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
  const stateUpdate = database
    .update(sessions)
    .set({
      state: sql`${sql.placeholder('state')}`,
      revisionRank: sql`${sql.placeholder('revisionRank')}`,
      stateUpdatedAt: sql`${sql.placeholder('now')}`,
      version: nextVersion,
    })
    .where(
      and(
        eq(sessions.code, sql.placeholder('code')),
        lt(sessions.revisionRank, sql.placeholder('revisionRank')),
      ),
    )
    .prepare('update_spectator_state');

  return {
    async insertSession(session) {
      const [insertedSession] = await database
        .insert(sessions)
        .values(session)
        .onConflictDoNothing()
        .returning();
      return insertedSession ?? null;
    },

    async findActiveSession(code, now) {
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
      await stateUpdate.execute({code, state, revisionRank, now});
    },

    async deleteSession(code) {
      await database.delete(sessions).where(eq(sessions.code, code));
    },

    async deleteExpiredSessions(now) {
      await database.delete(sessions).where(lte(sessions.expiresAt, now));
    },
  };
}
