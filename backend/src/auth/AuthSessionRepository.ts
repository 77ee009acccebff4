import type {Account} from '../account/AccountRepository';

export interface AuthSession {
  tokenHash: string;
  accountId: string;
  expiresAt: Date;
}

export interface AuthSessionRepository {
  insertSession(session: AuthSession): Promise<void>;
  /** Returns null for an unknown or expired session. */
  findAccount(tokenHash: string, now: Date): Promise<Account | null>;
  deleteSession(tokenHash: string): Promise<void>;
}
