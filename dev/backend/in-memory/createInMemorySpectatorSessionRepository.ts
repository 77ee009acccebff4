import {isNewerRevision} from '@wristpoint/domain';
import type {
  SessionChangeEmitter,
  SpectatorSession,
  SpectatorSessionRepository,
} from '../../../backend/src/spectator/SpectatorSessionRepository';
import {deleteRows, type Tables} from './tables';

export function createInMemorySpectatorSessionRepository(
  {spectatorSessions: sessions}: Tables,
  sessionChanges: SessionChangeEmitter,
): SpectatorSessionRepository {
  function findMatchSession(
    accountId: string,
    matchId: string,
  ): SpectatorSession | undefined {
    return [...sessions.values()].find(
      row => row.accountId === accountId && row.matchId === matchId,
    );
  }

  function updateSession(
    session: SpectatorSession,
    changes: Partial<SpectatorSession>,
  ): SpectatorSession {
    const updatedSession = {
      ...session,
      ...changes,
      version: session.version + 1,
    };
    sessions.set(session.code, updatedSession);
    sessionChanges.emit('changed', session.code);
    return updatedSession;
  }

  return {
    async insertSession(session) {
      if (
        sessions.has(session.code) ||
        findMatchSession(session.accountId, session.matchId)
      ) {
        return null;
      }
      sessions.set(session.code, session);
      return session;
    },

    async findActiveSession(code, now) {
      const session = sessions.get(code);
      return session && session.expiresAt > now ? session : null;
    },

    async updateDetails(accountId, details) {
      const session = findMatchSession(accountId, details.matchId);
      return session ? updateSession(session, details) : null;
    },

    async updateStateIfNewer(code, state, now) {
      const session = sessions.get(code);
      if (
        session &&
        (session.state === null || isNewerRevision(state, session.state))
      ) {
        updateSession(session, {state, stateUpdatedAt: now});
      }
    },

    async deleteSession(code) {
      sessions.delete(code);
      sessionChanges.emit('changed', code);
    },

    async deleteExpiredSessions(now) {
      const codes = deleteRows(sessions, row => row.expiresAt <= now);
      codes.forEach(code => sessionChanges.emit('changed', code));
    },
  };
}
