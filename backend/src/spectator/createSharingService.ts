import {
  isNewerRevision,
  isSpectatorCode,
  MS_PER_HOUR,
  normalizeSpectatorCode,
  type PublishedState,
  SPECTATOR_CODE_ALPHABET,
  SPECTATOR_CODE_LENGTH,
} from '@wristpoint/domain';
import {customAlphabet} from 'nanoid';
import type {BackendServices} from '../BackendServices';
import type {
  MatchDetails,
  SpectatorSession,
} from './SpectatorSessionRepository';

export const SPECTATOR_SESSION_LIFETIME_MS = 12 * MS_PER_HOUR;

/** An insert conflicts with a code in use, or with a concurrent request for the same match. */
const MAX_INSERT_ATTEMPT_COUNT = 3;

const generateCode = customAlphabet(
  SPECTATOR_CODE_ALPHABET,
  SPECTATOR_CODE_LENGTH,
);

export interface SharingService {
  /** Creates a session, or updates and returns the account's active one for the match. */
  startSharing(
    accountId: string,
    details: MatchDetails,
  ): Promise<SpectatorSession>;
  /** Returns null for a malformed, unknown or expired code. */
  findSession(typedCode: string): Promise<SpectatorSession | null>;
  /** Ignores a stale revision. A discarded match stops sharing. */
  publishState(session: SpectatorSession, state: PublishedState): Promise<void>;
  stopSharing(session: SpectatorSession): Promise<void>;
}

export function createSharingService({
  dataStore,
}: Pick<BackendServices, 'dataStore'>): SharingService {
  const sessions = dataStore.spectatorSessions;

  return {
    async startSharing(accountId, details) {
      const now = new Date();
      await sessions.deleteExpiredSessions(now);
      for (let attempt = 0; attempt < MAX_INSERT_ATTEMPT_COUNT; attempt++) {
        const session =
          (await sessions.updateDetails(accountId, details)) ??
          (await sessions.insertSession(
            createSession(accountId, details, now),
          ));
        if (session !== null) {
          return session;
        }
      }
      throw new Error(
        `Spectator session insert conflicted ${MAX_INSERT_ATTEMPT_COUNT} times`,
      );
    },

    async findSession(typedCode) {
      const code = normalizeSpectatorCode(typedCode);
      return isSpectatorCode(code)
        ? sessions.findActiveSession(code, new Date())
        : null;
    },

    async publishState(session, state) {
      if (state.status !== 'discarded') {
        await sessions.updateStateIfNewer(session.code, state, new Date());
      } else if (
        session.state === null ||
        isNewerRevision(state, session.state)
      ) {
        await sessions.deleteSession(session.code);
      }
    },

    stopSharing(session) {
      return sessions.deleteSession(session.code);
    },
  };
}

function createSession(
  accountId: string,
  details: MatchDetails,
  now: Date,
): SpectatorSession {
  return {
    ...details,
    code: generateCode(),
    accountId,
    expiresAt: new Date(now.getTime() + SPECTATOR_SESSION_LIFETIME_MS),
    state: null,
    stateUpdatedAt: now,
    version: 1,
  };
}
