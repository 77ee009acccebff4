import type {EventEmitter} from 'node:events';
import type {PublishedState, SideNames, Sport} from '@wristpoint/domain';

export interface MatchDetails extends SideNames {
  matchId: string;
  sport: Sport;
  startedAt: Date | null;
}

export interface SpectatorSession extends MatchDetails {
  code: string;
  accountId: string;
  expiresAt: Date;
  state: PublishedState | null;
  /** When `state` was stored, or when sharing began. */
  stateUpdatedAt: Date;
  /** Every update increments it. */
  version: number;
}

export interface SpectatorSessionRepository {
  /** Returns null when the code is taken, or the account already shares the match. */
  insertSession(session: SpectatorSession): Promise<SpectatorSession | null>;
  /** Returns null for an unknown or expired code. */
  findActiveSession(code: string, now: Date): Promise<SpectatorSession | null>;
  /** Returns null when the account does not share `details.matchId`. */
  updateDetails(
    accountId: string,
    details: MatchDetails,
  ): Promise<SpectatorSession | null>;
  /** Stores `state` atomically, unless the stored revision is at least as new. */
  updateStateIfNewer(
    code: string,
    state: PublishedState,
    now: Date,
  ): Promise<void>;
  deleteSession(code: string): Promise<void>;
  deleteExpiredSessions(now: Date): Promise<void>;
}

export type SessionChangeEmitter = EventEmitter<{
  /** Any instance updated or deleted the session. */
  changed: [code: string];
  /** The connection was restored, so `changed` events may have been lost. */
  reconnected: [];
}>;
